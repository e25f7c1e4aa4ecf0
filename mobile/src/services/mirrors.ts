import { onForeground } from '@/device/foreground';
import { onCommit } from '@/storage/database';

import { refreshDailyNotification } from './daily-notification';
import { tidyReminders } from './reminders';

const SETTLE_MS = 1500;

/** Each of these makes something outside the database agree with it, and is safe to run at any time. */
const MIRRORS = [tidyReminders, refreshDailyNotification];

/** Never fails: one mirror's fault doesn't stop the rest, and it is tried again at the next change. */
export async function refreshMirrors(): Promise<void> {
  await Promise.allSettled(MIRRORS.map((mirror) => mirror()));
}

export function watchMirrors(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(refreshMirrors, SETTLE_MS);
  }

  const stops = [onCommit(refreshSoon), onForeground(refreshSoon), () => clearTimeout(timer)];
  refreshSoon();
  return () => stops.forEach((stop) => stop());
}

// The work that runs by itself while the app is open. It starts after the first screen.
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { keepStorage } from '@/device/storage-access';
import { onSignal } from '@/state/signals';
import { onCommit } from '@/storage/database';

import { refreshDailyNotification } from './daily-notification';
import { startEnrichmentQueue } from './enrichment/queue';
import { upgradeBasicCards } from './enrichment/upgrade';
import { tidyReminders } from './reminders';

const SETTLE_MS = 1500;

/** Each of these makes something outside the database agree with it, and is safe to run at any time. */
const MIRRORS = [tidyReminders, refreshDailyNotification];

// Nobody is waiting on these jobs, and each is tried again at the next change or return to the app.
function quietly(job: () => Promise<void>): void {
  job().catch(() => undefined);
}

export function startBackgroundWork(): () => void {
  const queue = startEnrichmentQueue(() => quietly(upgradeBasicCards));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function mirrorSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => MIRRORS.forEach(quietly), SETTLE_MS);
  }

  function catchUp(): void {
    queue.wake();
    mirrorSoon();
  }

  const stops = [
    onSignal('cards-wanted', queue.wake),
    onSignal('cards-wanted', () => quietly(keepStorage)),
    onCommit(mirrorSoon),
    onForeground(catchUp),
    onReconnect(catchUp),
    queue.stop,
    () => clearTimeout(timer),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}

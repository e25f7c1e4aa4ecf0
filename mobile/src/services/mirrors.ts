import { onBackground } from '@/device/backgrounding';
import { onForeground } from '@/device/foreground';
import { onCommit } from '@/storage/database';

import type { Mirror } from './create-mirror';
import { dailyEventMirror } from './daily-event';
import { notificationMirror } from './daily-notification';
import { remindersMirror } from './reminders';
import { widgetMirror } from './widget';

const SETTLE_MS = 1500;

const MIRRORS = [widgetMirror, notificationMirror, remindersMirror, dailyEventMirror];

// One mirror's fault doesn't stop the rest, and it is tried again at the next change or return to the app.
async function runAll(how: keyof Mirror): Promise<void> {
  await Promise.allSettled(MIRRORS.map((mirror) => mirror[how]()));
}

export function refreshMirrors(): Promise<void> {
  return runAll('refresh');
}

export function watchMirrors(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let how: keyof Mirror = 'refreshIfChanged';

  function runNow(): void {
    clearTimeout(timer);
    void runAll(how);
    how = 'refreshIfChanged';
  }

  function runSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(runNow, SETTLE_MS);
  }

  // While the app was away the zone, a permission or the calendar itself may have changed.
  function catchUp(): void {
    how = 'refresh';
    runSoon();
  }

  // Timers stop once the learner leaves, which is just when the widget comes into view.
  const stops = [onCommit(runSoon), onForeground(catchUp), onBackground(runNow), () => clearTimeout(timer)];
  catchUp();
  return () => stops.forEach((stop) => stop());
}

// The work that runs by itself while the app is open. It starts after the first screen.
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { keepStorage } from '@/device/storage-access';
import { onSignal } from '@/state/signals';

import { startEnrichmentQueue } from './enrichment/queue';
import { upgradeBasicCards } from './enrichment/upgrade';
import { watchMirrors } from './mirrors';
import { startSync } from './sync/loop';

// Nobody is waiting on these jobs, and each is tried again at the next change or return to the app.
function quietly(job: () => Promise<void>): void {
  job().catch(() => undefined);
}

export function startBackgroundWork(): () => void {
  const queue = startEnrichmentQueue(() => quietly(upgradeBasicCards));
  const sync = startSync();

  function catchUp(): void {
    queue.wake();
    sync.wake();
  }

  const stops = [
    onSignal('cards-wanted', queue.wake),
    onSignal('cards-wanted', () => quietly(keepStorage)),
    onSignal('sync-wanted', sync.wake),
    onForeground(catchUp),
    onReconnect(catchUp),
    queue.stop,
    sync.stop,
    watchMirrors(),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}

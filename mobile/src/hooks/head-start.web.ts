import type * as Native from './head-start';
import { openAhead } from './use-startup';

// A worker can't start while this thread is busy, and nothing tells when it has.
const WORKER_START_MS = 30;

/** Has SQLite's worker compile and open the database while the app's code loads, and not after it. */
export const afterHeadStart: typeof Native.afterHeadStart = (loadApp) => {
  openAhead();
  setTimeout(loadApp, WORKER_START_MS);
};

import type { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';

/** So that an endless stream of connections can't hold requests back for good. */
const MOST_TURNS = 100;

/**
 * Node accepts one connection for each turn of its event loop, and a busy server's turns are long: the last of 50
 * clients that connect together would wait for over a thousand requests of the others. Requests await what this
 * returns, which keeps the turns short until nobody else is waiting to connect.
 */
export function acceptFirst(server: EventEmitter): () => Promise<void> | undefined {
  let hasArrival = false;
  let accepting: Promise<void> | undefined;

  async function untilNoneArrives(): Promise<void> {
    // The rest of the turn in which the first one came.
    await nextTurn();
    for (let turn = 0; hasArrival && turn < MOST_TURNS; turn++) {
      hasArrival = false;
      await nextTurn();
    }
    accepting = undefined;
  }

  server.on('connection', () => {
    hasArrival = true;
    accepting ??= untilNoneArrives();
  });
  return () => accepting;
}

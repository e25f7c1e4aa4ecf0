import { useRef, useState } from 'react';

import { showFailure } from './notices';

/** Runs a learner's action once at a time, and never lets its failure pass unseen. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onFailure: (error: unknown) => void = showFailure,
) {
  const [busy, setBusy] = useState(false);
  // State lags a render behind, which a double tap can beat.
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    await action(...args).catch(onFailure);
    running.current = false;
    setBusy(false);
  }

  return { run, busy };
}

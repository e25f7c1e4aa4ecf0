import type * as Native from './storage-access';

// A page that is being reloaded takes a moment to let go.
const HANDOVER_MS = 1000;

let claim: Promise<Native.StorageObstacle | null> | undefined;

export const claimStorage: typeof Native.claimStorage = () => {
  claim ??= new Promise((resolve) => {
    if (!window.isSecureContext) {
      resolve('insecure');
      return;
    }
    let turnedAway = false;
    const timer = setTimeout(() => {
      turnedAway = true;
      resolve('other-tab');
    }, HANDOVER_MS);
    void navigator.locks.request('database', () => {
      clearTimeout(timer);
      if (turnedAway) {
        window.location.reload();
      }
      resolve(null);
      // Held until this page closes.
      return new Promise(() => undefined);
    });
  });
  return claim;
};

export const keepStorage: typeof Native.keepStorage = async () => {
  await navigator.storage.persist();
};

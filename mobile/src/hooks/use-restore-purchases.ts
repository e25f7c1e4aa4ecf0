import { restorePurchases } from '@/services/pro';

import { showDone } from './notices';
import { useAction } from './use-action';

export function useRestorePurchases() {
  return useAction(async () =>
    showDone((await restorePurchases()) ? 'Pro is active' : 'No purchase to restore'),
  );
}

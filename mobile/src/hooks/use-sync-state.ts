import { useSettings } from '@/state/settings';
import { isLinkedTo, useSyncStatus, type Account, type SyncStatus } from '@/state/sync';

export type SyncState =
  | { phase: 'signed-out' }
  | ({ account: Account } & (SyncStatus | { phase: 'expired' | 'wiping' | 'unsettled' }));

/** Where the learner stands with their account, as one value. */
export function useSyncState(): SyncState {
  const account = useSettings((settings) => settings.account);
  const link = useSettings((settings) => settings.syncLink);
  const status = useSyncStatus();
  if (!account || (account.state === 'leaving' && !account.wipe)) {
    return { phase: 'signed-out' };
  }
  if (account.state !== 'active') {
    return { account, phase: account.state === 'expired' ? 'expired' : 'wiping' };
  }
  return isLinkedTo(link, account) ? { account, ...status } : { account, phase: 'unsettled' };
}

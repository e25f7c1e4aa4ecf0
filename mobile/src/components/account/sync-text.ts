import { messageOf } from '@/hooks/notices';
import type { SyncState } from '@/hooks/use-sync-state';

export function syncText(state: SyncState): string {
  switch (state.phase) {
    case 'signed-out':
      return 'With Pro, your words follow you to your other devices';
    case 'syncing':
      return 'Syncing…';
    case 'synced':
      return 'Up to date';
    case 'paused':
      return 'Paused: sync needs Pro';
    case 'failed':
      return `${messageOf(state.error)} Your changes are kept, and will be sent later.`;
    case 'expired':
      return state.account.wipe ? 'Sign in again to delete your cloud copy' : 'Paused: sign in again';
    case 'wiping':
      return 'Your cloud copy will be deleted once the server is reached';
    case 'unsettled':
      return 'Paused: choose what happens to the words on this device';
  }
}

import { router } from 'expo-router';

import { ButtonRow } from '@/components/ui/Rows';
import { useSyncState } from '@/hooks/use-sync-state';

import { syncText } from './sync-text';

export function SyncRow() {
  const state = useSyncState();
  return (
    <ButtonRow
      icon="cloud"
      label={state.phase === 'signed-out' ? 'Sign in to sync' : 'Account and sync'}
      detail={syncText(state)}
      onPress={() => router.push('/account')}
    />
  );
}

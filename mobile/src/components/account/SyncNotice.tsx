import { router } from 'expo-router';

import { TextButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSyncState } from '@/hooks/use-sync-state';

const NEEDS_LEARNER = ['expired', 'unsettled'];

/** Sync that waits for the learner would otherwise stay stopped without their knowing. */
export function SyncNotice() {
  if (!NEEDS_LEARNER.includes(useSyncState().phase)) {
    return null;
  }
  return (
    <Notice text="Sync has stopped and needs your attention.">
      <TextButton label="Open account" onPress={() => router.push('/account')} />
    </Notice>
  );
}

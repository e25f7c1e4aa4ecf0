import { chooseBackup, describeBackup, restoreBackup, saveBackup } from '@/services/backup';
import { useSettings } from '@/state/settings';
import { isInStep } from '@/state/sync';

import { showDone } from './notices';
import { useAction } from './use-action';
import { useSheet } from './use-sheet';

const SYNC_WARNING = ' Your other devices will follow when they sync.';

export const useBackUp = () => useAction(saveBackup);

export function useRestore() {
  const ask = useSheet();
  return useAction(async () => {
    const backup = await chooseBackup();
    if (!backup) {
      return;
    }
    const choice = await ask({
      title: 'Restore this backup?',
      message: describeBackup(backup) + (isInStep(useSettings.getState()) ? SYNC_WARNING : ''),
      options: ['Merge with my words', 'Replace my words'],
      destructive: 'Replace my words',
    });
    if (choice) {
      await restoreBackup(backup, choice === 'Replace my words' ? 'replace' : 'merge');
      showDone('Backup restored');
    }
  });
}

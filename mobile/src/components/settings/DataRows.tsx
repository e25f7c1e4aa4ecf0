import { dayAt } from '@vocab/core/study-day';
import { relativeDay } from '@vocab/core/wording';

import { ButtonRow, RowGroup } from '@/components/ui/Rows';
import { timeZone } from '@/device/clock';
import { showDone } from '@/hooks/notices';
import { useAction } from '@/hooks/use-action';
import { useBackUp, useRestore } from '@/hooks/use-backup';
import { useSheet } from '@/hooks/use-sheet';
import { useDay } from '@/hooks/use-today';
import { deleteAllData } from '@/services/delete-all';
import { useSettings } from '@/state/settings';
import { isSignedIn } from '@/state/sync';

function whatGoes(signedInAs: string | null, hasSynced: boolean): string {
  const here =
    'Your lists, words, history and settings go for good, with the reminders and events that this app made.';
  if (signedInAs) {
    return `${here} So does the cloud copy of ${signedInAs}, and the words on every device that syncs with it.`;
  }
  return hasSynced ? `${here} Your cloud copy stays: sign in first to delete that too.` : here;
}

export function DataRows() {
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  const today = useDay();
  const ask = useSheet();
  const backUp = useBackUp();
  const restore = useRestore();

  const signedInAs = useSettings(({ account }) => (isSignedIn(account) ? account.email : null));
  const hasSynced = useSettings((settings) => settings.syncSince !== null);

  const deleteAll = useAction(async () => {
    const confirmed = await ask({
      title: 'Delete all data?',
      message: whatGoes(signedInAs, hasSynced),
      options: ['Delete everything'],
      destructive: 'Delete everything',
    });
    if (confirmed) {
      await deleteAllData();
      showDone(
        signedInAs ? 'Deleted here. The cloud copy goes once the server is reached.' : 'All data deleted',
      );
    }
  });

  const lastBackup =
    lastBackupAt === null
      ? 'No backup yet'
      : `Last backup ${relativeDay(dayAt(lastBackupAt, timeZone()), today)}`;
  return (
    <RowGroup>
      <ButtonRow
        icon="upload"
        label="Back up to a file"
        detail={lastBackup}
        busy={backUp.busy}
        onPress={backUp.run}
      />
      <ButtonRow icon="download" label="Restore a backup" busy={restore.busy} onPress={restore.run} />
      <ButtonRow danger icon="trash" label="Delete all data" busy={deleteAll.busy} onPress={deleteAll.run} />
    </RowGroup>
  );
}

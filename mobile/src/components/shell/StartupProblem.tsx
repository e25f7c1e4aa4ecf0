import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/use-action';
import { useSheet } from '@/hooks/use-sheet';
import { chooseBackup, describeBackup, restoreBackup } from '@/services/backup';
import { discardUnreadableData, type StartupFault } from '@/services/startup';

const PROBLEMS: Record<StartupFault, { title: string; text: string }> = {
  'other-tab': {
    title: 'Already open in another tab',
    text: 'Your words can be open in one tab at a time. Close the other tab and this one carries on by itself.',
  },
  insecure: {
    title: 'This address is not secure',
    text: 'A browser stores your words only for a page on https or on localhost. Open the app at one of those.',
  },
  newer: {
    title: 'Your words need a newer version',
    text: 'They were saved by a newer version of this app, and have not been changed. Update the app to open them.',
  },
  unreadable: {
    title: 'Your words could not be opened',
    text: 'Nothing has been changed. Check that your device has free space and try again, or restore a backup.',
  },
};

export function StartupProblem({ fault, onRetry }: { fault: StartupFault; onRetry(): Promise<void> }) {
  const ask = useSheet();
  const retry = useAction(onRetry);

  const startOver = useAction(async (fromBackup: boolean) => {
    const backup = fromBackup ? await chooseBackup() : null;
    if (fromBackup && !backup) {
      return;
    }
    const message = `The data that could not be opened is deleted for good. ${backup ? describeBackup(backup) : ''}`;
    if (
      !(await ask({
        title: 'Replace the unreadable data?',
        message,
        options: ['Replace'],
        destructive: 'Replace',
      }))
    ) {
      return;
    }
    await discardUnreadableData();
    if (backup) {
      await restoreBackup(backup, 'replace');
    }
    await onRetry();
  });

  return (
    <Screen>
      <EmptyState {...PROBLEMS[fault]}>
        {fault === 'unreadable' && (
          <>
            <Button label="Try again" busy={retry.busy} onPress={retry.run} />
            <Button
              kind="secondary"
              label="Restore a backup"
              busy={startOver.busy}
              onPress={() => startOver.run(true)}
            />
            <Button kind="danger" label="Start again with no words" onPress={() => startOver.run(false)} />
          </>
        )}
      </EmptyState>
    </Screen>
  );
}

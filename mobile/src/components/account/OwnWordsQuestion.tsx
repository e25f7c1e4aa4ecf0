import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/use-action';
import { useSheet } from '@/hooks/use-sheet';
import { settleOwnWords } from '@/services/sync/link';

const CAUSES = {
  'other-account': 'The words on this device belong to another account. Nothing has been uploaded.',
  'copy-deleted':
    'Your cloud copy has been deleted, but this device still has words. Nothing has been uploaded.',
};

export function OwnWordsQuestion({ cause }: { cause: keyof typeof CAUSES }) {
  const ask = useSheet();
  const upload = useAction(() => settleOwnWords('upload'));
  const discard = useAction(async () => {
    const confirmed = await ask({
      title: 'Delete the words on this device?',
      message: 'Whatever is only on this device goes for good. It will then hold what is in this account.',
      options: ['Delete and sync'],
      destructive: 'Delete and sync',
    });
    if (confirmed) {
      await settleOwnWords('discard');
    }
  });
  return (
    <Notice text={CAUSES[cause]}>
      <Button label="Add them to this account" busy={upload.busy} onPress={upload.run} />
      <Button kind="danger" label="Delete them from this device" busy={discard.busy} onPress={discard.run} />
    </Notice>
  );
}

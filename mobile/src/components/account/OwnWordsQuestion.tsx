import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/use-action';
import { useSheet } from '@/hooks/use-sheet';
import { settleOwnWords } from '@/services/sync/link';

export function OwnWordsQuestion() {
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
    <Notice text="The words on this device came from a backup, another account or a cloud copy that has been deleted. Nothing is uploaded until you choose.">
      <Button label="Add them to this account" busy={upload.busy} onPress={upload.run} />
      <Button kind="danger" label="Delete them from this device" busy={discard.busy} onPress={discard.run} />
    </Notice>
  );
}

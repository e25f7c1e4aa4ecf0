import type { Word } from '@vocab/core/records';
import { router } from 'expo-router';

import { goBack } from '@/components/ui/Header';
import { ButtonRow, RowGroup } from '@/components/ui/Rows';
import { showDone } from '@/hooks/notices';
import { useAction } from '@/hooks/use-action';
import { useSheet } from '@/hooks/use-sheet';
import { useDeleteWord } from '@/hooks/use-word';
import { regenerateCard } from '@/services/enrichment/regenerate';

export function WordActions({ word }: { word: Word }) {
  const ask = useSheet();
  const remove = useDeleteWord(goBack);

  const regenerate = useAction(async () => {
    const message = `You edited: ${word.edited.join(', ')}. Your note stays.`;
    if (
      word.edited.length > 0 &&
      !(await ask({ title: 'Replace your edits?', message, options: ['Replace'], destructive: 'Replace' }))
    ) {
      return;
    }
    showDone(
      (await regenerateCard(word))
        ? 'Card regenerated'
        : 'Nothing changed: this is the best card the server has.',
    );
  });

  return (
    <RowGroup>
      <ButtonRow
        icon="microphone"
        label="Practise pronunciation"
        onPress={() => router.push(`/pronunciation/${word.id}`)}
      />
      {word.stage !== 'new' && (
        <ButtonRow
          icon="today"
          label="Practise now"
          detail="A wrong answer restarts the week"
          onPress={() => router.push(`/review?word=${word.id}`)}
        />
      )}
      <ButtonRow
        icon="repeat"
        label="Regenerate"
        detail={regenerate.busy ? 'Asking for a new card…' : undefined}
        busy={regenerate.busy}
        onPress={regenerate.run}
      />
      <ButtonRow danger icon="trash" label="Delete word" onPress={() => remove.run(word)} />
    </RowGroup>
  );
}

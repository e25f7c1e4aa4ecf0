import type { Word } from '@vocab/core/records';

import { deleteWord, loadWord } from '@/services/words';

import { showDone } from './notices';
import { useAction } from './use-action';
import { useSheet } from './use-sheet';
import { useStored } from './use-stored';

export const useWord = (id: string) => useStored(['word', id], () => loadWord(id));

export function useDeleteWord(onDeleted?: () => void) {
  const ask = useSheet();
  return useAction(async ({ id, headword }: Word) => {
    const message = 'Its card and its progress go for good.';
    if (await ask({ title: `Delete “${headword}”?`, message, options: ['Delete'], destructive: 'Delete' })) {
      await deleteWord(id);
      showDone('Word deleted');
      onDeleted?.();
    }
  });
}

import { counted } from '@vocab/core/wording';

import { deleteList, loadLists, type ListSummary } from '@/services/lists';

import { showDone } from './notices';
import { useAction } from './use-action';
import { useSheet } from './use-sheet';
import { useStored } from './use-stored';

export const useLists = () => useStored(['lists'], loadLists);

export function useListActions(list: ListSummary, onRename: () => void, onDeleted?: () => void) {
  const ask = useSheet();

  const remove = useAction(async () => {
    const message = `Its ${counted(list.words, 'word')} and their progress go for good.`;
    if (await ask({ title: `Delete “${list.name}”?`, message, options: ['Delete'], destructive: 'Delete' })) {
      await deleteList(list.id);
      showDone('List deleted');
      onDeleted?.();
    }
  });

  async function openMenu(): Promise<void> {
    const choice = await ask({
      title: list.name,
      options: ['Rename', 'Delete list'],
      destructive: 'Delete list',
    });
    if (choice === 'Rename') {
      onRename();
    } else if (choice) {
      await remove.run();
    }
  }

  return { remove: remove.run, openMenu };
}

import type { ListSummary } from '@/services/lists';

import { useSheet } from './use-sheet';

export function useListPicker() {
  const ask = useSheet();
  return async (title: string, lists: ListSummary[]): Promise<ListSummary | undefined> => {
    // Numbered, since two lists may share a name.
    const options = lists.map((list, index) => `${index + 1}. ${list.name}`);
    const choice = await ask({ title, options });
    return lists.find((_, index) => options[index] === choice);
  };
}

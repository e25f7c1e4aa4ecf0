import { listNameFault, suggestListName, tidyListName } from '@vocab/core/list-name';
import { shortDate } from '@vocab/core/wording';

import { useLists } from './use-lists';
import { useDay } from './use-today';

/** The name that a new list gets: the one typed, or else the list's own title or today's date. */
export function useListName(typed: string, title: string | null) {
  const { data: lists = [] } = useLists();
  const day = useDay();
  const suggested = suggestListName(
    tidyListName(title ?? '') || `List of ${shortDate(day)}`,
    lists.map((list) => list.name),
  );
  const name = tidyListName(typed) || suggested;
  return { lists, name, suggested, error: listNameFault(name) };
}

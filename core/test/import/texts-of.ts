import type { ListEntry, ParsedList } from '../../src/import/types';

export function textsOf(list: ParsedList, kind: ListEntry['kind']): string[] {
  return list.entries.filter((entry) => entry.kind === kind).map((entry) => entry.text);
}

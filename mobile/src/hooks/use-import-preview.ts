import { headwordKey } from '@vocab/core/headword';
import { previewRows, type PreviewEdits } from '@vocab/core/import-preview';
import { parseList } from '@vocab/core/import/parse-list';
import type { ParsedList } from '@vocab/core/import/types';
import { useState } from 'react';

import { findInLists, loadListKeys } from '@/services/words';

import { ONCE, useStored } from './use-stored';

/** The preview's rows, as the learner's edits and choice of list leave them. */
export function useImportPreview(text: string, firstReading: ParsedList, listId: string) {
  const [parsed, setParsed] = useState(firstReading);
  const [edits, setEdits] = useState<PreviewEdits>({});
  const { data: keysInList } = useStored(['list-keys', listId], () => loadListKeys(listId));
  const rows = previewRows(parsed.entries, edits, new Set(keysInList));

  const offered = rows.filter((row) => row.kind === 'word').map((row) => row.text);
  const { data: held = [] } = useStored(['held', offered], () => findInLists(offered), ONCE);
  const otherLists = new Map(held.map((row) => [row.key, row.listName]));

  return {
    parsed,
    rows,
    otherListOf: (headword: string) => otherLists.get(headwordKey(headword)),
    edit: (index: number, replacement: string | null) =>
      setEdits((before) => ({ ...before, [index]: replacement })),
    readAs(reading: string | null) {
      setParsed(parseList(text, reading ?? undefined));
      setEdits({});
    },
  };
}

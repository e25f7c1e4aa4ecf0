import { HEADWORD_FAULT_TEXT, headwordFault, headwordKey, normaliseHeadword } from './headword';
import type { ListEntry } from './import/types';
import { MAX_IMPORT_WORDS } from './limits';

/** `later` is a valid word past the limit of one import. */
export type RowKind = ListEntry['kind'] | 'later';

export interface PreviewRow {
  /** The entry's place in the parsed list, which edits refer to. */
  index: number;
  line: number;
  kind: RowKind;
  text: string;
  note: string | null;
  reason: string | null;
  fix: string | null;
}

/** New text for an entry, or null where the learner dropped it. */
export type PreviewEdits = Record<number, string | null>;

/** Applies the learner's edits, then judges every entry again, since fixing one can make another a duplicate. */
export function previewRows(
  entries: ListEntry[],
  edits: PreviewEdits,
  keysInList: Set<string>,
): PreviewRow[] {
  const seen = new Set<string>();

  function judge(headword: string): Pick<PreviewRow, 'kind' | 'reason'> {
    const fault = headwordFault(headword);
    if (fault) {
      return { kind: 'invalid', reason: HEADWORD_FAULT_TEXT[fault] };
    }
    const key = headwordKey(headword);
    if (keysInList.has(key)) {
      return { kind: 'duplicate', reason: 'Already in this list.' };
    }
    if (seen.has(key)) {
      return { kind: 'duplicate', reason: 'Repeats an earlier entry.' };
    }
    seen.add(key);
    return { kind: seen.size > MAX_IMPORT_WORDS ? 'later' : 'word', reason: null };
  }

  return entries.map((entry, index) => {
    const edit = edits[index];
    const row = { index, reason: null, fix: null, ...entry };
    if (edit === null) {
      return { ...row, kind: 'skipped', reason: 'You dropped this.', fix: entry.text };
    }
    if (edit === undefined && (entry.kind === 'invalid' || entry.kind === 'skipped')) {
      return row;
    }
    const text = edit === undefined ? entry.text : normaliseHeadword(edit);
    return { ...row, text, fix: null, ...judge(text) };
  });
}

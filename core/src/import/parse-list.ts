import { MAX_IMPORT_BYTES, MAX_LIST_NAME_LENGTH } from '../limits';
import { findCandidates } from './candidates';
import { judgeCandidates } from './entries';
import { furnitureReason, SKIPPED } from './headings';
import { lineShape, plainLines } from './line-shape';
import { withoutMarkup } from './markup';
import { splitRows } from './rows';
import { findTable } from './table';
import { tableShape } from './table-shape';
import type { ListEntry, ParsedList } from './types';
import { TOO_LARGE_TEXT, UnreadableListError } from './unreadable-list-error';
import { VERBATIM_HEADING, verbatimCandidates } from './verbatim';

/** Whether the text, as UTF-8, is past the limit. */
export function isTooLarge(text: string): boolean {
  let bytes = text.length;
  for (let index = 0; index < text.length && bytes <= MAX_IMPORT_BYTES; index += 1) {
    const unit = text.charCodeAt(index);
    // U+FFFD stands for a single undecodable byte, and each half of a surrogate pair for two.
    if (unit >= 0x80 && unit !== 0xfffd) {
      bytes += unit < 0x800 || (unit >= 0xd800 && unit < 0xe000) ? 1 : 2;
    }
  }
  return bytes > MAX_IMPORT_BYTES;
}

function findTitle([first]: ListEntry[]): string | null {
  if (first?.kind !== 'skipped' || (first.reason !== SKIPPED.title && first.reason !== SKIPPED.heading)) {
    return null;
  }
  const title = withoutMarkup(first.text.slice(0, 200)).replace(/^[-#=*~/"【 ]+|[-#=*~:：,;|"】 ]+$/g, '');
  return title.length > 1 && !title.includes('\ufffd') ? title.slice(0, MAX_LIST_NAME_LENGTH).trim() : null;
}

/**
 * Works out the shape of a whole list, then reads its entries. `reading` is the id of one of the result's
 * `readings`; any other gives the default. Throws only for text past the size limit.
 */
export function parseList(text: string, reading?: string): ParsedList {
  if (isTooLarge(text)) {
    throw new UnreadableListError(TOO_LARGE_TEXT);
  }
  const rows = splitRows(text);
  if (rows[0]?.source.trim() === VERBATIM_HEADING) {
    const entries = judgeCandidates(verbatimCandidates(rows));
    return { entries, readings: [], reading: null, question: null, title: null };
  }
  for (const row of rows) {
    row.skip = furnitureReason(row.source);
  }
  const table = findTable(rows);
  const { layouts, question } = (table && tableShape(table, () => plainLines(rows))) ?? lineShape(rows);
  const layout = layouts.find(({ id }) => id === reading) ?? layouts[0];
  const entries = judgeCandidates(findCandidates(layout.rows()));
  const ambiguous = layouts.length > 1;
  return {
    entries,
    readings: ambiguous ? layouts.map(({ id, label }) => ({ id, label })) : [],
    reading: ambiguous ? layout.id : null,
    question,
    title: findTitle(entries),
  };
}

import { MAX_LIST_NAME_LENGTH } from '../limits';
import { findCandidates } from './candidates';
import { headerOnlyShape, withFirstLineAsked } from './doubtful-names';
import { judgeCandidates } from './entries';
import { markFurniture, markNamePair } from './furniture';
import { SKIPPED } from './headings';
import { jsonRows } from './json-list';
import { lineShape, plainLines } from './line-shape';
import { withoutMarkup } from './markup';
import { splitRows, type Row } from './rows';
import { EVERY_ENTRY, type Shape } from './shape';
import { sizeFault } from './size';
import { findTable } from './table';
import { tableShape } from './table-shape';
import type { ListEntry, ParsedList } from './types';
import { UnreadableListError } from './unreadable-list-error';
import { VERBATIM_HEADING, verbatimCandidates } from './verbatim';

function findTitle([first]: ListEntry[]): string | null {
  if (first?.kind !== 'skipped' || (first.reason !== SKIPPED.title && first.reason !== SKIPPED.heading)) {
    return null;
  }
  const title = withoutMarkup(first.text.slice(0, 200)).replace(/^[-#=*~/"【 ]+|[-#=*~:：,;|"】 ]+$/g, '');
  return title.length > 1 && !title.includes('\ufffd') ? title.slice(0, MAX_LIST_NAME_LENGTH).trim() : null;
}

function findShape(lines: Row[]): Shape {
  const items = jsonRows(lines);
  if (items) {
    return { layouts: [{ ...EVERY_ENTRY, rows: () => items }], question: null };
  }
  const rows = markFurniture(lines);
  const table = findTable(rows);
  const columns = table && (headerOnlyShape(table) ?? tableShape(table, () => plainLines(rows)));
  return columns ?? withFirstLineAsked(lineShape(markNamePair(rows)), rows);
}

/**
 * Works out the shape of a whole list, then reads its entries. `reading` is the id of one of the result's
 * `readings`; any other gives the default. Throws only for text past a size limit.
 */
export function parseList(text: string, reading?: string): ParsedList {
  const fault = sizeFault(text);
  if (fault) {
    throw new UnreadableListError(fault);
  }
  const rows = splitRows(text);
  if (rows[0]?.source.trim() === VERBATIM_HEADING) {
    const entries = judgeCandidates(verbatimCandidates(rows));
    return { entries, readings: [], reading: null, question: null, title: null };
  }
  const { layouts, question } = findShape(rows);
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

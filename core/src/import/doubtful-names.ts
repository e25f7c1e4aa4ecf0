// Column names are English words too. Where only the learner can tell which they are, the learner is asked.
import { findHeader, isTableRule, namesWords } from './header';
import { SKIPPED, standsOut } from './headings';
import { plainLines } from './line-shape';
import { unquoted } from './markup';
import { rewritten, sample, type Row } from './rows';
import { EVERY_ENTRY, type Layout, type Shape } from './shape';
import { GAP, type Table } from './table';

const AS_NAMES = { id: 'names', label: 'Column names' };
const ONLY_NAMES = 'This list has column names but no rows under them. Was the right sheet or deck saved?';
const MOST_ROWS_OF_A_HEADER = 8;

/** A table that ends with its header. A space after each comma shows that it was typed, and so means words. */
export function headerOnlyShape(table: Table): Shape | null {
  const content = table.rows.filter((row) => !row.skip);
  const last = content[content.length - 1];
  if (!last || content.length > MOST_ROWS_OF_A_HEADER) {
    return null;
  }
  const header = findHeader(table.rows);
  if (header?.row !== last || !header.certain) {
    return null;
  }
  const names: Layout = {
    ...AS_NAMES,
    rows: () =>
      table.rows.map((row) => ({
        ...row,
        skip: row.skip ?? (row === last ? SKIPPED.header : SKIPPED.title),
      })),
  };
  if (table.rows.some((row) => isTableRule(row.source))) {
    return { layouts: [names], question: ONLY_NAMES };
  }
  const filled = last.cells.filter(Boolean);
  if (header.wordColumns.length === 0 || new Set(header.wordColumns).size === filled.length) {
    return null;
  }
  const words: Layout = {
    id: EVERY_ENTRY.id,
    label: 'Words to learn',
    rows: () =>
      plainLines(
        table.rows.flatMap((row): Row[] =>
          row === last ? filled.map((cell) => rewritten(row, cell)) : [row],
        ),
      ),
  };
  const typed = table.delimiter === GAP || table.delimiter === '，' || /[,;] /.test(last.source);
  return typed
    ? { layouts: [words, names], question: 'Are these words to learn, or column names with no rows?' }
    : { layouts: [names, words], question: ONLY_NAMES };
}

/** One column whose first line is "Word". It is the column's name by default only where its capital stands out. */
export function withFirstLineAsked(shape: Shape, rows: Row[]): Shape {
  const [first, ...rest] = sample(rows.filter((row) => !row.skip));
  const name = unquoted((first?.source ?? '').slice(0, 60).replace(/[,;\t ]+$/, ''));
  if (
    !first ||
    rest.length < 2 ||
    shape.layouts.length > 1 ||
    !/^[A-Za-z ]+$/.test(name) ||
    !namesWords(name)
  ) {
    return shape;
  }
  const [layout] = shape.layouts;
  const asWord: Layout = { ...layout, label: 'A word to learn' };
  const asName: Layout = {
    id: AS_NAMES.id,
    label: 'A column name',
    rows: () =>
      layout.rows().map((row) => (row.line === first.line ? { ...row, skip: SKIPPED.header } : row)),
  };
  return {
    layouts: standsOut(name, rest) ? [asName, asWord] : [asWord, asName],
    question: `Is “${name}” a word to learn, or the name of the column?`,
  };
}

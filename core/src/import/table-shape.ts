import { bookkeepingColumns, describeColumns, wordColumn, type Column } from './columns';
import { findHeader, isTableRule, type Header } from './header';
import { furnitureReason, SKIPPED } from './headings';
import { plainText, withoutMarkup } from './markup';
import { sample, share, type Row } from './rows';
import { columnReading, EVERY_ENTRY, WHICH_COLUMN, type Layout, type Shape } from './shape';
import { GAP, type Table, type TableRow } from './table';
import { areDefinitions } from './text-kinds';

const MOST_COLUMN_CHOICES = 4;

function filledWidth(row: TableRow): number {
  return row.cells.filter(Boolean).length;
}

/** Skips the header, its repeats and whatever stands above it. */
function markHeader(rows: TableRow[], header: Header | null): TableRow[] {
  if (!header) {
    return rows;
  }
  return rows.map((row, index) => {
    if (row.source === header.row.source || (!row.skip && isTableRule(rows[index + 1]?.source))) {
      return { ...row, skip: SKIPPED.header };
    }
    const above = row.line < header.row.line && !row.skip && plainText(row.source) === row.source.trim();
    return above ? { ...row, skip: SKIPPED.title } : row;
  });
}

/** One row for each of the word columns, with the cells up to the next such column beside it. */
function readCells(row: TableRow, starts: number[], ignored: Set<number>): Row[] {
  const { line, source, cells, skip } = row;
  if (skip || cells.length === 1) {
    return [{ line, source, skip, text: plainText(cells[0] ?? '') }];
  }
  const found = starts.flatMap((start, order) => {
    const from = order === 0 ? 0 : start;
    const others = cells.slice(from, starts[order + 1]).filter((cell, offset) => {
      const index = from + offset;
      const rowNumber =
        (index < start || index + 1 === starts[order + 1]) &&
        /^[\d\W]{0,6}$/.test(cell) &&
        !/\p{L}/u.test(cell);
      return index !== start && !ignored.has(index) && !rowNumber;
    });
    const beside = others
      .map(withoutMarkup)
      .filter((cell) => cell !== '' && cell !== '[]')
      .join(' · ');
    const cell = cells[start] ?? '';
    const heading = beside === '' ? furnitureReason(cell) : undefined;
    return cell === '' ? [] : [{ line, source, text: plainText(cell), beside, skip: heading }];
  });
  return found.length > 0 ? found : [{ line, source, text: '', skip: SKIPPED.noWord }];
}

/** Whether commas or semicolons part columns here, and not just one word from the next. */
function hasColumns(
  table: Table,
  body: TableRow[],
  columns: Column[],
  words: Column,
  even: boolean,
): boolean {
  const others = columns.filter((column) => column !== words);
  const describes = (column: Column) =>
    column.holds === 'glosses' ||
    (column.texts.length * 2 > body.length &&
      (column.holds === 'labels' ||
        (column.holds === 'other' && even && body.length > 2) ||
        (column.index <= words.index + 2 &&
          (even || (column.index === words.index + 1 && column.texts.length > 2)) &&
          areDefinitions(words.texts, column.texts))));
  const quotesDelimiter = body.some((row) => row.cells.some((cell) => cell.includes(table.delimiter)));
  const europeanCsv =
    table.delimiter === ';' &&
    (share(body, (row) => filledWidth(row) === 2) >= 0.7 || (even && !body[0]?.source.includes('; ')));
  return others.some(describes) || quotesDelimiter || europeanCsv;
}

/** Whether several lists stand side by side, as on a printed page. */
function isSideBySide(
  table: Table,
  columns: Column[],
  wordColumns: Column[],
  header: Header | null,
): boolean {
  if (header) {
    const names = wordColumns.map((column) => header.row.cells[column.index]);
    return names.every((name) => name === names[0]);
  }
  const translated = (column: Column) =>
    columns.some((next) => next.index === column.index + 1 && next.foreign);
  const grid = wordColumns.length === columns.length && columns.length > 2;
  return (
    wordColumns.every((column) => column.numbered) ||
    wordColumns.every(translated) ||
    (grid && (table.delimiter === GAP || table.rows.length === 1))
  );
}

/** How to read a list that has a delimiter, or null where that delimiter makes no columns. */
export function tableShape(table: Table, asLines: () => Row[]): Shape | null {
  const header = table.rows.length > 1 ? findHeader(table.rows) : null;
  const rows = markHeader(table.rows, header);
  const body = sample(rows.filter((row) => !row.skip && row.cells.length > 1));
  const ignored = bookkeepingColumns(table);
  const columns = describeColumns(body, ignored);
  const words = wordColumn(columns, header);
  const mayBeRun = /[,;，]/.test(table.delimiter) && !table.declared && !header?.certain;
  if (
    !words ||
    (mayBeRun && (columns.length < 2 || (body.length < 2 && !header && !body[0]?.source.includes('"'))))
  ) {
    return null;
  }

  const layout = (starts: Column[], source: TableRow[]) => () =>
    source.flatMap((row) =>
      readCells(
        row,
        starts.map(({ index }) => index),
        ignored,
      ),
    );
  const wordColumns = columns.filter(
    (column) => column === words || (column.holds === 'words' && !areDefinitions(words.texts, column.texts)),
  );
  const byColumn = (column: Column): Layout => ({
    ...columnReading(column.index),
    rows: layout([column], rows),
  });
  const rivals = wordColumns.filter((column) => column !== words).slice(0, MOST_COLUMN_CHOICES - 1);
  const single: Shape['layouts'] = [byColumn(words), ...rivals.map(byColumn)];
  const even = share(body, (row) => filledWidth(row) === columns.length) >= 0.9;

  if (mayBeRun && !(header && even) && !hasColumns(table, body, columns, words, even)) {
    if (!even) {
      return null;
    }
    const question =
      columns.length === 2 ? 'Each line has two entries. Are both of them words to learn?' : null;
    return { layouts: [{ ...EVERY_ENTRY, rows: asLines }, ...single], question };
  }
  if (rivals.length === 0) {
    return { layouts: single, question: null };
  }
  const every = { ...EVERY_ENTRY, rows: layout(wordColumns, rows) };
  if (isSideBySide(table, columns, wordColumns, header)) {
    return { layouts: [every, ...single], question: null };
  }
  const settled =
    header?.wordColumns.includes(words.index) || rivals.every((column) => column.wordShare < 0.5);
  return { layouts: [...single, every], question: settled ? null : WHICH_COLUMN };
}

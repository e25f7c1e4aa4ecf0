import Papa from 'papaparse';

import { namesEnglish } from './header';
import { plainText } from './markup';
import { sample, share, type Row } from './rows';
import { splitGloss } from './split-gloss';
import { startsForeign } from './text-kinds';

export interface TableRow extends Row {
  cells: string[];
}

export interface Table {
  delimiter: string;
  /** Whether the export names its delimiter itself. */
  declared: boolean;
  rows: TableRow[];
}

/** Columns that are lined up with spaces. */
export const GAP = '  ';

const NAMED_DELIMITERS = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
]);
const MOST_LINES_IN_A_CELL = 40;

function declaredDelimiter(rows: Row[]): string | undefined {
  const name = /^(?:#separator:|sep=)(\w+|[,;|])/.exec(rows[0]?.source ?? '')?.[1]?.toLowerCase();
  return name?.length === 1 && !/\w/.test(name) ? name : NAMED_DELIMITERS.get(name ?? '');
}

/** A delimiter counts only before the gloss begins, so punctuation in a meaning never decides the shape. */
function firstDelimiter(source: string): string | undefined {
  const line = source.trim().slice(0, 400);
  if (line.startsWith('|')) {
    return '|';
  }
  const text = plainText(line.replace(/^"[^"]*"/, 'cell'));
  const found = /[|;,，]| {2}/.exec(text);
  if (!found) {
    return undefined;
  }
  const before = text.slice(0, found.index).trim();
  const inFirstCell = splitGloss(before).note === '' || (startsForeign(before) && !/[A-Za-z]/.test(before));
  if (!inFirstCell) {
    return undefined;
  }
  return /^ *([|;,，])/.exec(text.slice(found.index))?.[1] ?? GAP;
}

function commonDelimiter(rows: Row[]): string | undefined {
  const lines = sample(rows.filter((row) => !row.skip)).map((row) => row.source);
  // The later lines of a quoted cell have no delimiter, so quotes lower the bar.
  const needed = (delimiter: string) => (lines.some((line) => line.includes(`${delimiter}"`)) ? 0.2 : 0.5);
  if (share(lines, (line) => line.trim().includes('\t')) >= needed('\t')) {
    return '\t';
  }
  // A program's rows all have the same width, whatever their first cells hold.
  const width = (line = '') => line.slice(0, 400).split(/,(?! )/).length;
  if (lines.length > 2 && width(lines[0]) > 3 && lines.every((line) => width(line) === width(lines[0]))) {
    return ',';
  }
  const firsts = lines.map(firstDelimiter);
  const shareOf = (delimiter: string) => share(firsts, (first) => first === delimiter);
  const [best = ','] = ['|', ';', ',', '，', GAP].sort((a, b) => shareOf(b) - shareOf(a));
  if (best === GAP) {
    return lines.length > 1 && shareOf(GAP) > 0.6 ? GAP : undefined;
  }
  return shareOf(best) >= needed(best) ? best : undefined;
}

/** The cells of one record, or null where its quotes are broken. */
function quotedCells(record: string, delimiter: string): string[] | null {
  const { data, errors } = Papa.parse<string[]>(record, { delimiter, newline: '\n' });
  return errors.length === 0 && data.length === 1 ? (data[0] ?? null) : null;
}

function hasOpenQuote(row: Row): boolean {
  return row.source.includes('"') && row.source.split('"').length % 2 === 0;
}

/** Records are read one by one, so that a stray quote can't swallow the rows after it. */
function readRecord(
  rows: Row[],
  row: Row,
  index: number,
  delimiter: string,
): { cells: string[]; span: number } {
  if (delimiter === GAP) {
    return { cells: row.source.trim().split(GAP), span: 1 };
  }
  if (row.source.includes('"')) {
    const later = hasOpenQuote(row) ? rows.slice(index + 1, index + MOST_LINES_IN_A_CELL) : [];
    const span = later.findIndex(hasOpenQuote) + 2;
    const lines = rows.slice(index, index + span).map(({ source }) => source);
    const cells = quotedCells(lines.join('\n'), delimiter);
    if (cells) {
      return { cells, span };
    }
  }
  return { cells: row.source.split(delimiter), span: 1 };
}

/** A translator's history names two languages in each row, either way round. Here the English always comes first. */
function withoutLanguages(records: TableRow[]): TableRow[] | null {
  const englishAt = ({ cells }: TableRow) =>
    cells.length === 4 ? cells.slice(0, 2).findIndex(namesEnglish) : -1;
  const rows = sample(records).filter((row) => !row.skip);
  if (rows.length < 2 || share(rows, (row) => englishAt(row) >= 0) < 0.75) {
    return null;
  }
  return records.map((row) => {
    const pair = row.cells.length === 4 ? row.cells.slice(2) : row.cells;
    return { ...row, cells: englishAt(row) === 1 ? pair.reverse() : pair };
  });
}

/** The list cut into cells, where most of its lines share a delimiter. */
export function findTable(rows: Row[]): Table | null {
  const declared = declaredDelimiter(rows);
  const delimiter = declared ?? commonDelimiter(rows);
  if (delimiter === undefined) {
    return null;
  }
  const records: TableRow[] = [];
  let next = 0;
  rows.forEach((row, index) => {
    if (index < next) {
      return;
    }
    const { cells, span } = row.skip ? { cells: [], span: 1 } : readRecord(rows, row, index, delimiter);
    const fenced = delimiter === '|' && row.source.trim().startsWith('|');
    const source = rows
      .slice(index, index + span)
      .map((part) => part.source)
      .join(' ');
    records.push({
      ...row,
      source,
      cells: cells.slice(fenced ? 1 : 0).map((cell) => cell.trim().replace(/\n/g, '\t')),
    });
    next = index + span;
  });
  const pairs = withoutLanguages(records);
  return { delimiter, declared: declared !== undefined || pairs !== null, rows: pairs ?? records };
}

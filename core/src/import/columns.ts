import type { Header } from './header';
import { isNumbered, plainText } from './markup';
import { sample, share } from './rows';
import { splitGloss } from './split-gloss';
import type { Table, TableRow } from './table';
import { isHeadword, isPlainlyGloss, startsForeign } from './text-kinds';

export interface Column {
  index: number;
  /** The filled cells among the sampled rows. */
  texts: string[];
  /** The share of the rows in which it holds a possible headword. */
  wordShare: number;
  /** `labels` repeat a few values, like a deck or a language; `glosses` can only describe a word. */
  holds: 'words' | 'labels' | 'glosses' | 'other';
  numbered: boolean;
  foreign: boolean;
}

const MOST_COLUMNS = 30;

function holdsWord(text: string): boolean {
  const [first = ''] = splitGloss(text.slice(0, 200)).head.split(/[,;/]/);
  return isHeadword(first.replace(/^\*|[*.]$/g, ''));
}

function describeColumn(rows: TableRow[], index: number): Column {
  const cells = rows.map((row) => row.cells[index] ?? '').filter(Boolean);
  const texts = cells.map(plainText);
  const isWord = (text: string) => holdsWord(text) && !isPlainlyGloss(splitGloss(text).head);
  const rest = texts.filter((text) => !isWord(text));
  const words = texts.length - rest.length;
  const glosses = rest.filter(isPlainlyGloss).length;
  const repeats = texts.length >= 3 && new Set(texts).size <= Math.max(1, texts.length / 3);
  const kindOfWords = repeats ? 'labels' : 'words';
  const kindOfRest = glosses * 2 > rows.length ? 'glosses' : 'other';
  return {
    index,
    texts,
    wordShare: words / rows.length,
    holds: words > 0 && words >= 0.6 * texts.length ? kindOfWords : kindOfRest,
    numbered: share(cells, isNumbered) > 0.8,
    foreign: share(texts, startsForeign) > 0.5,
  };
}

/** The columns that an Anki export declares to be its own bookkeeping. */
export function bookkeepingColumns(table: Table): Set<number> {
  const settings = table.rows
    .slice(0, 12)
    .map((row) => /^#(?:guid|notetype|deck|tags) column:(\d+)/.exec(row.source));
  return new Set(settings.flatMap((match) => (match ? [Number(match[1]) - 1] : [])));
}

export function describeColumns(body: TableRow[], ignored: Set<number>): Column[] {
  const rows = sample(body);
  const width = Math.min(MOST_COLUMNS, Math.max(0, ...rows.map((row) => row.cells.length)));
  return Array.from({ length: width }, (_, index) => describeColumn(rows, index)).filter(
    (column) => column.texts.length > 0 && !ignored.has(column.index),
  );
}

/** The column that the header names, or else the first that is full of words. */
export function wordColumn(columns: Column[], header: Header | null): Column | undefined {
  const named = header?.wordColumns.flatMap((index) => columns.filter((column) => column.index === index));
  return (
    named?.find((column) => column.wordShare >= 0.3) ??
    columns.find((column) => column.holds === 'words' && column.wordShare >= 0.5) ??
    [...columns].sort((a, b) => b.wordShare - a.wordShare)[0]
  );
}

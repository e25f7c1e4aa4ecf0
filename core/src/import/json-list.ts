// Lists that a chatbot or another app wrote as JSON.
import { namesEnglish, namesWords } from './header';
import { SKIPPED } from './headings';
import type { Row } from './rows';
import { isHeadword } from './text-kinds';

type Fields = Record<string, unknown>;

interface Item {
  text: string;
  beside: string;
}

const MOST_ROWS_AROUND = 10;
const MOST_ROWS_OF_AN_ITEM = 40;
const DEEPEST = 4;

const isNested = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const isText = (value: unknown) => typeof value === 'string';
const textsIn = (values: unknown[]) => values.flat().filter(isText).join(' · ');

function wordField(record: Fields): string | undefined {
  const names = Object.keys(record).filter((name) => isText(record[name]));
  const spaced = (name: string) => name.slice(0, 60).replace(/_/g, ' ');
  return names.find((name) => namesEnglish(spaced(name))) ?? names.find((name) => namesWords(spaced(name)));
}

function recordItem(record: Fields): Item[] {
  const name = wordField(record) ?? Object.keys(record).find((field) => isText(record[field]));
  if (name === undefined) {
    return [];
  }
  const { [name]: text, ...others } = record;
  return [{ text: String(text), beside: textsIn(Object.values(others)) }];
}

const holdsRecords = (value: unknown) => isNested(value) && Object.values(value).some(isNested);
const holdsWords = ([name, value]: [string, unknown]) =>
  Array.isArray(value) && (value.some(isNested) || namesWords(name.slice(0, 60)));

function arrayItems(values: unknown[], depth: number): Item[] {
  return values.flatMap((value) => {
    if (!isNested(value)) {
      return [{ text: String(value), beside: '' }];
    }
    const isGroup = wordField(value) === undefined && Object.entries(value).some(holdsWords);
    return isGroup ? itemsIn(value, depth + 1) : recordItem(value);
  });
}

/** An object either wraps its lists, or maps each word to what describes it. */
function itemsIn(value: Fields, depth: number): Item[] {
  if (depth > DEEPEST) {
    return [];
  }
  if (Array.isArray(value)) {
    return arrayItems(value, depth);
  }
  const fields = Object.entries(value);
  const lists = fields.filter(holdsWords).map(([, list]) => list);
  const wrapped = fields.length === 1 && holdsRecords(value) ? Object.values(value) : lists;
  if (wrapped.length > 0) {
    return wrapped.filter(isNested).flatMap((list) => itemsIn(list, depth + 1));
  }
  return fields.map(([text, about]) => ({
    text,
    beside: textsIn(isNested(about) ? Object.values(about) : [about]),
  }));
}

function parsed(rows: Row[]): unknown {
  try {
    return JSON.parse(rows.map((row) => row.source).join('\n'));
  } catch {
    return null;
  }
}

/** The items as rows, each on the line that shows it. */
function located(items: Item[], rows: Row[]): Row[] {
  let at = 0;
  return items.map(({ text, beside }) => {
    const near = rows.slice(at, at + MOST_ROWS_OF_AN_ITEM);
    const found = near.findIndex(({ source }) => source.slice(0, 200).includes(`"${text}"`));
    at += Math.max(found, 0);
    return { line: rows[at]?.line ?? 1, source: text || beside, text, beside };
  });
}

/** The words of a list that is JSON, perhaps with a few lines of talk around it, or else null. */
export function jsonRows(rows: Row[]): Row[] | null {
  const start = rows.slice(0, MOST_ROWS_AROUND).findIndex(({ source }) => /^\s*[[{]/.test(source));
  const closes = ({ source }: Row) => /[\]}]/.test(source.trim().slice(-1));
  const after = rows.slice(-MOST_ROWS_AROUND).reverse().findIndex(closes);
  if (start < 0 || after < 0) {
    return null;
  }
  const end = rows.length - after;
  const body = rows.slice(start, end);
  const value = parsed(body);
  const items = isNested(value) ? itemsIn(value, 0) : [];
  const wordsAround = [...rows.slice(0, start), ...rows.slice(end)].filter(({ text }) => isHeadword(text));
  if (items.filter(({ text }) => /[A-Za-z]/.test(text)).length <= wordsAround.length) {
    return null;
  }
  const skipped = (around: Row[]) => around.map((row) => ({ ...row, skip: SKIPPED.remark }));
  return [...skipped(rows.slice(0, start)), ...located(items, body), ...skipped(rows.slice(end))];
}

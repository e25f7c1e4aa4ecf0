import { furnitureReason } from '@vocab/core/import/headings';
import { share } from '@vocab/core/import/rows';
import { areDefinitions, wordCount } from '@vocab/core/import/text-kinds';

import { findLayout, median, type Fragment } from './layout';
import { readNotes } from './notes';
import { isGrammarLabel, readEntry, type PrintedEntry } from './read-entry';
import type { Token } from './recogniser';

interface Item extends Fragment {
  entry: PrintedEntry;
  heading: boolean;
}

const COLUMN_NAME =
  /^(?:No|Words?|English|Terms?|Vocabulary|Phrases?|Meanings?|Definitions?|Translations?|Examples?)$/;
const TITLE_SIZE = 1.28;

function textOf(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(' ');
}

/** The size of the type, judged by the height and the width of its letters. */
function typeSize(tokens: Token[]): number {
  const words = tokens.filter(({ text }) => /^[A-Za-z]{3,}$/.test(text));
  const height = ({ text, top, bottom }: Token) =>
    (bottom - top) / (0.53 + (/[A-Zbdfhiklt]/.test(text) ? 0.2 : 0) + (/[gjpqy]/.test(text) ? 0.21 : 0));
  return median(words.map(height));
}

function readItems(column: Fragment[], unit: number, bodySize: number): Item[] {
  return column.flatMap((fragment) => {
    const entry = readEntry(fragment.tokens, unit);
    if (!entry) {
      return [];
    }
    const large = /^[A-Z]/.test(entry.head) && typeSize(fragment.tokens) > TITLE_SIZE * bodySize;
    const section = /^[A-Z]/.test(entry.head) && furnitureReason(textOf(fragment.tokens)) !== undefined;
    return [{ ...fragment, entry, heading: large || section }];
  });
}

/** Whether a column is a list of its own, and not the phonetics or meanings of the column before it. */
function holdsWords(items: Item[], size: number, before: Item[] | undefined): boolean {
  const body = items.filter(({ heading }) => !heading);
  const english = body.filter(({ entry }) => entry.quality === 'english' && !isGrammarLabel(entry));
  const heads = (column: Item[]) => column.map(({ entry }) => entry.head);
  const sure = english.filter(({ tokens }) => tokens.some(({ confidence }) => confidence >= 75));
  if (english.length < 0.6 * (size - items.length + body.length) || sure.length * 2 <= english.length) {
    return false;
  }
  if (!before) {
    return true;
  }
  const named =
    COLUMN_NAME.test(body[0]?.entry.head ?? '') &&
    body[0]?.entry.head !== before.find(({ heading }) => !heading)?.entry.head;
  return (
    share(body, ({ entry }) => entry.marked) > 0.6 ||
    (english.length >= 2 && !named && !areDefinitions(heads(before), heads(body)))
  );
}

/** Folds the second lines of long entries, and example sentences, into the entry above them. */
function foldRunOns(column: Item[], unit: number): Item[] {
  const markedList = share(column, ({ entry }) => entry.marked) >= 0.3;
  const glossedList = share(column, ({ entry }) => entry.rest.length > 0) >= 0.3;
  const kept: Item[] = [];
  for (const item of column) {
    const above = kept.at(-1);
    const { marked, head, rest } = item.entry;
    const indented =
      above !== undefined && item.left - above.left > 0.9 * unit && item.y - above.y < 6 * unit;
    const sentence = wordCount(head) >= 4 && /[.!?]$/.test(textOf(item.tokens));
    const runsOn =
      (indented && glossedList && (rest.length === 0 || !markedList)) ||
      (sentence && (glossedList || markedList));
    const opensWithLabel = isGrammarLabel(item.entry) && item.tokens[0]?.text.endsWith('.');
    if (above && !above.heading && !marked && (runsOn || opensWithLabel)) {
      above.entry.rest.push(...item.tokens);
    } else {
      kept.push(item);
    }
  }
  return kept;
}

/** Gives a fragment of a meaning to the entry on its left or, failing that, on its right. */
function attach(fragment: Fragment, items: Item[], unit: number): void {
  const beside = items.filter((item) => item.line === fragment.line);
  const above = items.filter(
    (item) => item.y < fragment.y && fragment.y - item.y < 4 * unit && item.left < fragment.left,
  );
  const owner = beside.findLast((item) => item.left < fragment.left) ?? beside[0] ?? above.at(-1);
  const isMarker =
    owner !== undefined && fragment.left < owner.left && !/[A-Za-z]{3}/.test(textOf(fragment.tokens));
  if (owner && !isMarker && !/^\W*\d*\W*$/.test(textOf(fragment.tokens))) {
    owner.entry.rest.push(...fragment.tokens);
  }
}

function writeLine({ entry, heading, tokens }: Item, note: string): string[] {
  if (heading) {
    return [`# ${textOf(tokens.filter(({ confidence }) => confidence >= 50)) || entry.head}`];
  }
  if (entry.quality === 'unsure') {
    // The question mark makes the preview flag it, so that the learner can correct it.
    return entry.head.length >= 4 ? [`${entry.head}?`] : [];
  }
  return [note === '' ? entry.head : `${entry.head}\t${note}`];
}

/** A recognised page as list text: its headings, then each column's entries as a headword, a tab and a meaning. */
export function pageLines(recognised: Token[][]): string[] {
  const { columns, unit } = findLayout(recognised);
  const bodySize = typeSize(recognised.flat().filter(({ confidence }) => confidence >= 75));
  const lists: Item[][] = [];
  const titles: Item[] = [];
  const others: Fragment[] = [];
  for (const column of columns) {
    const items = readItems(column, unit, bodySize);
    const before = lists.findLast((list) => list.length * 3 >= items.length);
    if (holdsWords(items, column.length, before)) {
      lists.push(foldRunOns(items, unit));
      continue;
    }
    const headings = items.filter(({ heading, entry }) => heading && entry.quality === 'english');
    titles.push(...headings);
    others.push(...column.filter((fragment) => !headings.some(({ tokens }) => tokens === fragment.tokens)));
  }
  for (const list of lists) {
    const first = list.find(({ heading }) => !heading);
    const lowerCase = share(list, ({ entry }) => /^[a-z]/.test(entry.head)) > 0.7;
    if (first && COLUMN_NAME.test(first.entry.head) && lowerCase) {
      first.heading = true;
    }
  }
  const items = lists.flat();
  others
    .sort((a, b) => a.line - b.line || a.left - b.left)
    .forEach((fragment) => attach(fragment, items, unit));
  const page = items.length === 0 ? [] : [...titles, ...items];
  const notes = readNotes(page.map(({ entry, heading }) => (heading ? [] : entry.rest)));
  return page.flatMap((item, index) => writeLine(item, notes[index] ?? ''));
}

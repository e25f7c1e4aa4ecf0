import { blockShape } from './block-shape';
import { isTableRule } from './header';
import { SKIPPED } from './headings';
import { plainText } from './markup';
import { sample, share, type Row } from './rows';
import { itemsOnLine, wordsInRun } from './runs';
import { columnReading, EVERY_ENTRY, WHICH_COLUMN, type Shape } from './shape';
import { splitGloss, splitReversed } from './split-gloss';
import { areDefinitions, isHeadword, isPlainlyGloss, startsForeign, wordCount } from './text-kinds';

const KEEP_PHRASES = { id: 'lines', label: 'Keep phrases' };

/** The list read line by line, with no columns. */
export function plainLines(rows: Row[]): Row[] {
  return rows.flatMap((row, index) => {
    if (row.skip) {
      return [row];
    }
    if (row.source.includes('|') && isTableRule(rows[index + 1]?.source)) {
      return [{ ...row, skip: SKIPPED.header }];
    }
    return itemsOnLine(row.source, plainText(row.source)).map((text) => ({ ...row, text }));
  });
}

function reversed(rows: Row[]): Row[] {
  return rows.map((row) => {
    const { head, note } = splitReversed(row.text);
    return { ...row, text: head, beside: note };
  });
}

/** Joins every two lines into a word and its meaning. */
function paired(rows: Row[], wordFirst: boolean): Row[] {
  const result: Row[] = [];
  let open: Row | null = null;
  for (const row of rows) {
    if (open && !row.skip) {
      const [word, meaning] = wordFirst ? [open, row] : [row, open];
      Object.assign(open, { text: word.text, beside: meaning.text });
      open = null;
      continue;
    }
    const copy = { ...row };
    open = row.skip ? null : copy;
    result.push(copy);
  }
  return result;
}

/** "Hund - dog": either side could be the word. */
function twoSidedShape(rows: Row[], texts: string[]): Shape | null {
  const isWords = (text: string) =>
    wordsInRun(splitGloss(text)).every(
      ({ head }) => isHeadword(head) && wordCount(head) <= 4 && !isPlainlyGloss(head),
    );
  const hasWordsSecond = (text: string) => {
    const { head, note } = splitReversed(text);
    return note !== '' && isWords(head) && (startsForeign(text) || !isPlainlyGloss(head));
  };
  const splits = texts.map(splitGloss);
  const first = { ...columnReading(0), rows: () => rows };
  const second = { ...columnReading(1), rows: () => reversed(rows) };
  if (share(texts, (text) => startsForeign(text) && hasWordsSecond(text)) >= 0.6) {
    return { layouts: [second, first], question: WHICH_COLUMN };
  }
  const defined = areDefinitions(
    splits.map(({ head }) => head),
    splits.map(({ note }) => note.split(/[,;]/)[0] ?? ''),
  );
  return share(texts, hasWordsSecond) >= 0.7 && !defined
    ? { layouts: [first, second], question: WHICH_COLUMN }
    : null;
}

/** Words and their meanings on alternate lines. */
function alternatingShape(rows: Row[], content: Row[]): Shape | null {
  const odd = content.filter((_, index) => index % 2 === 0).map((row) => row.text);
  const even = content.filter((_, index) => index % 2 === 1).map((row) => row.text);
  if (even.length < 2) {
    return null;
  }
  const define = (words: string[], meanings: string[]) =>
    areDefinitions(words, meanings) &&
    share(meanings, (text) => /^[A-Za-z' ]{1,24} [-–—=] /.test(text)) < 0.5 &&
    share(
      words,
      (word, index) =>
        isHeadword(splitGloss(word).head) &&
        wordCount(meanings[index] ?? '') > wordCount(splitGloss(word).head),
    ) >= 0.75;
  const every = { ...EVERY_ENTRY, rows: () => rows };
  const wordFirst = { id: 'word-first', label: 'Word, then meaning', rows: () => paired(rows, true) };
  const wordSecond = { id: 'meaning-first', label: 'Meaning, then word', rows: () => paired(rows, false) };
  const question = 'The lines seem to come in pairs. Which line of a pair is the word?';
  const bare = (texts: string[]) => share(texts, (text) => splitGloss(text).note === '') >= 0.75;
  if (bare(odd) && define(odd, even)) {
    return { layouts: [wordFirst, wordSecond, every], question };
  }
  const translationFirst = odd.length === even.length && odd.every(startsForeign) && even.every(isHeadword);
  if (translationFirst || (odd.length === even.length && bare(even) && bare(odd) && define(even, odd))) {
    return { layouts: [wordSecond, wordFirst, every], question };
  }
  const inBlocks = content.every(
    (row, index) => index === 0 || (row.line - 1 === content[index - 1]?.line) === (index % 2 === 1),
  );
  return inBlocks && even.every(isHeadword) ? { layouts: [every, wordFirst, wordSecond], question } : null;
}

/** "crowded kalabalık": only the accents show that a translation follows each word. */
function unseparatedShape(rows: Row[], texts: string[]): Shape | null {
  const isBare = (text: string) => /^[A-Za-z'-]+ /.test(text) && splitGloss(text).note === '';
  if (
    texts.length < 3 ||
    share(texts, isBare) < 0.8 ||
    share(texts, (text) => / \S*[À-ſ]/.test(text)) < 0.2
  ) {
    return null;
  }
  const firstWords = () =>
    rows.map((row) => (row.skip || !isBare(row.text) ? row : { ...row, text: row.text.replace(' ', '\t') }));
  return {
    layouts: [
      { id: 'first-word', label: 'First word only', rows: firstWords },
      { ...KEEP_PHRASES, rows: () => rows },
    ],
    question: 'Is each line a word with its translation, or one phrase?',
  };
}

/** Words with only spaces between them look just like a phrase. */
function spacedShape(rows: Row[], texts: string[]): Shape | null {
  const isSpaced = (text: string) => text.includes(' ') && text.split(/ +/, 200).every(isHeadword);
  const long = texts.some((text) => isSpaced(text) && !isHeadword(text));
  if (!long && share(texts, isSpaced) < 0.6) {
    return null;
  }
  const split = () =>
    rows.flatMap((row) =>
      row.skip || !isSpaced(row.text) ? [row] : row.text.split(/ +/).map((text) => ({ ...row, text })),
    );
  const doubtful =
    share(texts, (text) => isSpaced(text) && wordCount(text) >= (texts.length === 1 ? 3 : 6)) > 0.5;
  return {
    layouts: [
      { ...KEEP_PHRASES, rows: () => rows },
      { id: 'spaces', label: 'Split on spaces', rows: split },
    ],
    question: doubtful ? 'Is each line one phrase, or several words?' : null,
  };
}

/** How to read a list that has no columns. */
export function lineShape(source: Row[]): Shape {
  const rows = plainLines(source);
  const content = sample(rows.filter((row) => !row.skip));
  const texts = content.map((row) => row.text);
  return (
    blockShape(rows) ??
    alternatingShape(rows, content) ??
    twoSidedShape(rows, texts) ??
    unseparatedShape(rows, texts) ??
    spacedShape(rows, texts) ?? { layouts: [{ ...EVERY_ENTRY, rows: () => rows }], question: null }
  );
}

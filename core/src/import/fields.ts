// Lines that give one fact about the word above them.
import { namesWords } from './header';
import { plainText } from './markup';
import { rewritten, sample, type Row } from './rows';
import { opensWithGrammar, POS_NAME } from './text-kinds';

export const BARE_POS = new RegExp(`^(?:${POS_NAME})(?: \\[[^\\]]{1,20}\\])?$`, 'i');
export const LEVEL = /^[ABC][12]\+?$/i;

const LABEL = /^([^:：\t]{1,24}?) ?[:：]/;
const KNOWN_LABEL =
  /^(?:examples?|example sentence|ex|definition|def|meaning|synonyms?|syn|similar|antonyms?|ant|opposite|translation|pronunciation|part of speech|usage|notes?|sentence|collocations?|origin)$/;
const LEAST_REPEATS = 3;

const labelOf = (text: string) => LABEL.exec(text)?.[1]?.toLowerCase();

/** How often each label opens a line. The senses of one word, on lines that follow each other, count once. */
function countLabels(texts: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  texts.map(labelOf).forEach((label, index, labels) => {
    if (label !== undefined && (label !== labels[index - 1] || KNOWN_LABEL.test(label))) {
      counts.set(label, (counts.get(label) ?? 0) + 1);
    }
  });
  return counts;
}

/** "Meaning" is a word too, so a label names a field only in a list where labels keep coming back. */
export function labelTest(rows: Row[]): (text: string) => boolean {
  const counts = countLabels(sample(rows).map((row) => row.text));
  const labelled = [...counts].some(([label, count]) => count > 1 && KNOWN_LABEL.test(label));
  const often = Math.max(LEAST_REPEATS, sample(rows).length / 10);
  return (text) => {
    const label = labelOf(text);
    return (
      label !== undefined && ((labelled && KNOWN_LABEL.test(label)) || (counts.get(label) ?? 0) >= often)
    );
  };
}

/** Which fact a line gives, or null where it may be a word. */
export function fieldKindsOf(rows: Row[]): (text: string) => string | null {
  const isLabelled = labelTest(rows);
  return (text) => {
    if (isLabelled(text)) {
      return labelOf(text) ?? null;
    }
    return (
      (opensWithGrammar(text) && 'sound') ||
      (BARE_POS.test(text) && 'class') ||
      (LEVEL.test(text) && 'level') ||
      null
    );
  };
}

/** In records that each open with "Word: oak", the label goes, as a bullet does. */
export function withoutWordLabels(rows: Row[]): Row[] {
  const counts = countLabels(sample(rows).map((row) => plainText(row.source.slice(0, 100))));
  const name = [...counts].find(([label, count]) => count > 1 && namesWords(label))?.[0];
  if (name === undefined) {
    return rows;
  }
  return rows.map((row) => {
    const text = plainText(row.source);
    const word = labelOf(text) === name && text.replace(LABEL, '').trim();
    return word ? rewritten(row, word) : row;
  });
}

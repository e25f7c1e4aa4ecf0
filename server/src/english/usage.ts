import { possibleInflections } from './inflections';
import { americanSpelling } from './spelling';
import { isPlaceholder, type WordClass, wordSet, wordsOf } from './words';

/** Words of a phrase that a sentence may replace or drop: "be fond of" in "grew fond of". */
const REPLACEABLE = wordSet('a an the be do doing one somewhere');
/** The most words that may stand between two words of a phrase: "put the whole sorry matter off". */
const MAX_GAP = 6;
const CONTRACTED = /(n't|'s|'ll|'d|'re|'ve|'m)$/;

/** Whether a word is the base itself, or a form of it in one of the given classes, in either spelling. */
export function isFormOf(word: string, base: string, classes: WordClass[]): boolean {
  const forms = new Set([
    word,
    word.replace(CONTRACTED, ''),
    word.replace(/'t$/, ''),
    americanSpelling(word),
  ]);
  const bases = [base, americanSpelling(base)];
  return [...forms].some(
    (form) =>
      bases.includes(form) ||
      possibleInflections(form).some(
        (found) => bases.includes(found.base) && classes.includes(found.wordClass),
      ),
  );
}

/** A compound inflects as its last part does, which no word list spells out: grandchildren, overwrote. */
function isCompoundFormOf(word: string, base: string, classes: WordClass[]): boolean {
  for (let at = 2; at <= base.length - 2 && word.startsWith(base.slice(0, at)); at++) {
    const isIrregularForm = possibleInflections(word.slice(at)).some(
      (found) => !found.ending && found.base === base.slice(at) && classes.includes(found.wordClass),
    );
    if (isIrregularForm) {
      return true;
    }
  }
  return false;
}

/** Whether a sentence uses the headword or an inflection. The words of a phrase come in order, but may be apart. */
export function usesHeadword(sentence: string, headword: string, classes: WordClass[]): boolean {
  const words = wordsOf(sentence);
  const parts = wordsOf(headword);
  const fixed = parts.filter((part) => !isPlaceholder(part) && !REPLACEABLE.has(part));
  const fits = (word: string, part: string) =>
    isFormOf(word, part, classes) || isCompoundFormOf(word, part, classes);
  const follows = ([part, ...rest]: string[], from: number, reach: number): boolean =>
    part === undefined ||
    words
      .slice(from, from + reach)
      .some((word, offset) => fits(word, part) && follows(rest, from + offset + 1, MAX_GAP + 1));

  const wanted = fixed.length > 0 ? fixed : parts;
  // The plain word is nearly always there, and finding it needs no look-ups.
  if (` ${words.join(' ')} `.includes(` ${parts.join(' ')} `)) {
    return true;
  }
  return follows(wanted, 0, words.length) || follows([parts.join('')], 0, words.length);
}

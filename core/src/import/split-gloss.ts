import { sample, share } from './rows';
import { FOREIGN_LETTER, POS_ABBREVIATION, POS_LABEL, POS_NAME, UNSPACED_SCRIPT } from './text-kinds';

export interface Split {
  head: string;
  note: string;
}

const SEPARATOR = '\\t|[-=]{1,2}>|--+|[—―－=＝→⇒➔➜|｜：]|::?(?!//)| [-–−~]|[-–−] |\\.{4}|…{2}|_{3}';
const DOTTED_POS = `(?:${POS_ABBREVIATION}|modal v|link-v)[.．]`;

/** Each of these ends the headword on any line. */
const GLOSS_STARTS = [
  SEPARATOR,
  // Phonetics and labels in brackets or slashes.
  '[[［【〔{《「ⓐ-ⓩ]',
  ' <',
  ' /(?! )[^/]{1,80}/',
  `/(?=[^/]{0,40}[${FOREIGN_LETTER}æðŋ])[^/]{1,80}/`,
  ` /(?=[^/]{0,40}[${FOREIGN_LETTER}æðŋ])`,
  // Parts of speech. "modern art." and "at 9 a.m." hold none.
  ` (?!art\\.$|a\\.m\\.)${DOTTED_POS}`,
  ` (?:n|v|vt|vi|adj|adv|phr)(?:[/&,] ?[a-z]{1,4}\\.?){0,3}(?= *(?:$|[^ A-Za-z'’-]|- ))`,
  `[(（] ?(?:${POS_LABEL}) ?[)）](?![,;] ?[A-Za-z]{3})`,
  `  (?:${POS_NAME})(?![A-Za-z'’-])`,
  ' phr\\.? ?v(?![A-Za-z])',
  ` (?:ad|prep|conj|pron)(?=[${UNSPACED_SCRIPT}])`,
  // The number of a homograph: "bear 2 [beə]".
  `(?<=[a-z]{2})(?: ?[1-5]|[¹²³⁴])(?= {0,2}[[/]| {1,2}${DOTTED_POS})`,
  // Round brackets, except those inside a word or short phrase: "toward(s)", "give (sb) a call".
  `[(（](?![A-Za-z'’./ ]{1,24}[)）])`,
  ` [(（][^()（）]{1,24}[)）](?! ?[A-Za-z]| ?[,;，；、] ?[A-Za-z]| [(（][a-z]{1,9}[)）] [a-z]{2,9} )`,
  ` [(（][^()（）]{1,24}[)）](?= ?${DOTTED_POS}|(?: [A-Za-z,'-]{1,20}){4})`,
  '[(（][A-Za-z ]{5,24}[)）](?! ?[A-Za-z]|[,;] ?[A-Za-z]{2,20}(?: [a-z]{2,20})? ?[(（])',
  // A picture before a meaning. One that ends the line more often decorates a title.
  ' [\\ud83c-\\ud83e][^ ]{1,12} (?=[A-Za-z])',
  // Another script.
  `[${UNSPACED_SCRIPT}]`,
  `[ ,;](?=[^\\s,;/()[${UNSPACED_SCRIPT}:=—–-]{0,12}(?![${UNSPACED_SCRIPT}])[${FOREIGN_LETTER}])`,
  `(?: [.…]{1,6}| ?[…~〜～])(?=[${UNSPACED_SCRIPT}])`,
  `[-–](?=[${FOREIGN_LETTER}])`,
  ` \\d{1,4}[.)]? ?(?=[${UNSPACED_SCRIPT}])`,
];

/** Each of these can be part of a headword, so it ends one only in a list where most lines have it. */
const POS_WORD = ` (?:${POS_NAME}|n|v|vt|vi|adj|adv|prep|conj|pron|det)(?![A-Za-z'’-])`;
const HABITS = [POS_WORD, ' (?:[ABC][12]|\\d[\\d.,%]{0,12})(?= |$)', ' [(（][^()（）]{1,40}[)）] ', '–'];

const ANY_GLOSS = new RegExp(GLOSS_STARTS.join('|'));
const LEADING_SEPARATORS = new RegExp(`^(?:[\\s,;，；.…_]|[-–−~](?= |$)|${SEPARATOR}|[-–−]|\\[\\]){1,80}`);
const FOREIGN_THEN_WORD = new RegExp(
  `^([^A-Za-z]{0,200}[${FOREIGN_LETTER}][^A-Za-z]{0,8}?)[\\s:：=—–-]{0,6}([A-Za-z].*)$`,
);
const BORROWED_INITIALS = new RegExp(`^([A-Z]{1,4})\\b.{0,50}?(?= \\1[${UNSPACED_SCRIPT}])`);

function splitAt(text: string, pattern: RegExp): Split {
  if (/^[A-Za-z]*$/.test(text)) {
    return { head: text, note: '' };
  }
  // "T-shirt T恤": the gloss opens with the word's own letters.
  const initials = BORROWED_INITIALS.exec(text)?.[0].length ?? text.length;
  const found = text.slice(1).search(pattern) + 1;
  const start = Math.min(initials, found === 0 ? text.length : found);
  const note = text.slice(start).replace(LEADING_SEPARATORS, '');
  return { head: text.slice(0, start).trim(), note: note.replace(/^[(（]([^()（）]*)[)）]$/, '$1') };
}

/** Parts the headword from whatever describes it. */
export function splitGloss(text: string): Split {
  return splitAt(text, ANY_GLOSS);
}

/** Like splitGloss, but it also knows the habits of the list that these lines make up. */
export function glossSplitterFor(texts: string[]): (text: string) => Split {
  const heads = sample(texts).map((text) => splitGloss(text).head.slice(0, 200));
  // A part of speech after the phonetics shows the habit too.
  const unbracketed = sample(texts).map((text) =>
    text.slice(0, 200).replace(/ *(?:\[[^\]]*\]|\/[^/]*\/)/, ''),
  );
  const openings = unbracketed.map((text) => splitGloss(text).head);
  const habits = HABITS.filter((habit) => {
    const pattern = new RegExp(habit);
    return (
      heads.length >= 3 && share(habit === POS_WORD ? openings : heads, (head) => pattern.test(head)) >= 0.6
    );
  });
  const pattern = new RegExp([...GLOSS_STARTS, ...habits].join('|'));
  return (text) => splitAt(text, pattern);
}

/** Reads a line that has its translation first. */
export function splitReversed(text: string): Split {
  const [, translation, word] = FOREIGN_THEN_WORD.exec(text) ?? [];
  if (translation !== undefined && word !== undefined) {
    const { head, note } = splitGloss(word);
    return { head, note: `${translation} ${note}` };
  }
  const { head, note } = splitGloss(text);
  return note === '' ? { head, note } : { head: note, note: head };
}

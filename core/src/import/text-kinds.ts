import { headwordFault, normaliseHeadword } from '../headword';

/** Scripts that are written without spaces, so that a gloss may touch its word. */
export const UNSPACED_SCRIPT =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u2e80-\\u2fff\\u3040-\\ud7af\\uf900-\\ufaff';
/** Letters that no headword has: other scripts, IPA and the Vietnamese vowels. */
export const FOREIGN_LETTER = `\\u0180-\\u02af\\u02c8\\u02cc\\u02d0\\u0370-\\u1fff\\ufb50-\\ufdff\\ufe70-\\ufefc${UNSPACED_SCRIPT}`;

export const POS_ABBREVIATION =
  'n|v|vt|vi|vb|adj|adv|prep|conj|pron|interj|intj|aux|phr|phrv|abbr|det|excl|exclam|pl|num|art|int|ad|a';
export const POS_NAME =
  '(?:phrasal|modal|auxiliary|linking) verb|(?:(?:in)?definite) article|noun|verb|adjective|adverb|preposition|' +
  'conjunction|pronoun|interjection|exclamation|determiner|idiom|phrase|modal';
const ONE_POS = `(?:${POS_NAME}|${POS_ABBREVIATION}|[CU]|np|vp|idm)\\.?`;
/** One or several parts of speech: "n", "adj.", "n, v", "phr v". */
export const POS_LABEL = `${ONE_POS}(?:(?:[ ,/&+-]{1,3}|(?<=\\.))${ONE_POS}){0,4}`;

const FOREIGN = new RegExp(`[${FOREIGN_LETTER}]`);
const STARTS_FOREIGN = new RegExp(`^(?:[(（][A-Za-z]{2,20}[)）])?[^A-Za-z]{0,12}[${FOREIGN_LETTER}]`);
const LABEL = new RegExp(`^\\(?(?:${POS_LABEL}|[ABC][12]\\+?)\\)?$`, 'i');
const OPENS_WITH_GRAMMAR = new RegExp(
  `^(?:(?:${POS_ABBREVIATION})\\.(?![a-z]\\.)|\\((?:${POS_LABEL})\\)|(?:(?:UK|US|BrE|AmE) {1,2})?(?:\\[[^\\]]{1,80}\\]|/[^/]{1,80}/))`,
);

// Far past any headword. Unicode normalisation takes quadratic time on a run of combining marks.
const LONGEST_NORMALISED = 500;
const ALREADY_NORMAL = /^[!-~]+(?: [!-~]+)*$/;

/** The text as a headword. One that is far too long is left so, and stays invalid. */
export function asHeadword(text: string): string {
  return text.length > LONGEST_NORMALISED || ALREADY_NORMAL.test(text) ? text : normaliseHeadword(text);
}

export function isHeadword(text: string): boolean {
  return headwordFault(asHeadword(text)) === null;
}

export function startsForeign(text: string): boolean {
  return STARTS_FOREIGN.test(text);
}

/** Whether the text opens with a part of speech or with phonetics. */
export function opensWithGrammar(text: string): boolean {
  return OPENS_WITH_GRAMMAR.test(text);
}

/** Whether the text can only describe a word: another script, phonetics, a part of speech, a level or a figure. */
export function isPlainlyGloss(text: string): boolean {
  return FOREIGN.test(text) || LABEL.test(text) || opensWithGrammar(text) || /^[\d.,:%/ -]+$/.test(text);
}

export function wordCount(text: string): number {
  return text.split(/\s+/, 50).length;
}

export function isSentence(text: string): boolean {
  return wordCount(text) >= 4 && /[.!?。]["”')]?$/.test(text) && !/\b(?:sb|sth|etc)\.$/.test(text);
}

/** Whether the second texts are so much wordier than the first that they must be their definitions. */
export function areDefinitions(words: string[], texts: string[]): boolean {
  const meanLength = (items: string[]) =>
    items.reduce((sum, item) => sum + wordCount(item), 0) / items.length;
  const long = texts.filter((text) => wordCount(text) >= 3 || /^(?:to|an?|the|very|not) /i.test(text));
  return long.length * 2 >= texts.length && meanLength(texts) >= Math.max(2.5, 1.8 * meanLength(words));
}

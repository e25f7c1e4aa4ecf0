const MAX_HEADWORD_LENGTH = 50;

type HeadwordFault = 'empty' | 'undecodable' | 'characters' | 'start' | 'length';

export const HEADWORD_FAULT_TEXT: Record<HeadwordFault, string> = {
  empty: 'Type a word or phrase.',
  undecodable: 'Some letters could not be decoded. Save the file as UTF-8, or retype the word.',
  characters: 'Use only English letters, spaces, hyphens and apostrophes.',
  start: 'Start with a letter.',
  length: `Use at most ${MAX_HEADWORD_LENGTH} characters.`,
};

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const LIGATURES_AND_FULL_WIDTH = /[\ufb00-\ufb06\uff01-\uff5e]/g;
const APOSTROPHES = /[\u2018\u2019\u02bc\u00b4]/g;
const HYPHENS = /[\u2010\u2011]/g;
// Normalising sorts a run of accents in quadratic time, and no word has a long one.
const PILED_ACCENTS = /(\p{M}{8})\p{M}+/gu;
const PLAIN_WORD = /^[A-Za-z]+$/;
// Basic and accented Latin letters. The IPA blocks are left out, so that phonetics never pass as a word.
const LETTERS = 'A-Za-zÀ-ÖØ-öø-ſ';
const ALLOWED = new RegExp(`^[${LETTERS} '-]+$`);
const STARTS_WITH_LETTER = new RegExp(`^[${LETTERS}]`);

/** The form that is stored and shown: plain punctuation and single spaces, with case and accents kept. */
export function normaliseHeadword(text: string): string {
  if (PLAIN_WORD.test(text)) {
    return text;
  }
  return text
    .replace(INVISIBLE, '')
    .replace(PILED_ACCENTS, '$1')
    .replace(LIGATURES_AND_FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Two headwords are the same word when their keys are equal. */
export function headwordKey(text: string): string {
  return normaliseHeadword(text).toLowerCase();
}

/** Why a normalised headword breaks the entry rule, or null when it is valid. */
export function headwordFault(headword: string): HeadwordFault | null {
  if (headword === '') {
    return 'empty';
  }
  if (headword.includes('\ufffd')) {
    return 'undecodable';
  }
  if (!ALLOWED.test(headword)) {
    return 'characters';
  }
  if (!STARTS_WITH_LETTER.test(headword)) {
    return 'start';
  }
  return headword.length > MAX_HEADWORD_LENGTH ? 'length' : null;
}

import { share } from '@vocab/core/import/rows';
import { POS_LABEL } from '@vocab/core/import/text-kinds';

import type { Token } from './recogniser';

// The recogniser has no phonetic symbols, so what it makes of them is always wrong.
const PHONETICS = /\/[^/]{1,60}\/|\[[^\]]{1,60}\]|(?<=^| )[/[]\S+/g;
const LEADING_GRAMMAR = new RegExp(`^(?:\\((?:${POS_LABEL})\\)|(?:${POS_LABEL})(?<=\\.))[ :]*`);
const PLAIN_WORD = /^[("“']?(?:[A-Za-zÀ-ÿ][a-zà-ÿ'’/-]*|\d+|[—–-])[)"”'.,;:!?]{0,3}$/;

interface Meaning {
  text: string;
  legible: boolean;
}

function readMeaning(tokens: Token[]): Meaning | null {
  const joined = tokens.map(({ text }) => text).join(' ');
  const text = joined
    .replace(PHONETICS, '')
    .replace(/ +/g, ' ')
    .replace(/^[\s—–~=:>-]+/, '')
    .trim();
  const words = text.replace(LEADING_GRAMMAR, '').split(' ').filter(Boolean);
  if (words.length === 0) {
    return null;
  }
  const confidences = tokens.slice(-words.length).map(({ confidence }) => confidence);
  const mean = confidences.reduce((sum, value) => sum + value, 0) / confidences.length;
  return {
    text,
    legible: mean >= 70 && /[a-z]{2}/.test(words.join(' ')) && words.every((word) => PLAIN_WORD.test(word)),
  };
}

/**
 * The meanings of a page's entries, or '' for each that could not be read. Other scripts come out as Latin
 * letters that sometimes look right, so a page where many meanings are illegible gives none.
 */
export function readNotes(rests: Token[][]): string[] {
  const meanings = rests.map(readMeaning);
  const trusted =
    share(
      meanings.filter((meaning) => meaning !== null),
      ({ legible }) => legible,
    ) >= 0.7;
  return meanings.map((meaning) => (trusted && meaning?.legible ? meaning.text : ''));
}

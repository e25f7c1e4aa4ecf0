import { distance } from 'fastest-levenshtein';
import { toCardinal, toOrdinal } from 'n2words/en-US';

import { MAX_TRANSCRIPT_LENGTH } from './limits';

/** What recognisers and word lists write for a word that is said in full. */
const SHORTHANDS: [RegExp, string][] = [
  [/%/g, ' percent '],
  [/&/g, ' and '],
  [/\+/g, ' plus '],
  [/\b1\/2\b/g, 'one half'],
  [/\b1\/3\b/g, 'one third'],
  [/\b1\/4\b/g, 'one quarter'],
  [/:00\b|,(?=\d{3}\b)/g, ''],
  [/\bok\b/g, 'okay'],
  [/\bmr\b/g, 'mister'],
  [/\bsm?b\b/g, 'somebody'],
  [/\bsm?th\b/g, 'something'],
];
const NUMBER = /(\d{1,15})(st\b|nd\b|rd\b|th\b)?/g;
// "100" is written alike for "hundred", "a hundred" and "one hundred".
const OPTIONAL_ONE = /\b(?:one|a) (?=hundred|thousand|[mb]illion|trillion|half|third|quarter)/g;

function spellNumber(_match: string, digits: string, ordinal?: string): string {
  const value = Number(digits);
  return ` ${ordinal && value > 0 ? toOrdinal(value) : toCardinal(value)} `;
}

/** The text as it sounds: lower-case words without accents or punctuation, and with numbers spelt out. */
export function spokenWords(text: string): string {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/’/g, "'");
  const spelt = SHORTHANDS.reduce((rest, [short, full]) => rest.replace(short, full), plain);
  return (spelt.replace(NUMBER, spellNumber).match(/\p{L}+(?:'\p{L}+)*/gu) ?? []).join(' ');
}

/** Spaces and apostrophes can't be heard, so "ice cream" equals "ice-cream", and "its" equals "it's". */
const audible = (text: string) => spokenWords(text).replace(OPTIONAL_ONE, '').replace(/[ ']/g, '');

/** Levenshtein similarity to the headword, from 0 to 100. A homophone counts as the headword itself. */
export function scoreSpeech(transcript: string, headword: string, homophones: string[]): number {
  const [heard, expected] = [audible(transcript), audible(headword)];
  if (heard === '') {
    return 0;
  }
  if (homophones.some((homophone) => audible(homophone) === heard)) {
    return 100;
  }
  const length = Math.max(heard.length, expected.length);
  return Math.round((100 * (length - distance(heard, expected))) / length);
}

/** One line that fits an attempt. The cut may split a surrogate pair, whose half is dropped too. */
export function fitTranscript(text: string): string {
  return text.replace(/\s+/g, ' ').trim().slice(0, MAX_TRANSCRIPT_LENGTH).replace(/\p{C}/gu, '').trim();
}

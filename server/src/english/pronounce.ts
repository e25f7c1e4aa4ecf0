import type { PartOfSpeech } from '@vocab/core/card';

import { joinOf } from './compounds';
import { arpabetAs } from './heteronyms';
import type { Ending } from './inflections';
import { arpabetToIpa } from './ipa';
import { americanSpelling } from './spelling';
import { type WordClass, withoutAccents, wordsOf } from './words';

const SPOKEN_AS = new Map([
  ['sb', 'somebody'],
  ['smb', 'somebody'],
  ["sb's", "somebody's"],
  ['sth', 'something'],
  ['smth', 'something'],
]);

/** British words that are said differently from their American partners, and that CMUdict may lack. */
export const SAID_DIFFERENTLY = new Map([
  ['aeroplane', 'EH1 R AH0 P L EY2 N'],
  ['aluminium', 'AE2 L Y AH0 M IH1 N IY0 AH0 M'],
  ['maths', 'M AE1 TH S'],
  ['mum', 'M AH1 M'],
  ['speciality', 'S P EH2 SH IY0 AE1 L AH0 T IY0'],
]);

export function wordClassOf(partOfSpeech: PartOfSpeech | null): WordClass | null {
  switch (partOfSpeech) {
    case 'noun':
    case 'verb':
    case 'adjective':
    case 'adverb':
      return partOfSpeech;
    case 'phrasal verb':
      return 'verb';
    default:
      return null;
  }
}

function ipaOfWord(word: string, wordClass: WordClass | null): string | null {
  const arpabet =
    SAID_DIFFERENTLY.get(word) ??
    arpabetAs(SPOKEN_AS.get(word) ?? word, wordClass) ??
    arpabetAs(americanSpelling(word), wordClass);
  return arpabet === undefined ? null : arpabetToIpa(arpabet, joinOf(word, arpabet));
}

/** US IPA without slashes, or null where CMUdict lacks a word: no IPA is better than a guess. */
export function pronounce(text: string, wordClass: WordClass | null): string | null {
  const whole = ipaOfWord(withoutAccents(text).toLowerCase(), wordClass);
  if (whole !== null) {
    return whole;
  }
  // After its first word, a phrase holds nouns far more often than verbs: "make use of".
  const sounds = wordsOf(text).map((word, index) => ipaOfWord(word, index === 0 ? wordClass : 'noun'));
  return sounds.includes(null) ? null : sounds.join(' ') || null;
}

/** The sound of a regular form, from the sound of its base. */
export function withEndingSound(ipa: string, ending: Ending): string {
  const isVoiceless = /[ptkfθsʃ]$/.test(ipa);
  const addSyllable = (sound: string) => (/[ˈ ]/.test(ipa) ? '' : 'ˈ') + ipa + sound;
  switch (ending) {
    case 's':
      return /[szʃʒ]$/.test(ipa) ? addSyllable('ɪz') : ipa + (isVoiceless ? 's' : 'z');
    case 'ed':
      return /[td]$/.test(ipa) ? addSyllable('ɪd') : ipa + (isVoiceless ? 't' : 'd');
    case 'ing':
      return addSyllable('ɪŋ');
    case 'er':
      return addSyllable('ɚ');
    case 'est':
      return addSyllable('əst');
  }
}

import type { Phoneme } from '@vocab/core/api/fields';

import { arpabetOf } from '../english/cmudict';
import { arpabetToIpa } from '../english/ipa';
import { americanSpelling } from '../english/spelling';
import { wordsOf } from '../english/words';
import { alignPhonemes, phonemesOf } from './phonemes';

const MAX_SEARCHED_WORDS = 10;

/** Each way to say a word of the transcript. `cardIpa` supplies the words that CMUdict lacks. */
function soundsOf(word: string, cardIpa: (word: string) => string | null): string[][] {
  const listed = [...arpabetOf(word), ...arpabetOf(americanSpelling(word))].map((arpabet) =>
    arpabetToIpa(arpabet),
  );
  return [...new Set([...listed, cardIpa(word) ?? []].flat())].map(phonemesOf);
}

/**
 * Flags each phoneme of `phonetic` by whether the transcript has it. A transcript can't show which way a word such
 * as "read" was said, so each word is given the pronunciation that fits best. There are no flags where a sound that
 * seems missed may have been in a word whose pronunciation is unknown.
 */
export function comparePronunciation(
  transcript: string,
  phonetic: string,
  cardIpa: (word: string) => string | null,
): Phoneme[] {
  const expected = phonemesOf(phonetic);
  // A phrase's card has weak forms that its words lack on their own: "at once" begins with ə.
  const asOneCard = alignPhonemes(expected, phonemesOf(cardIpa(wordsOf(transcript).join(' ')) ?? ''));
  if (asOneCard.every(({ ok }) => ok)) {
    return asOneCard;
  }
  const choices = wordsOf(transcript).map((word) => soundsOf(word, cardIpa));
  const heard = choices.map((sounds) => sounds[0] ?? []);
  const matched = (words: string[][]) => alignPhonemes(expected, words.flat()).filter(({ ok }) => ok).length;

  // Only a headword's worth of words is worth the search.
  for (const [index, sounds] of choices.slice(0, MAX_SEARCHED_WORDS).entries()) {
    for (const sound of sounds.slice(1)) {
      if (matched(heard.with(index, sound)) > matched(heard)) {
        heard[index] = sound;
      }
    }
  }
  const flags = alignPhonemes(expected, heard.flat());
  const isDoubtful = choices.some((sounds) => sounds.length === 0) && flags.some(({ ok }) => !ok);
  return isDoubtful ? [] : flags;
}

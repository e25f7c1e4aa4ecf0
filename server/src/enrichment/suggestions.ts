import { distance } from 'fastest-levenshtein';

import { arpabetOf } from '../english/cmudict';
import { possibleInflections } from '../english/inflections';
import { isOffensive } from '../english/offensive';
import { isSpelledRight } from '../english/spelling';
import { taggedCount } from '../english/wordnet';
import { findEntry } from './find-entry';
import type { Library } from './library/library';

const MAX_SUGGESTIONS = 3;
const MAX_CANDIDATES = 8;
const MAX_WORD_LENGTH = 24;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

function singleEdits(word: string): string[] {
  const edits: string[] = [];
  for (let at = 0; at <= word.length; at++) {
    const [head, tail, rest] = [word.slice(0, at), word.slice(at), word.slice(at + 1)];
    edits.push(head + rest, head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.push(head + letter + tail, head + letter + rest);
    }
  }
  return edits;
}

/** The text with its first misspelled word put right by one edit. */
function respellings(library: Library, key: string): string[] {
  const wrong = key.split(/[ -]/).find((word) => !isSpelledRight(word));
  if (wrong === undefined || wrong.length > MAX_WORD_LENGTH) {
    return [];
  }
  const edits = singleEdits(wrong).filter((edit) => edit.length > 1);
  // The spell checker is slow, so it sees all the hundreds of edits only where none is a familiar word.
  const familiar = edits.filter(
    (edit) => (library.has(edit) || arpabetOf(edit).length > 0) && isSpelledRight(edit),
  );
  return (familiar.length > 0 ? familiar : edits.filter(isSpelledRight)).map((edit) =>
    key.replace(wrong, edit),
  );
}

function nearbyHeadwords(library: Library, key: string): string[] {
  return library.keysNear(key, Math.min(3, Math.floor((key.length + 3) / 4)));
}

const sortedLetters = (text: string) => [...text.replace(/[ -]/g, '')].sort().join('');
const outline = (text: string) => text.replace(/(?<=.)[aeiouy]/g, '').replace(/(.)\1/g, '$1');

/**
 * Likely spellings of an unknown headword, each of which has a card. nspell's own search is not used: it can hold
 * the event loop for a long time, and doesn't know which words learners study.
 */
export function suggestionsFor(library: Library, key: string): string[] {
  if (isSpelledRight(key)) {
    return [];
  }
  const oneEditAway = new Set(respellings(library, key));
  // Learners mostly swap letters, or mistake vowels and doubled consonants.
  const cost = (other: string) =>
    (oneEditAway.has(other) ? 1 : distance(key, other)) -
    0.6 * Number(sortedLetters(other) === sortedLetters(key)) -
    0.5 * Number(outline(other) === outline(key)) -
    0.3 * Number(other[0] === key[0]) -
    0.3 * Number(library.has(other) || possibleInflections(other).some(({ base }) => library.has(base))) -
    0.03 * Math.log2(1 + taggedCount(other));
  const ranked = [...new Set([...oneEditAway, ...nearbyHeadwords(library, key)])]
    .map((word) => ({ word, cost: cost(word) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_CANDIDATES);

  const suggestions: string[] = [];
  for (const { word } of ranked) {
    if (
      suggestions.length < MAX_SUGGESTIONS &&
      !isOffensive(word) &&
      (library.has(word) || findEntry(library, word))
    ) {
      suggestions.push(library.cardsFor(word)[0]?.headword ?? word);
    }
  }
  return suggestions;
}

import { type Card, splitDefinition } from '@vocab/core/card';
import { headwordKey } from '@vocab/core/headword';

import { homophonesOf } from '../english/homophones';
import { pronounce, SAID_DIFFERENTLY, withEndingSound, wordClassOf } from '../english/pronounce';
import { isSpelledRight } from '../english/spelling';
import { wordnetClasses } from '../english/wordnet';
import { isPlaceholder, type WordClass, withoutAccents, wordsOf } from '../english/words';
import type { CardText } from './card-checks';
import { dictionaryCard } from './dictionary/dictionary-card';
import type { LibraryCard } from './library/card-file';
import type { Library } from './library/library';
import { areDifferentWords, prepositionReadings, type Reading, readingsOf } from './readings';

/** What the library or the dictionary holds for a headword. */
export interface Entry {
  source: 'library' | 'dictionary';
  /** The base card, whose headword may differ from the one asked. */
  card: LibraryCard;
  reading: Reading;
}

const PARTICLE_AT_END = / (away|back|by|down|in|off|on|out|over|through|up)$/;

const partsOfSpeech = (card: CardText) => card.definitions.map((text) => splitDefinition(text).partOfSpeech);

function hasClass(card: LibraryCard, wordClass: WordClass | null): boolean {
  return (
    wordClass === null ||
    partsOfSpeech(card).some(
      (part) =>
        wordClassOf(part) === wordClass ||
        (part === 'phrase' && wordClass !== 'adjective') ||
        (part === 'adverb' && wordClass === 'adjective'),
    )
  );
}

/** Whether two headwords with the same letters are the same word, unlike "work out" and workout, or alot and "a lot". */
function isVariant(text: string, card: LibraryCard): boolean {
  const other = headwordKey(card.headword);
  if ([text, other].some((phrase) => wordsOf(phrase).some(isPlaceholder))) {
    return text.includes(' ') && other.includes(' ');
  }
  if (withoutAccents(text) === withoutAccents(other)) {
    return true;
  }
  const isRunTogether = !/[ -]/.test(text) && other.includes(' ') && !isSpelledRight(text);
  // WordNet has "heat wave" and not heatwave, so there only the class can tell: "leg it" is not legit.
  const fitsUnlisted =
    wordnetClasses(other).size === 0 &&
    [...wordnetClasses(text)].some((wordClass) => hasClass(card, wordClass));
  return !isRunTogether && !PARTICLE_AT_END.test(text) && (fitsUnlisted || !areDifferentWords(text, other));
}

function fromLibrary(library: Library, headword: string, readings: Iterable<Reading>): Entry | null {
  for (const reading of readings) {
    const { base, relation, wordClass } = reading;
    const card = library
      .cardsFor(relation === null ? headword : base)
      .find((found) => hasClass(found, wordClass));
    if (card) {
      return { source: 'library', card, reading };
    }
    const variant = library
      .cardsResembling(base)
      .find((found) => hasClass(found, wordClass) && isVariant(base, found));
    if (variant) {
      const isRespelled = wordsOf(base).join('') === wordsOf(variant.headword).join('');
      const variation: Reading = isRespelled
        ? { ...reading, relation: relation ?? 'another spelling' }
        : { base, wordClass, relation: relation ?? 'form', soundsLikeBase: false };
      return { source: 'library', card: variant, reading: variation };
    }
  }
  return null;
}

/** WordNet lists many forms as lemmas with odd senses (colour, eyes), so their bases come before them. */
function dictionaryOrder(readings: Reading[]): Reading[] {
  const isBetterThanOwn = ({ relation, wordClass }: Reading) =>
    relation === 'British spelling' ||
    (wordClass !== null && relation !== 'form' && relation !== '-ing form');
  return [...readings.filter(isBetterThanOwn), ...readings.filter((reading) => !isBetterThanOwn(reading))];
}

function fromDictionary(library: Library, headword: string, readings: Reading[]): Entry | null {
  for (const reading of readings) {
    const base = reading.relation === null ? headword : reading.base;
    const plain = withoutAccents(base);
    const spellings = [
      plain,
      plain.replaceAll('-', ' '),
      plain.replaceAll(' ', '-'),
      plain.replaceAll('-', ''),
    ];
    const lemma = spellings.find((spelling) => wordnetClasses(spelling).size > 0);
    const text = lemma && dictionaryCard(lemma, reading.wordClass, library);
    if (text) {
      return { source: 'dictionary', card: { ...text, headword: base, ipa: null }, reading };
    }
  }
  return null;
}

/** Takes a valid, normalised headword. Null where neither the library nor the dictionary knows it. */
export function findEntry(library: Library, headword: string): Entry | null {
  const key = headwordKey(headword);
  return (
    fromLibrary(library, headword, readingsOf(key)) ??
    fromDictionary(library, headword, dictionaryOrder([...readingsOf(key)])) ??
    fromLibrary(library, headword, prepositionReadings(key)) ??
    fromDictionary(library, headword, [...prepositionReadings(key)])
  );
}

function ipaOf(key: string, { card, reading }: Entry, text: CardText): string | null {
  const shownClass = wordClassOf(partsOfSpeech(text)[0] ?? null);
  const cardClass = wordClassOf(partsOfSpeech(card)[0] ?? null);
  const wordClass = reading.wordClass ?? shownClass;
  // A card's own IPA is for its first sense: the noun record says nothing about "recorded".
  const own = wordClass === cardClass ? card.ipa : null;
  const isSaidAlike =
    reading.soundsLikeBase && ![key, card.headword].some((word) => SAID_DIFFERENTLY.has(word));
  const fromBase = (ipa: string | null) => {
    if (ipa !== null && reading.ending) {
      return withEndingSound(ipa, reading.ending);
    }
    return isSaidAlike || reading.relation === null ? ipa : null;
  };
  // Idioms that start with a verb are labelled "phrase": live and learn.
  const spokenClass = wordClass ?? (key.includes(' ') ? 'verb' : null);
  const listed = pronounce(key, spokenClass);
  // Plurals such as houses and mouths change the base's last sound, which only CMUdict knows.
  const isVoiced =
    reading.relation === 'plural' && listed !== null && /[sθf]$/.test(own ?? '') && /ouse|th/.test(key);
  return (
    (isVoiced ? null : fromBase(own)) ?? listed ?? fromBase(card.ipa ?? pronounce(card.headword, spokenClass))
  );
}

/** The card for what was asked: the entry's text, or the model's in its place, with the form's own sound. */
export function cardFor(headword: string, entry: Entry, text: CardText = entry.card): Card {
  const key = headwordKey(headword);
  const ipa = ipaOf(key, entry, text);
  const { definitions, examples, roots, mnemonic, synonyms, antonyms } = text;
  return {
    phonetic: ipa && `/${ipa}/`,
    definitions,
    examples,
    roots,
    mnemonic,
    synonyms,
    antonyms,
    homophones: homophonesOf(key, ipa),
    form: entry.reading.relation && `${entry.reading.relation} of ${entry.card.headword}`,
  };
}

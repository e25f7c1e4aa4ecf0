import { type Ending, type Inflection, possibleInflections } from '../english/inflections';
import { americanSpelling, britishSpelling, isSpelledRight } from '../english/spelling';
import { taggedCount, wordnetClasses, wordnetSenses } from '../english/wordnet';
import { isPlaceholder, type WordClass } from '../english/words';

/** One way to take what was asked as a form of another headword. */
export interface Reading {
  base: string;
  /** Reads "plural", as in "plural of child". Null where the base is what was asked. */
  relation: string | null;
  /** The class that the base must have. */
  wordClass: WordClass | null;
  /** Set where the form is the base with a regular ending. */
  ending?: Ending;
  /** Whether the form is said just as its base is. */
  soundsLikeBase: boolean;
}

const PREPOSITION_AT_END = / (about|against|as|at|by|for|from|in|into|of|on|to|upon|with)$/;
/** Idiomatic phrasal verbs are built on short verbs: "stand for" is not "stand", but "insist on" is "insist". */
const MIN_PLAIN_VERB_LENGTH = 6;

const ownSenses = (text: string) => wordnetSenses(text).filter(({ synset }) => synset.words.includes(text));

/** Whether WordNet holds the text, with no meaning that the other shares: setup and set up, "to date" and date. */
export function areDifferentWords(text: string, other: string): boolean {
  const senses = ownSenses(text);
  const others = wordnetSenses(other);
  return (
    senses.length > 0 &&
    !senses.some(({ synset }) => others.some((sense) => sense.synset.gloss === synset.gloss))
  );
}

/** Whether a word that looks inflected is mostly a word of its own: species, stranger. */
function standsAlone(word: string, { base, wordClass, ending }: Inflection): boolean {
  const senses = ownSenses(word);
  if (ending === 'er' && senses.length > 0) {
    return senses.every(({ synset }) => synset.wordClass === 'noun');
  }
  return senses.reduce((sum, { count }) => sum + count, 0) > taggedCount(base, wordClass) && ending !== 'ing';
}

function inflectionsOf(word: string): Inflection[] {
  const isSpelled = isSpelledRight(word);
  return (
    possibleInflections(word)
      // "goed" and "occured" follow the rules, and are still misspellings.
      .filter(({ base }) => isSpelled || !isSpelledRight(base))
      .filter((inflection) => !standsAlone(word, inflection))
      // "does" is from do, and "lives" from live or life, long before doe.
      .sort((a, b) => Math.sign(taggedCount(b.base)) - Math.sign(taggedCount(a.base)))
  );
}

/** A phrase inflects at its start (gave up, passers-by) or, if it is a noun, at its end (polar bears). */
function* inflectedReadings(text: string): Generator<Reading> {
  const [, first = '', afterFirst = ''] = /^([^ -]*)(.*)$/.exec(text) ?? [];
  for (const { base, name, wordClass, ending } of inflectionsOf(first)) {
    const reading = { base: base + afterFirst, relation: name, wordClass, soundsLikeBase: false };
    yield afterFirst === '' ? { ...reading, ending } : reading;
  }
  const [, beforeLast, last = ''] = /^(.*[ -])(.*)$/.exec(text) ?? [];
  for (const { base, name, wordClass, ending } of beforeLast ? inflectionsOf(last) : []) {
    if (name === 'plural' || !text.includes(' ')) {
      yield { base: beforeLast + base, relation: name, wordClass, ending, soundsLikeBase: false };
    }
  }
}

function* wordReadings(text: string): Generator<Reading> {
  const asItIs = { wordClass: null, soundsLikeBase: true };
  const american = americanSpelling(text);
  yield { ...asItIs, base: text, relation: null };
  if (american !== text) {
    yield { ...asItIs, base: american, relation: 'British spelling' };
  }
  const british = britishSpelling(text);
  if (british !== text) {
    yield { ...asItIs, base: british, relation: 'American spelling' };
  }
  for (const spelling of new Set([text, american, british])) {
    for (const reading of inflectedReadings(spelling)) {
      yield reading;
      const respelled = americanSpelling(reading.base);
      if (respelled !== reading.base) {
        yield { ...reading, base: respelled };
      }
    }
  }
}

/** The headword inside a word list's pattern: "to run", "an apple", "be fond of sb", "avoid doing sth". */
function patternCores(text: string): [core: string, wordClass: WordClass | null][] {
  const bare = text
    .replace(/ doing (sth|something)$/, '')
    .replace(/ do (sth|something)$/, '')
    .split(' ')
    .filter((word) => !isPlaceholder(word))
    .join(' ');
  return [
    [bare, null],
    [bare.replace(/^to /, ''), 'verb'],
    [bare.replace(/^(an?|the) /, ''), 'noun'],
    [bare.replace(/^(to )?be /, ''), null],
    [`be ${bare}`, null],
    [`the ${bare}`, null],
  ];
}

/** Every reading of a lower-case headword, the closest first. */
export function* readingsOf(key: string): Generator<Reading> {
  yield* wordReadings(key);
  if (!key.includes(' ')) {
    return;
  }
  const seen = new Set([key, '']);
  for (const [core, wordClass] of patternCores(key)) {
    if (seen.has(core) || areDifferentWords(key, core)) {
      continue;
    }
    seen.add(core);
    for (const reading of wordReadings(core)) {
      yield {
        base: reading.base,
        relation: 'form',
        wordClass: reading.wordClass ?? wordClass,
        soundsLikeBase: false,
      };
    }
  }
}

/** The last resort for a phrase that nothing lists: a word with the preposition that it takes, as in "aware of". */
export function* prepositionReadings(key: string): Generator<Reading> {
  for (const [core] of patternCores(key)) {
    const word = core.replace(PREPOSITION_AT_END, '');
    const isPlain = word.length >= MIN_PLAIN_VERB_LENGTH || !wordnetClasses(word).has('verb');
    if (word !== core && !word.includes(' ') && isPlain) {
      yield { base: americanSpelling(word), relation: 'use', wordClass: null, soundsLikeBase: false };
    }
  }
}

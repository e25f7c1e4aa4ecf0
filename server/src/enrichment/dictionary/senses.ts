import { isSpelledRight } from '../../english/spelling';
import { type Synset, synsetAt, type WordnetSense, wordnetSenses } from '../../english/wordnet';
import { type WordClass, wordSet } from '../../english/words';

const EVERYDAY_COUNT = 20;
const MAX_ABBREVIATION_LENGTH = 5;

/** WordNet's lexicographer files. */
const TOPIC = { animal: 5, food: 13, person: 18, plant: 20 };

/** WordNet has no grammar words, only their namesakes: "can" is a tin, and "may" a hawthorn. */
const GRAMMAR_WORDS = wordSet(
  'a am an are as at be but by can he i in is it may me might must no or shall so us who will',
);

type Register = 'offensive' | 'informal' | 'old-fashioned' | 'British';

const REGISTERS: [Register, RegExp][] = [
  ['offensive', /^(ethnic slur|obscenity|disparagement|derogation)$/],
  ['informal', /^(slang|colloquialism)$/],
  ['old-fashioned', /^archaism$/],
  ['British', /^(United Kingdom|Britain)$/],
];

export function registerOf({ synset, position, count }: WordnetSense): Register | null {
  if (
    /\b(offensive|derogatory|disparaging|obscene|vulgar) (terms?|names?|slang|words?)\b/.test(synset.gloss)
  ) {
    return 'offensive';
  }
  // A synset's mark is often meant for its rare words alone: peeper is slang, but eye is not.
  if (count >= EVERYDAY_COUNT) {
    return null;
  }
  const marks = synset.pointers
    .filter(({ symbol, from }) => [';u', ';r'].includes(symbol) && [0, position].includes(from))
    .flatMap((pointer) => synsetAt(pointer).words);
  return REGISTERS.find(([, mark]) => marks.some((word) => mark.test(word)))?.[0] ?? null;
}

const hasPointer = (synset: Synset, symbol: string) =>
  synset.pointers.some((pointer) => pointer.symbol === symbol);
const isSpecies = (synset: Synset) =>
  synset.topic === TOPIC.animal && (hasPointer(synset, '#m') || /\bmammals?\b/.test(synset.gloss));

/** WordNet's corpus is small and old, so its order is corrected for the ways in which it misleads a learner. */
function penalty(sense: WordnetSense, all: WordnetSense[]): number {
  const { synset, rank } = sense;
  const rivals = all
    .filter((other) => other.synset !== synset && other.rank <= rank + 2)
    .map((other) => other.synset);
  const hasRival = (topic: number) => rivals.some((rival) => rival.topic === topic);
  const register = registerOf(sense);
  const misleads = [
    // mansion, as a sign of the zodiac
    hasPointer(synset, ';c') || /^\(\w+\)/.test(synset.gloss),
    register !== null && register !== 'British',
    // banana, as a plant
    synset.topic === TOPIC.plant && hasRival(TOPIC.food),
    // tiger, as a fierce person
    synset.topic === TOPIC.person && !hasPointer(synset, '~') && rivals.some(isSpecies),
    // queen, as an insect
    synset.topic === TOPIC.animal &&
      !isSpecies(synset) &&
      hasRival(TOPIC.person) &&
      /\b(fe)?male\b/.test(synset.gloss),
  ];
  return 2.5 * misleads.filter(Boolean).length;
}

/** Names and acronyms count only for what is written as one, or is no ordinary word: "paris", but not "who". */
function fittingCase(lemma: string, senses: WordnetSense[]): WordnetSense[] {
  const lower = lemma.toLowerCase();
  const spelled = (text: string) => senses.filter(({ synset }) => synset.words.includes(text));
  const ordinary = spelled(lower);
  if (ordinary.length > 0) {
    return ordinary;
  }
  // WordNet also capitalises a few common nouns, such as Zeitgeist.
  const capitalised = spelled(lower.charAt(0).toUpperCase() + lower.slice(1)).filter(
    ({ synset }) => lower.length > MAX_ABBREVIATION_LENGTH && !hasPointer(synset, '@i'),
  );
  return isSpelledRight(lower) ? [...new Set([...spelled(lemma), ...capitalised])] : senses;
}

/** A word's senses, the one that a learner most likely wants coming first. */
export function rankedSenses(lemma: string, wordClass: WordClass | null): WordnetSense[] {
  if (GRAMMAR_WORDS.has(lemma.toLowerCase())) {
    return [];
  }
  const found = fittingCase(lemma, wordnetSenses(lemma)).filter(
    ({ synset }) => wordClass === null || synset.wordClass === wordClass,
  );
  const polite = found.filter((sense) => registerOf(sense) !== 'offensive');
  const senses = polite.length > 0 ? polite : found;
  const score = (sense: WordnetSense) => {
    const sameClass = senses.filter(({ synset }) => synset.wordClass === sense.synset.wordClass);
    const classWeight = sameClass.reduce((sum, { count }) => sum + count + 0.5, 0);
    return (
      Math.log2(1 + sense.count) / 2 + Math.log2(classWeight) - sense.rank / 2 - penalty(sense, sameClass)
    );
  };
  return senses
    .map((sense) => ({ sense, score: score(sense) }))
    .sort((a, b) => b.score - a.score)
    .map(({ sense }) => sense);
}

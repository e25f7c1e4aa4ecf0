import lemmatizer from 'wink-lemmatizer';

import { type WordClass, wordSet } from './words';

type InflectionName =
  'plural' | 'present tense' | 'past tense' | 'past participle' | '-ing form' | 'comparative' | 'superlative';

export interface Inflection {
  base: string;
  wordClass: WordClass;
  name: InflectionName;
  /** Set for a regular form, whose sound follows from the base's. */
  ending?: Ending;
}

export type Ending = 's' | 'ed' | 'ing' | 'er' | 'est';

const ENDINGS: [Ending, WordClass, InflectionName][] = [
  ['s', 'noun', 'plural'],
  ['s', 'verb', 'present tense'],
  ['ed', 'verb', 'past tense'],
  ['ing', 'verb', '-ing form'],
  ['er', 'adjective', 'comparative'],
  ['est', 'adjective', 'superlative'],
];

const MISSING_FROM_LEMMATIZER = new Map<string, Inflection>([
  ['people', { base: 'person', wordClass: 'noun', name: 'plural' }],
  ['farther', { base: 'far', wordClass: 'adjective', name: 'comparative' }],
  ['farthest', { base: 'far', wordClass: 'adjective', name: 'superlative' }],
  ['furthest', { base: 'far', wordClass: 'adjective', name: 'superlative' }],
]);
const PLAIN_ENDINGS = wordSet('s es ed ing er est');
const PARTICIPLES = wordSet('begun drunk rung shrunk sprung stunk sung sunk swum');

/** Every way to add an ending to a stem, as English spells it: hoping and hopping, but both traveled and travelled. */
function withEnding(base: string, ending: string): string[] {
  if (/[^aeiou]y$/.test(base) && !ending.startsWith('i')) {
    const changed = `${base.slice(0, -1)}${ending === 's' ? 'ies' : `i${ending}`}`;
    return base.length <= 3 && !/^(s|ed)$/.test(ending) ? [changed, base + ending] : [changed];
  }
  if (ending === 's') {
    if (/(o|ch)$/.test(base)) {
      return [`${base}es`, `${base}s`];
    }
    return /(s|x|z|sh)$/.test(base) ? [`${base}es`, `${base}${base.at(-1)}es`] : [`${base}s`];
  }
  if (!/^[aeiouy]/.test(ending)) {
    return [base + ending];
  }
  if (base.endsWith('e')) {
    const dropped = base.slice(0, -1) + ending;
    if (ending === 'ing' && base.endsWith('ie')) {
      return [`${base.slice(0, -2)}ying`];
    }
    return /[eoyug]e$|^be$/.test(base) && !ending.startsWith('e') ? [dropped, base + ending] : [dropped];
  }
  if (!/([^aeiou]|qu|^)[aeiou][^aeiouwxy]$/.test(base)) {
    return [base + ending];
  }
  const doubled = `${base}${base.endsWith('c') ? 'k' : base.at(-1)}${ending}`;
  return /^[^aeiouy]*[aeiou].$/.test(base) && !base.endsWith('s') ? [doubled] : [base + ending, doubled];
}

/** The stems, real or not, that give this word when the ending is added. */
export function withoutEnding(word: string, ending: string): string[] {
  if (!word.endsWith(ending)) {
    return [];
  }
  const stem = word.slice(0, -ending.length);
  const short = stem.slice(0, -1);
  const stems = [
    stem,
    `${stem}e`,
    short,
    `${short}y`,
    `${short}ie`,
    stem.slice(0, -2),
    `${stem.slice(0, -2)}y`,
  ];
  // A silent e is the likelier reading: bathing is from bathe, not bath. But singing is from sing.
  if (ending !== 's' && !/(ng|ll|st)$/.test(stem)) {
    stems.unshift(`${stem}e`);
  }
  return [...new Set(stems)].filter((base) => base.length > 1 && withEnding(base, ending).includes(word));
}

function irregularVerbName(word: string): InflectionName {
  if (/^(am|is|are|has)$/.test(word)) {
    return 'present tense';
  }
  if (word.endsWith('ing')) {
    return '-ing form';
  }
  const isParticiple = PARTICIPLES.has(word) || /(en|wn|rne?|ain|[dg]one)$/.test(word);
  return isParticiple ? 'past participle' : 'past tense';
}

function irregularInflections(word: string): Inflection[] {
  const found: Inflection[] = [
    { base: lemmatizer.verb(word), wordClass: 'verb', name: irregularVerbName(word) },
    // The lemmatizer knows men, but not women or policemen.
    {
      base: word.endsWith('men') ? word.replace(/en$/, 'an') : lemmatizer.noun(word),
      wordClass: 'noun',
      name: 'plural',
    },
    {
      base: lemmatizer.adjective(word),
      wordClass: 'adjective',
      name: word.endsWith('st') ? 'superlative' : 'comparative',
    },
  ];
  // The lemmatizer also strips endings blindly (hoping gives hop), so only its irregular answers count.
  const isPlainEnding = (base: string) =>
    [base, base.slice(0, -1)].some(
      (stem) => word.startsWith(stem) && PLAIN_ENDINGS.has(word.slice(stem.length)),
    );
  const extra = MISSING_FROM_LEMMATIZER.get(word);
  return [...found.filter(({ base }) => base !== word && !isPlainEnding(base)), ...(extra ? [extra] : [])];
}

/** What a lower-case word could be a form of, likeliest first. The caller checks that the base exists in that class. */
export function possibleInflections(word: string): Inflection[] {
  if (!/^[a-z]+$/.test(word)) {
    return [];
  }
  const regular = ENDINGS.flatMap(([ending, wordClass, name]) =>
    withoutEnding(word, ending).map((base): Inflection => ({ base, wordClass, name, ending })),
  );
  const irregular = irregularInflections(word);
  const isRegular = ({ base }: Inflection) => regular.some((other) => other.base === base);
  return [...irregular.filter((inflection) => !isRegular(inflection)), ...regular];
}

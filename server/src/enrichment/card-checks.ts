import { type Card, PARTS_OF_SPEECH, splitDefinition } from '@vocab/core/card';
import { MAX_CARD_TEXT_LENGTH } from '@vocab/core/limits';

import { withoutEnding } from '../english/inflections';
import { isOffensive } from '../english/offensive';
import { wordClassOf } from '../english/pronounce';
import { isRealWord } from '../english/spelling';
import { isFormOf, usesHeadword } from '../english/usage';
import { wordFamily } from '../english/wordnet';
import { type WordClass, wordSet, wordsOf } from '../english/words';

/** The part of a card that a writer supplies; the rest is derived. */
export type CardText = Omit<Card, 'phonetic' | 'homophones' | 'form'>;

export interface CardFault {
  field: keyof CardText;
  message: string;
}

export const MAX_SENSES = 3;
export const MAX_RELATED_WORDS = 4;
const MIN_EXAMPLE_WORDS = 3;
const MIN_MNEMONIC_WORDS = 4;
/** No definition can do without these, even their own. */
const DEFINING_WORDS = wordSet('be do have not something someone thing one use used way');

function textFault(text: string): string | null {
  if (text.trim() === '' || text !== text.trim()) {
    return 'is empty or has stray spaces';
  }
  return text.length > MAX_CARD_TEXT_LENGTH ? `is longer than ${MAX_CARD_TEXT_LENGTH} characters` : null;
}

/** The word of a definition that gives the headword away: itself, or one on its stem. A compound's parts are fair. */
export function circularWord(headword: string, definition: string): string | null {
  const { partOfSpeech, meaning } = splitDefinition(definition);
  const words = wordsOf(meaning.replace(/^([\w -]{2,20}: )?(to )?/, ''));
  const parts = wordsOf(headword);
  const base = parts.join(' ');
  if (parts.length > 1) {
    return ` ${words.join(' ')} `.includes(` ${base} `) ? headword : null;
  }
  const wordClass = wordClassOf(partOfSpeech);
  if (wordClass === null || DEFINING_WORDS.has(base)) {
    return null;
  }
  const plainStems = ['ly', 'ness'].flatMap((ending) => withoutEnding(base, ending));
  const family = [...wordFamily(base), ...(base.length > 6 ? plainStems : [])];
  const isOnStem = (word: string) =>
    isFormOf(word, base, [wordClass]) ||
    family.some((relative) => isFormOf(word, relative, ['noun', 'verb']));
  return words.find((word) => word[0] === base[0] && !DEFINING_WORDS.has(word) && isOnStem(word)) ?? null;
}

function definitionFaults(headword: string, definitions: string[]): (string | null)[] {
  const [first] = definitions;
  if (first === undefined || definitions.length > MAX_SENSES) {
    return [`there must be 1 to ${MAX_SENSES} senses`];
  }
  const circular = circularWord(headword, first);
  return [
    circular && `the first definition is circular: it uses "${circular}"`,
    ...definitions.map((definition, index) => {
      const { partOfSpeech, meaning } = splitDefinition(definition);
      const fault = partOfSpeech
        ? (textFault(meaning) ?? textFault(definition))
        : `must start with one of (${PARTS_OF_SPEECH.join('), (')})`;
      return fault && `definition ${index + 1} ${fault}`;
    }),
  ];
}

export function exampleFault(headword: string, definition: string, example: string): string | null {
  if (wordsOf(example).length < MIN_EXAMPLE_WORDS || !/^["']?[\p{Lu}\d].*[.!?]["']?$/u.test(example)) {
    return 'is not a whole sentence';
  }
  // Only what can be compared may take -er: "teacher" is no example of "teach".
  const wordClass = wordClassOf(splitDefinition(definition).partOfSpeech);
  const classes: WordClass[] = ['noun', 'verb'];
  if (wordClass !== 'noun' && wordClass !== 'verb') {
    classes.push('adjective');
  }
  return usesHeadword(example, headword, classes)
    ? textFault(example)
    : `does not use "${headword}" or an inflection`;
}

function exampleFaults(headword: string, { definitions, examples }: CardText): (string | null)[] {
  if (examples.length !== definitions.length) {
    return [`${definitions.length} senses need as many examples, not ${examples.length}`];
  }
  return examples.map((example, index) => {
    const fault = exampleFault(headword, definitions[index] ?? '', example);
    return fault && `example ${index + 1} ${fault}`;
  });
}

export function relatedWordFault(headword: string, word: string): string | null {
  if (wordsOf(word).join(' ') === wordsOf(headword).join(' ')) {
    return 'is the headword';
  }
  if (isOffensive(word)) {
    return 'is a slur or a crude word';
  }
  return isRealWord(word) ? textFault(word) : 'is not in the dictionaries';
}

function relatedWordFaults(headword: string, words: string[], earlier: string[]): (string | null)[] {
  return [
    words.length > MAX_RELATED_WORDS ? `there may be at most ${MAX_RELATED_WORDS}` : null,
    ...words.map((word, index) => {
      const isRepeat = words.indexOf(word) < index || earlier.includes(word);
      const fault = isRepeat ? 'is given twice' : relatedWordFault(headword, word);
      return fault && `"${word}" ${fault}`;
    }),
  ];
}

function mnemonicFault({ mnemonic, definitions, examples, roots }: CardText): string | null {
  if (mnemonic === null || wordsOf(mnemonic).length < MIN_MNEMONIC_WORDS) {
    return 'is missing or too short';
  }
  const others = [
    ...definitions.map((definition) => splitDefinition(definition).meaning),
    ...examples,
    roots ?? '',
  ];
  const repeats = others.some((other) => wordsOf(other).join(' ') === wordsOf(mnemonic).join(' '));
  return repeats ? 'repeats another field' : textFault(mnemonic);
}

/** The checks that every written card passes, whether it is in the library or fresh from the live model. */
export function cardFaults(headword: string, card: CardText): CardFault[] {
  const messages: [keyof CardText, (string | null)[]][] = [
    ['definitions', definitionFaults(headword, card.definitions)],
    ['examples', exampleFaults(headword, card)],
    ['roots', [card.roots === null ? 'is missing' : textFault(card.roots)]],
    ['mnemonic', [mnemonicFault(card)]],
    ['synonyms', relatedWordFaults(headword, card.synonyms, [])],
    ['antonyms', relatedWordFaults(headword, card.antonyms, card.synonyms)],
  ];
  return messages.flatMap(([field, found]) =>
    found.flatMap((message) => (message ? [{ field, message }] : [])),
  );
}

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'preposition',
  'conjunction',
  'pronoun',
  'determiner',
  'number',
  'interjection',
  'modal verb',
  'phrasal verb',
  'phrase',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const CARD_SOURCES = ['library', 'model', 'dictionary', 'stand-in'] as const;
export type CardSource = (typeof CARD_SOURCES)[number];

export interface Card {
  /** US IPA between slashes. */
  phonetic: string | null;
  /** Each reads "(verb) to ...". */
  definitions: string[];
  examples: string[];
  roots: string | null;
  mnemonic: string | null;
  synonyms: string[];
  antonyms: string[];
  /** Spellings that sound the same, which the speech score accepts. */
  homophones: string[];
  /** Set where the card is another headword's, such as "past tense of go". */
  form: string | null;
}

export const EMPTY_CARD: Card = {
  phonetic: null,
  definitions: [],
  examples: [],
  roots: null,
  mnemonic: null,
  synonyms: [],
  antonyms: [],
  homophones: [],
  form: null,
};

export const EDITABLE_FIELDS = [
  'phonetic',
  'definitions',
  'examples',
  'roots',
  'mnemonic',
  'synonyms',
  'antonyms',
] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

/** A definition that the learner typed may have no part of speech. */
export function splitDefinition(definition: string): { partOfSpeech: PartOfSpeech | null; meaning: string } {
  const partOfSpeech = PARTS_OF_SPEECH.find((part) => definition.startsWith(`(${part}) `));
  if (!partOfSpeech) {
    return { partOfSpeech: null, meaning: definition };
  }
  return { partOfSpeech, meaning: definition.slice(partOfSpeech.length + '() '.length) };
}

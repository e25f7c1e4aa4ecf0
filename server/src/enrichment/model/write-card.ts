import * as z from 'zod';

import { isOffensive } from '../../english/offensive';
import { lettersOf, wordsOf } from '../../english/words';
import { type CardFault, cardFaults, type CardText, relatedWordFault } from '../card-checks';
import { dictionaryRoots } from '../dictionary/roots';
import { checkedRoots } from './checked-roots';
import type { Chat } from './client';
import { type Answer, answerSchema, cardPrompt, correctionPrompt, SAMPLE_ANSWER } from './prompt';

export interface CardOrder {
  headword: string;
  /** The definitions that the library or the dictionary has, if any. */
  senses: string[];
  /** A learner asked for a different card. */
  fresh: boolean;
}

interface Attempt {
  card: CardText;
  faults: CardFault[];
}

const ANSWER_JSON_SCHEMA = z.toJSONSchema(answerSchema);
const UNREADABLE: CardFault[] = [
  { field: 'definitions', message: 'the answer was not the JSON object described' },
];

const tidy = (text: string) =>
  text
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .trim();

function parseAnswer(text: string): Answer | null {
  try {
    return answerSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Faults that a library card can't have: a small model copies its prompt, and nobody reads its cards first. */
function liveFaults(headword: string, card: CardText): CardFault[] {
  const sample = [SAMPLE_ANSWER.mnemonic, ...SAMPLE_ANSWER.senses.map(({ definition }) => definition)].map(
    lettersOf,
  );
  const own = wordsOf(headword);
  return (['definitions', 'examples', 'mnemonic'] as const).flatMap((field) => {
    const text = [card[field] ?? ''].flat().join(' ');
    if (sample.some((copied) => lettersOf(text).includes(copied))) {
      return [{ field, message: "is copied from another word's card" }];
    }
    const isCrude = wordsOf(text).some((word) => !own.includes(word) && isOffensive(word));
    return isCrude ? [{ field, message: 'has a slur or a crude word' }] : [];
  });
}

function judge(headword: string, answer: Answer): Attempt {
  const card: CardText = {
    definitions: answer.senses.map(
      ({ partOfSpeech, definition }) => `(${partOfSpeech}) ${tidy(definition).replace(/\.$/, '')}`,
    ),
    examples: answer.senses.map(({ example }) => tidy(example)),
    roots: checkedRoots(headword, answer.parts),
    mnemonic: tidy(answer.mnemonic),
    synonyms: answer.synonyms.map(tidy),
    antonyms: answer.antonyms.map(tidy),
  };
  // A model may give no parts, but not false ones.
  const faults = [
    ...cardFaults(headword, card).filter(({ field }) => field !== 'roots'),
    ...liveFaults(headword, card),
  ];
  if (card.roots === null && answer.parts.length > 1) {
    faults.push({
      field: 'roots',
      message: 'the parts must be true, and spell the headword; or else give none',
    });
  }
  return { card, faults };
}

/** Each field from the first attempt in which it passed. Null without sound definitions and something to add to them. */
function bestOf(headword: string, attempts: Attempt[]): CardText | null {
  const passing = (...fields: (keyof CardText)[]) =>
    attempts.find(({ faults }) => !faults.some(({ field }) => fields.includes(field)))?.card;
  const withExamples = passing('definitions', 'examples');
  const defining = withExamples ?? passing('definitions');
  const mnemonic = passing('mnemonic')?.mnemonic ?? null;
  if (!defining || (!withExamples && mnemonic === null)) {
    return null;
  }
  const related = (field: 'synonyms' | 'antonyms') =>
    [...new Set((passing(field) ?? defining)[field])].filter(
      (word) => relatedWordFault(headword, word) === null,
    );
  const [synonyms, antonyms] = [related('synonyms'), related('antonyms')];
  return {
    definitions: defining.definitions,
    examples: withExamples?.examples ?? [],
    roots: attempts.find(({ card }) => card.roots !== null)?.card.roots ?? dictionaryRoots(headword),
    mnemonic,
    synonyms: synonyms.filter((word) => !antonyms.includes(word)),
    antonyms: antonyms.filter((word) => !synonyms.includes(word)),
  };
}

/** Asks for a card, asks once more if any field fails its checks, and drops what still fails. */
export async function writeCard(
  chat: Chat,
  { headword, senses, fresh }: CardOrder,
): Promise<CardText | null> {
  const messages = cardPrompt(headword, senses);
  const attempts: Attempt[] = [];
  for (const temperature of [fresh ? 0.8 : 0.3, 0.7]) {
    const text = await chat({ messages: [...messages], schema: ANSWER_JSON_SCHEMA, temperature });
    const answer = parseAnswer(text);
    // Pressing a model that doesn't know the word would only make it invent a meaning.
    if (answer?.senses.length === 0 && senses.length === 0) {
      return null;
    }
    const attempt = answer && judge(headword, answer);
    if (attempt) {
      attempts.push(attempt);
    }
    if (attempt?.faults.length === 0) {
      break;
    }
    messages.push(...correctionPrompt(text, attempt?.faults ?? UNREADABLE));
  }
  return bestOf(headword, attempts);
}

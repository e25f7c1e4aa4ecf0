import type { EnrichedWord } from '@vocab/core/api/ai';
import { changedFields, keepingEdits } from '@vocab/core/card-merge';
import { LearnerError } from '@vocab/core/learner-error';
import type { Word } from '@vocab/core/records';

import { askForCards } from '@/api/ai';
import { now } from '@/device/clock';
import { write } from '@/storage/database';
import { updateWord, wordById } from '@/storage/words';

import { cardOf } from './outcome';

const POLL_MS = 2000;
const POLLS = 90;

async function freshCard(headword: string): Promise<EnrichedWord> {
  for (let poll = 0; poll < POLLS; poll++) {
    const answer = (await askForCards([headword], true)).get(headword);
    if (answer?.status === 'ready') {
      return answer;
    }
    if (answer?.status !== 'working') {
      throw new LearnerError('No new card could be written for this word. Your card is unchanged.');
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  throw new LearnerError('The model is busy. Your card is unchanged; try again later.');
}

/** Replaces the card and the edits made so far, but not edits made while waiting. Says whether anything changed. */
export async function regenerateCard(asked: Word): Promise<boolean> {
  const answer = await freshCard(asked.headword);
  return write(async ({ db, stamp }) => {
    const word = await wordById(db, asked.id);
    if (word?.headword !== asked.headword) {
      return false;
    }
    const edited = changedFields(asked.card, word.card).filter((field) => word.edited.includes(field));
    const card = keepingEdits(cardOf(answer), word.card, edited);
    await updateWord(db, word.id, {
      card,
      edited,
      source: answer.source,
      enrichStatus: 'done',
      failure: null,
      contentAt: stamp(now().at),
    });
    return changedFields(word.card, card).length > 0;
  });
}

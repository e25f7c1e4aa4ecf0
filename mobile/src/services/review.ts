import { LearnerError } from '@vocab/core/learner-error';
import type { Word } from '@vocab/core/records';
import { ROUND_SIZE, type RoundAnswer } from '@vocab/core/round';
import { afterAnswer, progressOf, sameProgress } from '@vocab/core/schedule';

import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { read, write, type Tx } from '@/storage/database';
import { insertReview, removeReview } from '@/storage/history';
import { dueWords, newWords } from '@/storage/study-queue';
import { updateProgress, wordById } from '@/storage/words';

import { activityOn } from './today';

export type RoundSource =
  { kind: 'due' } | { kind: 'new'; listId?: string } | { kind: 'practice'; wordId: string };

export interface StoredAnswer extends RoundAnswer<Word> {
  reviewId: string;
}

export function loadRound(source: RoundSource): Promise<Word[]> {
  return read(async (db) => {
    const { day } = now();
    if (source.kind === 'due') {
      return dueWords(db, day, ROUND_SIZE);
    }
    if (source.kind === 'new') {
      return newWords(db, Math.min(ROUND_SIZE, (await activityOn(db, day)).allowance), source.listId);
    }
    const word = await wordById(db, source.wordId);
    return word && word.stage !== 'new' ? [word] : [];
  });
}

// Extra practice moves nothing and keeps its stamp, so that it can't undo a real review made on another device.
async function moveWord({ db }: Tx, from: Word, to: Word, progressAt: number): Promise<void> {
  if (!sameProgress(from, to)) {
    await updateProgress(db, from.id, progressOf(to), progressAt);
  }
}

/** Stores the word and its log together. Null where the card has moved on since it was shown, or is past the goal. */
export function answerWord(shown: Word, correct: boolean): Promise<StoredAnswer | null> {
  return write(async (tx) => {
    const moment = now();
    const before = await wordById(tx.db, shown.id);
    if (!before || !sameProgress(before, shown)) {
      return null;
    }
    const introduced = before.stage === 'new';
    if (introduced && (await activityOn(tx.db, moment.day)).allowance === 0) {
      return null;
    }
    const after = { ...before, ...afterAnswer(before, correct, moment) };
    const [reviewId, updatedAt] = [newId(), tx.stamp(moment.at)];
    await moveWord(tx, before, after, updatedAt);
    await insertReview(tx.db, {
      id: reviewId,
      wordId: before.id,
      ...moment,
      correct,
      stepBefore: before.step,
      introduced,
      updatedAt,
    });
    return { before, after, correct, reviewId };
  });
}

/** Takes the answer back, and returns the word with any edits made since. */
export function undoAnswer({ before, after, reviewId }: StoredAnswer): Promise<Word> {
  return write(async (tx) => {
    const word = await wordById(tx.db, before.id);
    if (!word || !sameProgress(word, after)) {
      throw new LearnerError('This word has been deleted or reviewed since, so the answer stays.');
    }
    await moveWord(tx, word, before, tx.stamp(now().at));
    await removeReview(tx.db, reviewId);
    return { ...word, ...progressOf(before) };
  });
}

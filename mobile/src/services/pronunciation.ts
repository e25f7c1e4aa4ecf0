import { LearnerError } from '@vocab/core/learner-error';
import { isPro } from '@vocab/core/plan';
import { attemptSchema, type Attempt, type Word } from '@vocab/core/records';
import { fitTranscript, scoreSpeech, spokenWords } from '@vocab/core/speech-score';

import { askForPhonemes } from '@/api/ai';
import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { useSettings } from '@/state/settings';
import { read, write } from '@/storage/database';
import { insertAttempt, latestAttempts } from '@/storage/history';
import { wordById } from '@/storage/words';

const RECENT_ATTEMPTS = 5;

export type ScoredSpeech = Pick<Attempt, 'transcript' | 'score'>;

/** Null where the recogniser's text holds no word. */
export function scoreHeard({ headword, card }: Word, heard: string): ScoredSpeech | null {
  const transcript = fitTranscript(heard);
  return spokenWords(transcript) === ''
    ? null
    : { transcript, score: scoreSpeech(transcript, headword, card.homophones) };
}

async function phonemesFor({ card }: Word, transcript: string): Promise<Attempt['phonemes']> {
  if (!card.phonetic || !isPro(useSettings.getState(), now().at)) {
    return null;
  }
  // Whatever goes wrong here costs the learner only the flags.
  const flags = await askForPhonemes(fitTranscript(spokenWords(transcript)), card.phonetic).catch(() => null);
  return attemptSchema.shape.phonemes.safeParse(flags).success ? flags : null;
}

/** The flags are fetched first, because sync relies on an attempt never changing once it is stored. */
export async function saveAttempt(word: Word, speech: ScoredSpeech): Promise<Attempt> {
  const moment = now();
  const phonemes = await phonemesFor(word, speech.transcript);
  return write(async (tx) => {
    if (!(await wordById(tx.db, word.id))) {
      throw new LearnerError('This word has been deleted, so the attempt was not saved.');
    }
    const attempt = {
      id: newId(),
      wordId: word.id,
      ...moment,
      ...speech,
      phonemes,
      updatedAt: tx.stamp(now().at),
    };
    await insertAttempt(tx.db, attempt);
    return attempt;
  });
}

export const loadRecentAttempts = (wordId: string) =>
  read((db) => latestAttempts(db, wordId, RECENT_ATTEMPTS));

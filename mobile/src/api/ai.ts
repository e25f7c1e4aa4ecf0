// This client is anonymous: it never carries the token.
import {
  enrichedWordSchema,
  extractReplySchema,
  healthSchema,
  pronunciationReplySchema,
  type EnrichedWord,
  type ExtractReply,
  type Health,
} from '@vocab/core/api/ai';
import type { Phoneme } from '@vocab/core/api/fields';

import { createClient } from './http';

const PHOTO_TIMEOUT_MS = 90_000;
// The learner's attempt waits for this answer before it is saved.
const PHONEMES_TIMEOUT_MS = 4000;

const client = createClient();

export async function askHealth(): Promise<Health> {
  return healthSchema.parse((await client.get('/health')).data);
}

/** The usable answers, by headword. A malformed or empty one is left out and costs only its own word. */
export async function askForCards(headwords: string[], fresh?: true): Promise<Map<string, EnrichedWord>> {
  const { data } = await client.post<{ words?: unknown } | null>('/ai/enrich', { headwords, fresh });
  const answers = new Map<string, EnrichedWord>();
  for (const item of Array.isArray(data?.words) ? data.words : []) {
    const { data: word } = enrichedWordSchema.safeParse(item);
    if (word && (word.status !== 'ready' || word.definitions.length > 0)) {
      answers.set(word.headword, word);
    }
  }
  return answers;
}

export async function askToReadPhoto(image: string): Promise<ExtractReply> {
  return extractReplySchema.parse(
    (await client.post('/ai/extract', { image }, { timeout: PHOTO_TIMEOUT_MS })).data,
  );
}

export async function askForPhonemes(transcript: string, phonetic: string): Promise<Phoneme[]> {
  const { data } = await client.post(
    '/ai/pronunciation',
    { transcript, phonetic },
    { timeout: PHONEMES_TIMEOUT_MS },
  );
  return pronunciationReplySchema.parse(data).phonemes;
}

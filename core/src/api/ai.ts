import * as z from 'zod';

import { CARD_SOURCES } from '../card';
import { ENRICH_BATCH_SIZE, MAX_CARD_TEXT_LENGTH, MAX_TRANSCRIPT_LENGTH } from '../limits';
import { cardSchema, phonemeSchema } from './fields';

export const healthSchema = z.object({
  /** Whether the operator has set a live model. */
  model: z.boolean(),
  /** Changes whenever the card library does. */
  library: z.string(),
});
export type Health = z.infer<typeof healthSchema>;

// An entry that breaks the headword rule is answered as unknown, so that it can't fail its whole batch.
export const enrichRequestSchema = z.object({
  headwords: z.array(z.string().max(200)).min(1).max(ENRICH_BATCH_SIZE),
  fresh: z.boolean().optional(),
});

export const enrichedWordSchema = cardSchema.extend({
  /** Exactly as it was asked. */
  headword: z.string(),
  status: z.enum(['ready', 'working', 'unknown']),
  source: z.enum(CARD_SOURCES),
  suggestions: z.array(z.string().max(200)).max(10),
});
export type EnrichedWord = z.infer<typeof enrichedWordSchema>;

export const extractRequestSchema = z.object({ image: z.string().min(1) });
export const extractReplySchema = z.object({ words: z.array(z.string()), lines: z.array(z.string()) });
export type ExtractReply = z.infer<typeof extractReplySchema>;

export const pronunciationRequestSchema = z.object({
  transcript: z.string().max(MAX_TRANSCRIPT_LENGTH),
  phonetic: z.string().min(1).max(MAX_CARD_TEXT_LENGTH),
});
export const pronunciationReplySchema = z.object({ phonemes: z.array(phonemeSchema) });

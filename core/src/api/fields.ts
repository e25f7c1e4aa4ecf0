import * as z from 'zod';

import type { Card } from '../card';
import { headwordFault } from '../headword';
import { MAX_CARD_ITEMS, MAX_CARD_TEXT_LENGTH } from '../limits';

export const headwordSchema = z
  .string()
  .refine((text) => headwordFault(text) === null, 'Not a valid headword');

const cardText = z.string().min(1).max(MAX_CARD_TEXT_LENGTH);
const cardItems = z.array(cardText).max(MAX_CARD_ITEMS);

export const cardSchema = z.object({
  phonetic: cardText.nullable(),
  definitions: cardItems,
  examples: cardItems,
  roots: cardText.nullable(),
  mnemonic: cardText.nullable(),
  synonyms: cardItems,
  antonyms: cardItems,
  homophones: cardItems,
  form: cardText.nullable().default(null),
}) satisfies z.ZodType<Card>;

export const phonemeSchema = z.object({ symbol: z.string().min(1).max(8), ok: z.boolean() });
export type Phoneme = z.infer<typeof phonemeSchema>;

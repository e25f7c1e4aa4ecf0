import * as z from 'zod';

import {
  attemptSchema,
  listSchema,
  preferencesSchema,
  reviewSchema,
  timeSchema,
  wordSchema,
} from '../records';
import { copyStateSchema, generationSchema } from './account';

export const SYNC_PAGE = 1000;

const settingSchema = z
  .object({ id: preferencesSchema.keyof(), value: z.unknown(), updatedAt: timeSchema })
  .refine(({ id, value }) => preferencesSchema.shape[id].safeParse(value).success, 'Not a valid setting');

const deletableSchema = z.object({ kind: z.enum(['lists', 'words', 'reviews', 'attempts']), id: z.uuid() });

/** A word always travels with its list, so a page can be stored without waiting for another. */
const changesSchema = z
  .object({
    lists: z.array(listSchema).max(SYNC_PAGE).default([]),
    words: z.array(wordSchema).max(SYNC_PAGE).default([]),
    reviews: z.array(reviewSchema).max(SYNC_PAGE).default([]),
    attempts: z.array(attemptSchema).max(SYNC_PAGE).default([]),
    settings: z.array(settingSchema).max(SYNC_PAGE).default([]),
    deleted: z.array(deletableSchema).max(SYNC_PAGE).default([]),
  })
  .refine(({ lists, words }) => {
    const listIds = new Set(lists.map((list) => list.id));
    return words.every((word) => listIds.has(word.listId));
  }, 'Each word must come with its list');
export type Changes = z.infer<typeof changesSchema>;

export const RECORD_KINDS = ['lists', 'words', 'reviews', 'attempts', 'settings'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const pushSchema = changesSchema.safeExtend({
  generation: generationSchema,
  /** Records that a backup brought back, each with the id of that restore. Nothing else undoes a deletion. */
  restored: z
    .array(deletableSchema.extend({ restore: z.uuid() }))
    .max(SYNC_PAGE)
    .default([]),
});
export type Push = z.infer<typeof pushSchema>;

export const pullQuerySchema = z.object({ since: z.iso.datetime().optional() });

export const pullSchema = changesSchema.safeExtend({
  ...copyStateSchema.shape,
  since: z.iso.datetime(),
  more: z.boolean(),
});
export type Pull = z.infer<typeof pullSchema>;

export const wipeQuerySchema = z.object({
  wipe: z.uuid().optional(),
  /** How long ago the learner asked. An age means the same on every clock. */
  ageMs: z.coerce.number().nonnegative().default(0),
});

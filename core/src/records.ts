// What a learner owns, as it stands in a backup file and on the wire. Times and stamps are epoch milliseconds.
import * as z from 'zod';

import { cardSchema, headwordSchema, phonemeSchema } from './api/fields';
import { CARD_SOURCES, EDITABLE_FIELDS } from './card';
import { DAILY_GOAL, MAX_NOTE_LENGTH, MAX_TRANSCRIPT_LENGTH } from './limits';
import { listNameFault } from './list-name';
import { STAGES, STEP_DAYS, type Progress } from './schedule';

const id = z.uuid();
const whole = z.int().nonnegative();
export const timeSchema = whole.max(Date.UTC(9999, 0));
const day = z.iso.date();
const step = whole.max(STEP_DAYS.length);

export const listSchema = z.object({
  id,
  name: z.string().refine((name) => listNameFault(name) === null),
  source: z.enum(['text', 'photo', 'manual']),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type WordList = z.infer<typeof listSchema>;

export const contentSchema = z.object({
  id,
  listId: id,
  headword: headwordSchema,
  /** Import order, across all lists. */
  position: whole,
  createdAt: timeSchema,
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  card: cardSchema,
  edited: z.array(z.enum(EDITABLE_FIELDS)).max(EDITABLE_FIELDS.length),
  source: z.enum(CARD_SOURCES).nullable(),
  enrichStatus: z.enum(['pending', 'done', 'failed']),
  failure: z
    .object({ cause: z.enum(['unknown', 'error']), suggestions: z.array(headwordSchema).max(10) })
    .nullable(),
  contentAt: timeSchema,
});

export const progressSchema = z
  .object({
    stage: z.enum(STAGES),
    step,
    firstCorrectAt: timeSchema.nullable(),
    firstCorrectDay: day.nullable(),
    dueDay: day.nullable(),
    masteredDay: day.nullable(),
    lapses: whole,
    progressAt: timeSchema,
  })
  .refine((word) => (word.stage === 'learning') === (word.dueDay !== null)) satisfies z.ZodType<Progress>;

export const wordSchema = progressSchema.safeExtend(contentSchema.shape);
export type Word = z.infer<typeof wordSchema>;

export const reviewSchema = z.object({
  id,
  wordId: id,
  at: timeSchema,
  day,
  correct: z.boolean(),
  stepBefore: step,
  /** The word's first answer, which counts toward the daily goal. */
  introduced: z.boolean(),
  updatedAt: timeSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const attemptSchema = z.object({
  id,
  wordId: id,
  at: timeSchema,
  day,
  transcript: z.string().max(MAX_TRANSCRIPT_LENGTH),
  score: whole.max(100),
  phonemes: z.array(phonemeSchema).max(200).nullable(),
  updatedAt: timeSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

/** The settings that follow the learner to other devices. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  hapticsOn: z.boolean(),
  dailyGoal: z.int().min(DAILY_GOAL.min).max(DAILY_GOAL.max),
  reminderTime: z.iso.time({ precision: -1 }),
});
export type Preferences = z.infer<typeof preferencesSchema>;

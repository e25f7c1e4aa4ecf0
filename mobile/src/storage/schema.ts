// The typed view of the tables that ./migrations creates.
import type { RecordKind } from '@vocab/core/api/sync';
import type { Attempt, Word, WordList } from '@vocab/core/records';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
  updatedAt: integer('updated_at').notNull(),
});

export const lists = sqliteTable('lists', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  source: text('source').$type<WordList['source']>().notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const words = sqliteTable('words', {
  id: text('id').primaryKey(),
  listId: text('list_id').notNull(),
  headword: text('headword').notNull(),
  key: text('key').notNull(),
  position: integer('position').notNull(),
  createdAt: integer('created_at').notNull(),
  stage: text('stage').$type<Word['stage']>().notNull(),
  step: integer('step').notNull(),
  firstCorrectAt: integer('first_correct_at'),
  firstCorrectDay: text('first_correct_day'),
  dueDay: text('due_day'),
  masteredDay: text('mastered_day'),
  lapses: integer('lapses').notNull(),
  progressAt: integer('progress_at').notNull(),
  enrichStatus: text('enrich_status').$type<Word['enrichStatus']>().notNull(),
  source: text('source').$type<Word['source']>(),
  contentAt: integer('content_at').notNull(),
  failure: text('failure', { mode: 'json' }).$type<Word['failure']>(),
  edited: text('edited', { mode: 'json' }).$type<Word['edited']>().notNull(),
  note: text('note'),
  card: text('card', { mode: 'json' }).$type<Word['card']>().notNull(),
});

export const reviews = sqliteTable('reviews', {
  id: text('id').primaryKey(),
  wordId: text('word_id').notNull(),
  at: integer('at').notNull(),
  day: text('day').notNull(),
  correct: integer('correct', { mode: 'boolean' }).notNull(),
  stepBefore: integer('step_before').notNull(),
  introduced: integer('introduced', { mode: 'boolean' }).notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const attempts = sqliteTable('attempts', {
  id: text('id').primaryKey(),
  wordId: text('word_id').notNull(),
  at: integer('at').notNull(),
  day: text('day').notNull(),
  transcript: text('transcript').notNull(),
  score: integer('score').notNull(),
  phonemes: text('phonemes', { mode: 'json' }).$type<Attempt['phonemes']>(),
  updatedAt: integer('updated_at').notNull(),
});

export const RECORD_TABLES = { lists, words, reviews, attempts };

export const reminderLinks = sqliteTable('reminder_links', {
  wordId: text('word_id').notNull(),
  day: text('day').notNull(),
  reminderId: text('reminder_id').notNull(),
});

export const listTotals = sqliteTable('list_totals', {
  listId: text('list_id').primaryKey(),
  words: integer('words').notNull(),
  learning: integer('learning').notNull(),
  mastered: integer('mastered').notNull(),
  pending: integer('pending').notNull(),
  failed: integer('failed').notNull(),
});

export const dueTotals = sqliteTable('due_totals', {
  day: text('day').primaryKey(),
  words: integer('words').notNull(),
});

export const dayTotals = sqliteTable('day_totals', {
  day: text('day').primaryKey(),
  reviews: integer('reviews').notNull(),
  correct: integer('correct').notNull(),
  introduced: integer('introduced').notNull(),
  attempts: integer('attempts').notNull(),
  scoreSum: integer('score_sum').notNull(),
});

export const outbox = sqliteTable('outbox', {
  kind: text('kind').$type<RecordKind>().notNull(),
  id: text('id').notNull(),
  version: integer('version').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  restore: text('restore'),
});

export const outboxSwitch = sqliteTable('outbox_switch', {
  tracking: integer('tracking', { mode: 'boolean' }).notNull(),
  restore: text('restore'),
});

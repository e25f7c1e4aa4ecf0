import type { Attempt, Review } from '@vocab/core/records';
import { desc, eq, sql } from 'drizzle-orm';

import { builtOnce } from './built-once';
import type { Db } from './database';
import { attempts, reviews } from './schema';

const insertOneReview = builtOnce((db) =>
  db
    .insert(reviews)
    .values({
      id: sql.placeholder('id'),
      wordId: sql.placeholder('wordId'),
      at: sql.placeholder('at'),
      day: sql.placeholder('day'),
      correct: sql.placeholder('correct'),
      stepBefore: sql.placeholder('stepBefore'),
      introduced: sql.placeholder('introduced'),
      updatedAt: sql.placeholder('updatedAt'),
    })
    .prepare(),
);

export async function insertReview(db: Db, review: Review): Promise<void> {
  await insertOneReview(db).run(review);
}

export async function removeReview(db: Db, id: string): Promise<void> {
  await db.delete(reviews).where(eq(reviews.id, id));
}

export function reviewsOfWord(db: Db, wordId: string): Promise<Review[]> {
  return db.select().from(reviews).where(eq(reviews.wordId, wordId)).orderBy(desc(reviews.updatedAt));
}

export async function insertAttempt(db: Db, attempt: Attempt): Promise<void> {
  await db.insert(attempts).values(attempt);
}

export function latestAttempts(db: Db, wordId: string, limit: number): Promise<Attempt[]> {
  return db
    .select()
    .from(attempts)
    .where(eq(attempts.wordId, wordId))
    .orderBy(desc(attempts.updatedAt))
    .limit(limit);
}

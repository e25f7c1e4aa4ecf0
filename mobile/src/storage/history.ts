import type { Attempt, Review } from '@vocab/core/records';
import { desc, eq } from 'drizzle-orm';

import type { Db } from './database';
import { attempts, reviews } from './schema';

export async function insertReview(db: Db, review: Review): Promise<void> {
  await db.insert(reviews).values(review);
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

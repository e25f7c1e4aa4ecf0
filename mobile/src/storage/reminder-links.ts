import type { Day } from '@vocab/core/study-day';
import { eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { reminderLinks } from './schema';

export async function linkedWordIds(db: Db, day: Day): Promise<Set<string>> {
  const rows = await db.select().from(reminderLinks).where(eq(reminderLinks.day, day));
  return new Set(rows.map((row) => row.wordId));
}

/** Links nothing where the word was deleted while its reminder was being made. */
export async function insertLink(db: Db, wordId: string, day: Day, reminderId: string): Promise<void> {
  await db.run(
    sql`INSERT INTO reminder_links SELECT id, ${day}, ${reminderId} FROM words WHERE id = ${wordId}`,
  );
}

import { count, eq, lte } from 'drizzle-orm';

import type { Db } from './database';
import { reminderLinks, words } from './schema';

/** Changes whenever a word with a reminder is deleted, stops being due or becomes due again. */
export async function linkSummary(db: Db) {
  const [all] = await db.select({ links: count() }).from(reminderLinks);
  const stillDue = await db
    .select({ wordId: reminderLinks.wordId, day: reminderLinks.day })
    .from(reminderLinks)
    .innerJoin(words, eq(words.id, reminderLinks.wordId))
    .where(lte(words.dueDay, reminderLinks.day));
  return { ...all, stillDue };
}

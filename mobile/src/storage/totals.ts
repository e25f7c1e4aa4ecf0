import type { StudyRun } from '@vocab/core/streak';
import type { Day } from '@vocab/core/study-day';
import { and, between, count, eq, gt, isNotNull, sql, type Column } from 'drizzle-orm';

import type { Db } from './database';
import { dayTotals, dueTotals, listTotals, words } from './schema';

type DayTotals = typeof dayTotals.$inferSelect;

const total = (column: Column) => sql<number>`coalesce(sum(${column}), 0)`;

export async function wordTotals(db: Db) {
  const [totals = { words: 0, learning: 0, mastered: 0, pending: 0 }] = await db
    .select({
      words: total(listTotals.words),
      learning: total(listTotals.learning),
      mastered: total(listTotals.mastered),
      pending: total(listTotals.pending),
    })
    .from(listTotals);
  return totals;
}

/** How many words fall due on each day, past days included, earliest first. */
export function dueByDay(db: Db): Promise<{ day: Day; words: number }[]> {
  return db.select().from(dueTotals).where(gt(dueTotals.words, 0)).orderBy(dueTotals.day);
}

export function totalsBetween(db: Db, first: Day, last: Day): Promise<DayTotals[]> {
  return db
    .select()
    .from(dayTotals)
    .where(between(dayTotals.day, first, last));
}

export async function latestStudyRun(db: Db): Promise<StudyRun | null> {
  const [lastDay, length] = await db.get<[Day | null, number]>(sql`
    WITH RECURSIVE run(day) AS (
      SELECT * FROM (SELECT day FROM day_totals WHERE reviews > 0 ORDER BY day DESC LIMIT 1)
      UNION ALL
      SELECT earlier.day FROM run
      JOIN day_totals earlier ON earlier.day = date(run.day, '-1 day') AND earlier.reviews > 0
    )
    SELECT max(day), count(*) FROM run`);
  return lastDay ? { lastDay, length } : null;
}

export function masteredByDay(db: Db, listId: string): Promise<{ day: Day; words: number }[]> {
  return db
    .select({ day: sql<Day>`${words.masteredDay}`, words: count() })
    .from(words)
    .where(and(eq(words.listId, listId), isNotNull(words.masteredDay)))
    .groupBy(words.masteredDay);
}

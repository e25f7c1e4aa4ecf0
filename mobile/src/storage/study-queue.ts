import type { Word } from '@vocab/core/records';
import type { Day } from '@vocab/core/study-day';
import { and, eq, lte, sql } from 'drizzle-orm';

import { builtOnce } from './built-once';
import type { Db } from './database';
import { words } from './schema';
import { selectWords } from './words';

const selectDue = builtOnce((db) =>
  selectWords(db)
    .where(lte(words.dueDay, sql.placeholder('today')))
    .orderBy(words.dueDay, words.position)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export function dueWords(db: Db, today: Day, limit: number): Promise<Word[]> {
  return selectDue(db).all({ today, limit });
}

export function dueHeadwords(db: Db, today: Day) {
  return db
    .select({ id: words.id, headword: words.headword })
    .from(words)
    .where(lte(words.dueDay, today))
    .orderBy(words.dueDay, words.position);
}

export function newWords(db: Db, limit: number, listId?: string): Promise<Word[]> {
  // The stage is written out, since SQLite can't match a bound value to a partial index.
  return selectWords(db)
    .where(and(sql`${words.stage} = 'new'`, listId ? eq(words.listId, listId) : undefined))
    .orderBy(words.position)
    .limit(limit);
}

// Statuses are written out, since SQLite can't match a bound value to a partial index.
import type { Word } from '@vocab/core/records';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import { among } from './bulk';
import type { Db } from './database';
import { words } from './schema';

export type PendingWord = Pick<Word, 'id' | 'headword'>;
export type EnrichedContent = Pick<Word, 'id' | 'card' | 'source' | 'enrichStatus' | 'failure'>;

const isBasic = sql`${words.source} = 'dictionary'`;

/** Words under study come first ("learning" sorts before "new"), then import order. */
export function pendingWords(db: Db, limit: number, except: string[]): Promise<PendingWord[]> {
  return db
    .select({ id: words.id, headword: words.headword })
    .from(words)
    .where(and(sql`${words.enrichStatus} = 'pending'`, not(among(words.id, except))))
    .orderBy(words.stage, words.position)
    .limit(limit);
}

/** The stamp rises by one only, so that an edit made on another device meanwhile still wins. */
export async function storeEnriched(db: Db, results: EnrichedContent[]): Promise<void> {
  await db.run(sql`
    UPDATE words SET
      card = value ->> 'card',
      source = value ->> 'source',
      enrich_status = value ->> 'enrichStatus',
      failure = value ->> 'failure',
      content_at = content_at + 1
    FROM json_each(${JSON.stringify(results)}) WHERE words.id = value ->> 'id'`);
}

async function requeue(db: Db, which: SQL | undefined): Promise<void> {
  await db
    .update(words)
    .set({ enrichStatus: 'pending', failure: null, contentAt: sql`${words.contentAt} + 1` })
    .where(which);
}

export function requeueFailed(db: Db, scope: { listId: string } | { wordId: string }): Promise<void> {
  const inScope = 'listId' in scope ? eq(words.listId, scope.listId) : eq(words.id, scope.wordId);
  return requeue(db, and(inScope, eq(words.enrichStatus, 'failed')));
}

export function requeueBasic(db: Db): Promise<void> {
  return requeue(db, isBasic);
}

export async function hasBasicCards(db: Db): Promise<boolean> {
  return (await db.select({ id: words.id }).from(words).where(isBasic).limit(1)).length > 0;
}

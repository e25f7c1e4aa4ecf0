// What this device has changed and the server has not yet acknowledged. Triggers fill it.
import { SYNC_PAGE, type Changes } from '@vocab/core/api/sync';
import { eq, isNotNull, or, sql } from 'drizzle-orm';

import type { Db } from './database';
import { outbox, outboxSwitch, RECORD_TABLES } from './schema';

export type OutboxEntry = typeof outbox.$inferSelect;

/** In order of kind, which puts a restored list ahead of its words. */
export function outboxPage(db: Db): Promise<OutboxEntry[]> {
  return db.select().from(outbox).orderBy(outbox.kind, outbox.id).limit(SYNC_PAGE);
}

/** An entry that has changed again since it was read stays. */
export async function acknowledge(db: Db, sent: OutboxEntry[]): Promise<void> {
  const json = JSON.stringify(sent.map(({ kind, id, version }) => [kind, id, version]));
  await db.run(sql`
    DELETE FROM outbox
    WHERE (kind, id, version) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${json}))`);
}

export async function hasUnsent(db: Db): Promise<boolean> {
  return (await db.select().from(outbox).limit(1)).length > 0;
}

export async function hasUnsentDeletionOrRestore(db: Db): Promise<boolean> {
  const marked = or(eq(outbox.deleted, true), isNotNull(outbox.restore));
  return (await db.select().from(outbox).where(marked).limit(1)).length > 0;
}

export async function setTracking(db: Db, tracking: boolean): Promise<void> {
  await db.update(outboxSwitch).set({ tracking });
}

/** While this is set, each added record is noted as brought back by that restore. */
export async function setRestore(db: Db, restore: string | null): Promise<void> {
  await db.update(outboxSwitch).set({ restore });
}

export async function stopTracking(db: Db): Promise<void> {
  await setTracking(db, false);
  await db.delete(outbox);
}

export async function enqueueRecords(db: Db, restore: string | null): Promise<void> {
  for (const [kind, table] of Object.entries(RECORD_TABLES)) {
    await db.run(sql`INSERT INTO outbox SELECT ${kind}, id, 0, 0, ${restore} FROM ${table}`);
  }
}

/** The cloud falls behind this device where an older backup has revived a record. */
export async function enqueueLaterThan(db: Db, pulled: Changes): Promise<void> {
  const listStamps = JSON.stringify(pulled.lists.map((list) => [list.id, list.updatedAt]));
  const wordStamps = JSON.stringify(pulled.words.map((word) => [word.id, word.contentAt, word.progressAt]));
  await db.run(sql`
    INSERT INTO outbox
    SELECT 'lists', lists.id, 0, 0, NULL FROM json_each(${listStamps}) JOIN lists ON lists.id = value ->> 0
    WHERE updated_at > value ->> 1
    UNION ALL
    SELECT 'words', words.id, 0, 0, NULL FROM json_each(${wordStamps}) JOIN words ON words.id = value ->> 0
    WHERE content_at > value ->> 1 OR progress_at > value ->> 2
    ON CONFLICT DO NOTHING`);
}

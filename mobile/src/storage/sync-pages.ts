// Between the tables and the pages that sync sends and receives.
import type { Changes, Push } from '@vocab/core/api/sync';
import { preferencesSchema } from '@vocab/core/records';

import { mergeRecords } from './all-records';
import { among } from './bulk';
import type { Db, Tx } from './database';
import { enqueueLaterThan, setTracking, type OutboxEntry } from './outbox';
import { attempts, lists, RECORD_TABLES, reviews, settings } from './schema';
import { mergeSettings } from './settings';
import { wordsByIds } from './words';

export async function readChanges(db: Db, entries: OutboxEntry[]): Promise<Omit<Push, 'generation'>> {
  const idsOf = (kind: OutboxEntry['kind']) =>
    entries.filter((entry) => entry.kind === kind).map((entry) => entry.id);
  const words = await wordsByIds(db, idsOf('words'));
  const listIds = [...idsOf('lists'), ...words.map((word) => word.listId)];
  const records = {
    words,
    lists: await db.select().from(lists).where(among(lists.id, listIds)),
    reviews: await db
      .select()
      .from(reviews)
      .where(among(reviews.id, idsOf('reviews'))),
    attempts: await db
      .select()
      .from(attempts)
      .where(among(attempts.id, idsOf('attempts'))),
  };
  const preferences = await db
    .select()
    .from(settings)
    .where(among(settings.key, idsOf('settings')));

  const present = new Set(Object.values(records).flatMap((rows) => rows.map((row) => row.id)));
  const deletable = entries.flatMap(({ kind, id, restore }) =>
    kind === 'settings' ? [] : { kind, id, restore },
  );
  return {
    ...records,
    settings: preferences.map(({ key, ...row }) => ({ id: preferencesSchema.keyof().parse(key), ...row })),
    deleted: deletable.filter(({ id }) => !present.has(id)).map(({ kind, id }) => ({ kind, id })),
    restored: deletable.flatMap(({ kind, id, restore }) => (restore ? { kind, id, restore } : [])),
  };
}

/** What came from the cloud is not noted for sending back. */
export async function storeChanges(tx: Tx, changes: Changes): Promise<void> {
  await setTracking(tx.db, false);
  await enqueueLaterThan(tx.db, changes);
  await mergeRecords(tx, changes, 'incoming');
  await mergeSettings(tx, changes.settings);
  for (const [kind, table] of Object.entries(RECORD_TABLES)) {
    const ids = changes.deleted.filter((record) => record.kind === kind).map((record) => record.id);
    if (ids.length > 0) {
      await tx.db.delete(table).where(among(table.id, ids));
    }
  }
  await setTracking(tx.db, true);
}

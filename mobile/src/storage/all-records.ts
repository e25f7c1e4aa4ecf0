// Everything that the learner owns at once, for backup, restore, sync and delete-all.
import type { Backup, BackupKind } from '@vocab/core/backup-file';
import { contentSchema, progressSchema } from '@vocab/core/records';
import { getTableColumns, gt, sql } from 'drizzle-orm';

import { insertRows } from './bulk';
import type { Db, Tx } from './database';
import { attempts, dayTotals, dueTotals, lists, RECORD_TABLES, reviews, words } from './schema';
import { insertWords, selectWords } from './words';

const PAGE = 5000;

function pageAfter(db: Db, kind: BackupKind, lastId: string): Promise<{ id: string }[]> {
  const table = RECORD_TABLES[kind];
  const query = kind === 'words' ? selectWords(db) : db.select().from(table);
  return query.where(gt(table.id, lastId)).orderBy(table.id).limit(PAGE);
}

/** Hands over every record of one kind, in order of id. */
export async function readPages(db: Db, kind: BackupKind, take: (page: object[]) => void): Promise<void> {
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const page: { id: string }[] = await pageAfter(db, kind, lastId);
    take(page);
    lastId = page[PAGE - 1]?.id;
  }
}

/** Takes each of these fields from the incoming word where its stamp is the later one. */
function laterWins(fields: string[], stamp: string, beats: string): string[] {
  return Object.entries(getTableColumns(words))
    .filter(([field]) => field !== 'id' && fields.includes(field))
    .map(
      ([, { name }]) => `"${name}" = iif(excluded.${stamp} ${beats} ${stamp}, excluded."${name}", "${name}")`,
    );
}

/** Adds what is missing. Where both sides have a record the later one stays, content and progress apart. */
export async function mergeRecords(
  tx: Tx,
  records: Pick<Backup, BackupKind>,
  onTie: 'own' | 'incoming' = 'own',
): Promise<void> {
  const beats = onTie === 'own' ? '>' : '>=';
  const wordUpdates = [
    ...laterWins([...Object.keys(contentSchema.shape), 'key'], words.contentAt.name, beats),
    ...laterWins(Object.keys(progressSchema.shape), words.progressAt.name, beats),
  ];
  await insertRows(
    tx.db,
    lists,
    records.lists,
    sql`ON CONFLICT DO UPDATE SET name = excluded.name, updated_at = excluded.updated_at
      WHERE excluded.updated_at ${sql.raw(beats)} updated_at`,
  );
  await insertWords(tx.db, records.words, sql.raw(`ON CONFLICT DO UPDATE SET ${wordUpdates.join(', ')}`));
  await insertRows(tx.db, reviews, records.reviews, sql`ON CONFLICT DO NOTHING`);
  await insertRows(tx.db, attempts, records.attempts, sql`ON CONFLICT DO NOTHING`);
  records.lists.forEach((list) => tx.observeStamp(list.updatedAt));
  records.words.forEach((word) => tx.observeStamp(Math.max(word.contentAt, word.progressAt)));
}

export async function removeRecords(db: Db): Promise<void> {
  for (const table of [lists, reviews, attempts, dueTotals, dayTotals]) {
    await db.delete(table);
  }
}

export async function hasRecords(db: Db): Promise<boolean> {
  const anyRow = [lists, reviews, attempts].map((table) => sql`EXISTS (SELECT 1 FROM ${table})`);
  const [row] = await db.values<[number]>(sql`SELECT ${sql.join(anyRow, sql` OR `)}`);
  return row?.[0] === 1;
}

/** Makes every list and word the latest version of itself. */
export async function restampRecords(db: Db, stamp: number): Promise<void> {
  await db.update(lists).set({ updatedAt: stamp });
  await db.update(words).set({ contentAt: stamp, progressAt: stamp });
}

import type { WordList } from '@vocab/core/records';
import { desc, eq, getTableColumns } from 'drizzle-orm';

import type { Db } from './database';
import { lists, listTotals } from './schema';

function selectSummaries(db: Db) {
  const { listId, ...totals } = getTableColumns(listTotals);
  return db
    .select({ id: lists.id, name: lists.name, ...totals })
    .from(lists)
    .innerJoin(listTotals, eq(listId, lists.id));
}

export type ListSummary = Awaited<ReturnType<typeof selectSummaries>>[number];

export function allLists(db: Db): Promise<ListSummary[]> {
  return selectSummaries(db).orderBy(desc(lists.createdAt), desc(lists.id));
}

export async function listById(db: Db, id: string): Promise<ListSummary | null> {
  return (await selectSummaries(db).where(eq(lists.id, id)).get()) ?? null;
}

export async function insertList(db: Db, list: WordList): Promise<void> {
  await db.insert(lists).values(list);
}

export async function updateListName(db: Db, id: string, name: string, updatedAt: number): Promise<void> {
  await db.update(lists).set({ name, updatedAt }).where(eq(lists.id, id));
}

export async function removeList(db: Db, id: string): Promise<void> {
  await db.delete(lists).where(eq(lists.id, id));
}

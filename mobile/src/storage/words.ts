import { headwordKey } from '@vocab/core/headword';
import type { Word } from '@vocab/core/records';
import { NEW_PROGRESS, type Progress, type Stage } from '@vocab/core/schedule';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { builtOnce } from './built-once';
import { among, insertRows } from './bulk';
import type { Db } from './database';
import { lists, words } from './schema';

const { key: _key, ...wordColumns } = getTableColumns(words);

export function selectWords(db: Db) {
  return db.select(wordColumns).from(words);
}

const byId = eq(words.id, sql.placeholder('id'));
const selectById = builtOnce((db) => selectWords(db).where(byId).prepare());

export async function wordById(db: Db, id: string): Promise<Word | null> {
  return (await selectById(db).get({ id })) ?? null;
}

export function wordsByIds(db: Db, ids: string[]): Promise<Word[]> {
  return selectWords(db).where(among(words.id, ids));
}

export type WordFilter = Stage | 'failed' | 'all';

export function wordsInList(
  db: Db,
  listId: string,
  filter: WordFilter,
  search: string,
  limit: number,
): Promise<Word[]> {
  const wanted = headwordKey(search);
  return selectWords(db)
    .where(
      and(
        eq(words.listId, listId),
        filter === 'all' ? undefined : eq(filter === 'failed' ? words.enrichStatus : words.stage, filter),
        wanted ? sql`(instr(${words.key}, ${wanted}) OR instr(lower(${words.note}), ${wanted}))` : undefined,
      ),
    )
    .orderBy(words.position)
    .limit(limit);
}

/** Where the learner already has each of these headwords. The cross join keeps it to one pass over an index. */
export function listsHolding(db: Db, headwords: string[]) {
  return db
    .select({ key: words.key, listName: lists.name })
    .from(words)
    .crossJoin(lists)
    .where(and(among(words.key, headwords.map(headwordKey)), eq(lists.id, words.listId)));
}

/** The keys of all the list's words, or of those of `headwords` that it has. */
export async function keysOfList(db: Db, listId: string, headwords?: string[]): Promise<string[]> {
  const rows = await db
    .select({ key: words.key })
    .from(words)
    .where(and(eq(words.listId, listId), headwords && among(words.key, headwords.map(headwordKey))));
  return rows.map((row) => row.key);
}

export function mostLapsedWords(db: Db, limit: number): Promise<Word[]> {
  return selectWords(db)
    .where(sql`${words.lapses} > 0`)
    .orderBy(desc(words.lapses))
    .limit(limit);
}

export function insertWords(db: Db, added: Word[], onConflict?: SQL): Promise<void> {
  const rows = added.map((word) => ({ ...word, key: headwordKey(word.headword) }));
  return insertRows(db, words, rows, onConflict);
}

export async function updateWord(db: Db, id: string, patch: Partial<Word>): Promise<void> {
  const key = patch.headword && headwordKey(patch.headword);
  await db
    .update(words)
    .set({ ...patch, key })
    .where(eq(words.id, id));
}

const updateProgressById = builtOnce((db) => {
  const fields = [...Object.keys(NEW_PROGRESS), 'progressAt'];
  const slots = Object.fromEntries(fields.map((field) => [field, sql`${sql.placeholder(field)}`]));
  return db.update(words).set(slots).where(byId).prepare();
});

export async function updateProgress(
  db: Db,
  id: string,
  progress: Progress,
  progressAt: number,
): Promise<void> {
  await updateProgressById(db).run({ ...progress, id, progressAt });
}

export async function removeWord(db: Db, id: string): Promise<void> {
  await db.delete(words).where(eq(words.id, id));
}

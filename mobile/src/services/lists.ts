import { LearnerError } from '@vocab/core/learner-error';
import { listNameFault, tidyListName } from '@vocab/core/list-name';
import type { WordList } from '@vocab/core/records';

import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { read, write, type Tx } from '@/storage/database';
import { allLists, insertList, listById, removeList, updateListName } from '@/storage/lists';

export type { ListSummary } from '@/storage/lists';

function validName(typed: string): string {
  const name = tidyListName(typed);
  const fault = listNameFault(name);
  if (fault) {
    throw new LearnerError(fault);
  }
  return name;
}

export const loadLists = () => read(allLists);

export const loadList = (id: string) => read((db) => listById(db, id));

export function createList(tx: Tx, id: string, name: string, source: WordList['source']): Promise<void> {
  const { at } = now();
  return insertList(tx.db, { id, name: validName(name), source, createdAt: at, updatedAt: tx.stamp(at) });
}

export async function startEmptyList(name: string): Promise<string> {
  const id = newId();
  await write((tx) => createList(tx, id, name, 'manual'));
  return id;
}

export function renameList(id: string, name: string): Promise<void> {
  return write(({ db, stamp }) => updateListName(db, id, validName(name), stamp(now().at)));
}

export function deleteList(id: string): Promise<void> {
  return write(({ db }) => removeList(db, id));
}

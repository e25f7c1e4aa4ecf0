// Which version of a record the cloud keeps. Pure: the caller holds the account's lock.
import { RECORD_KINDS, type Changes, type Push } from '@vocab/core/api/sync';
import { progressSchema, wordSchema, type Word } from '@vocab/core/records';

import { keyOf } from './tables';

export interface Held {
  key: string;
  listKey: string | null;
  json: string | null;
  lastRestore: string | null;
}

interface Merged extends Held {
  /** False where the sender's version lost, in whole or in part, so that it must pull this one. */
  senderHasIt: boolean;
}

type SyncRecord = Changes[(typeof RECORD_KINDS)[number]][number];

/** On a tie the cloud's version stays, and devices take it. */
function later(held: SyncRecord, sent: SyncRecord): SyncRecord {
  if ('updatedAt' in held && 'updatedAt' in sent) {
    return sent.updatedAt > held.updatedAt ? sent : held;
  }
  const [heldWord, sentWord] = [held, sent] as [Word, Word];
  // Parsing puts the fields in one order, so that equal words have equal text.
  return wordSchema.parse({
    ...(sentWord.contentAt > heldWord.contentAt ? sentWord : heldWord),
    ...progressSchema.parse(sentWord.progressAt > heldWord.progressAt ? sentWord : heldWord),
  });
}

/** The rows to store. `rows` holds those that the push names, and the words of the lists that it deletes. */
export function mergePush(rows: Held[], push: Push): Merged[] {
  const current = new Map(rows.map((row) => [row.key, row]));
  const restores = new Map(push.restored.map(({ kind, id, restore }) => [keyOf(kind, id), restore]));
  const changed = new Map<string, Merged>();

  function store(row: Held, senderHasIt: boolean): void {
    current.set(row.key, row);
    changed.set(row.key, { ...row, senderHasIt });
  }

  function mergeRecord(key: string, sent: SyncRecord): void {
    const held = current.get(key);
    const lastRestore = restores.get(key) ?? held?.lastRestore ?? null;
    const sentJson = JSON.stringify(sent);
    if (held?.json === sentJson && held.lastRestore === lastRestore) {
      return;
    }
    // Each restore revives a record once, so that a push sent again can't undo a later deletion.
    const staysDeleted = held?.json === null && held.lastRestore === lastRestore;
    const winner = held?.json ? later(JSON.parse(held.json) as SyncRecord, sent) : sent;
    const listKey = 'listId' in winner ? keyOf('lists', winner.listId) : null;
    if (staysDeleted || (listKey && current.get(listKey)?.json === null)) {
      store({ key, listKey: null, json: null, lastRestore }, false);
      return;
    }
    const json = winner === sent ? sentJson : JSON.stringify(winner);
    store({ key, listKey, json, lastRestore }, json === sentJson);
  }

  for (const kind of RECORD_KINDS) {
    push[kind].forEach((record) => mergeRecord(keyOf(kind, record.id), record));
  }
  const deleted = new Set(push.deleted.map(({ kind, id }) => keyOf(kind, id)));
  const orphans = [...current.values()].filter(({ listKey }) => listKey !== null && deleted.has(listKey));
  for (const key of [...deleted, ...orphans.map((word) => word.key)]) {
    const held = current.get(key);
    if (held?.json !== null) {
      store({ key, listKey: null, json: null, lastRestore: held?.lastRestore ?? null }, deleted.has(key));
    }
  }
  return [...changed.values()];
}

import type { RecordKind } from '@vocab/core/api/sync';
import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const records = pgTable('records', {
  accountId: integer('account_id').notNull(),
  key: text('key').notNull(),
  /** For a word that is not deleted, the key of its list. */
  listKey: text('list_key'),
  /** Null marks a deletion. Text, since jsonb refuses some characters that a learner can paste. */
  json: text('json'),
  lastRestore: text('last_restore'),
  receivedAt: bigint('received_at', { mode: 'number' }).notNull(),
  /** The session that sent exactly this version, and so needn't pull it. */
  knownTo: integer('known_to'),
});

export const keyOf = (kind: RecordKind, id: string): string => `${kind}/${id}`;

export function splitKey(key: string): [RecordKind, string] {
  return key.split('/') as [RecordKind, string];
}

import { RECORD_KINDS, type Push } from '@vocab/core/api/sync';
import { and, eq, sql, type Column } from 'drizzle-orm';
import { HTTPException } from 'hono/http-exception';

import type { Caller } from '../accounts/sessions';
import { accounts } from '../accounts/tables';
import type { Database } from '../db/database';
import { mergePush, type Held } from './merge';
import { keyOf, records } from './tables';

/** In characters. 50,000 words with 500,000 answers take under a fifth of it. */
const MAX_STORED_SIZE = 1_000_000_000;

const sizeOf = (rows: Held[]) => rows.reduce((sum, row) => sum + row.key.length + (row.json?.length ?? 0), 0);

/** One index lookup a value. Given the whole list, a planner without statistics reads all the account's rows. */
async function rowsWith(db: Database, accountId: number, column: Column, values: string[]): Promise<Held[]> {
  if (values.length === 0) {
    return [];
  }
  const { key, listKey, json, lastRestore } = records;
  const row = db
    .select({ key, listKey, json, lastRestore })
    .from(records)
    .where(and(eq(records.accountId, accountId), sql`${column} = wanted`))
    // A limit keeps the planner from folding the lookups back into one join.
    .limit(Number.MAX_SAFE_INTEGER)
    .as('row');
  return db
    .select({ key: row.key, listKey: row.listKey, json: row.json, lastRestore: row.lastRestore })
    .from(sql`unnest(${sql.param(values)}::text[]) AS wanted`)
    .crossJoinLateral(row);
}

async function heldRows(db: Database, accountId: number, push: Push): Promise<Held[]> {
  const deleted = push.deleted.map(({ kind, id }) => keyOf(kind, id));
  const sent = RECORD_KINDS.flatMap((kind) => push[kind].map(({ id }) => keyOf(kind, id)));
  const rows = [
    ...(await rowsWith(db, accountId, records.key, [...sent, ...deleted])),
    ...(await rowsWith(db, accountId, records.listKey, deleted)),
  ];
  return [...new Map(rows.map((row) => [row.key, row])).values()];
}

/**
 * The account's row is locked while its clock hands out times, so changes commit in the order of their times
 * in every process, and a pull can never pass one that is still to come.
 */
export function storePush(
  db: Database,
  { account, sessionId }: Caller,
  push: Push,
  at: number,
): Promise<void> {
  return db.transaction(async (tx) => {
    const isAccount = eq(accounts.id, account.id);
    const [locked] = await tx.select().from(accounts).where(isAccount).for('no key update');
    if (locked?.generation !== push.generation) {
      throw new HTTPException(409, {
        message: 'The cloud copy has been deleted since this device last synced.',
      });
    }
    const held = await heldRows(tx, account.id, push);
    const merged = mergePush(held, push);
    if (merged.length === 0) {
      return;
    }
    const keys = new Set(merged.map((row) => row.key));
    const growth = sizeOf(merged) - sizeOf(held.filter((row) => keys.has(row.key)));
    if (growth > 0 && locked.storedSize + growth > MAX_STORED_SIZE) {
      throw new HTTPException(413, { message: 'Your cloud copy is full. Delete some lists to sync again.' });
    }

    const from = Math.max(at, locked.clock);
    await tx.execute(sql`
      INSERT INTO records (account_id, key, list_key, json, last_restore, received_at, known_to)
      SELECT ${account.id}, key, list_key, json, last_restore, ${from}::bigint + place,
        CASE WHEN sender_has_it THEN ${sessionId}::integer END
      FROM ROWS FROM (
        json_to_recordset(${JSON.stringify(merged)}::text::json)
        AS (key text, "listKey" text, json text, "lastRestore" text, "senderHasIt" boolean)
      ) WITH ORDINALITY AS sent (key, list_key, json, last_restore, sender_has_it, place)
      ON CONFLICT (account_id, key) DO UPDATE SET
        list_key = excluded.list_key, json = excluded.json, last_restore = excluded.last_restore,
        received_at = excluded.received_at, known_to = excluded.known_to`);
    await tx
      .update(accounts)
      .set({ clock: from + merged.length, lastPushAt: at, storedSize: locked.storedSize + growth })
      .where(isAccount);
  });
}

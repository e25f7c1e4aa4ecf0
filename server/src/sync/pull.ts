import { SYNC_PAGE, type Pull, type RecordKind } from '@vocab/core/api/sync';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Caller } from '../accounts/sessions';
import type { Database } from '../db/database';
import { records, splitKey } from './tables';

/** The next page of what other devices changed after `since`. */
export async function readPull(db: Database, { account, sessionId }: Caller, since: number): Promise<Pull> {
  // Most pulls find nothing new, and the account's clock already says so.
  const rows =
    account.clock <= since ? [] : await changesAfter(db, account.id, since, account.clock, sessionId);

  const texts: Record<RecordKind, Set<string>> = {
    lists: new Set(),
    words: new Set(),
    reviews: new Set(),
    attempts: new Set(),
    settings: new Set(),
  };
  const deleted: Pull['deleted'] = [];
  for (const { key, json, listJson } of rows) {
    const [kind, id] = splitKey(key);
    if (json !== null) {
      texts[kind].add(json);
    } else if (kind !== 'settings') {
      deleted.push({ kind, id });
    }
    if (listJson !== null) {
      texts.lists.add(listJson);
    }
  }
  const parsed = <Kind extends RecordKind>(kind: Kind) =>
    JSON.parse(`[${[...texts[kind]].join()}]`) as Pull[Kind];
  const lastOfFullPage = rows[SYNC_PAGE - 1];
  return {
    lists: parsed('lists'),
    words: parsed('words'),
    reviews: parsed('reviews'),
    attempts: parsed('attempts'),
    settings: parsed('settings'),
    deleted,
    generation: account.generation,
    followWipe: account.followWipe,
    since: new Date(lastOfFullPage?.receivedAt ?? account.clock).toISOString(),
    more: lastOfFullPage !== undefined,
  };
}

function changesAfter(db: Database, accountId: number, since: number, until: number, sessionId: number) {
  return db
    .select({
      key: records.key,
      json: records.json,
      receivedAt: records.receivedAt,
      // In the same statement, so that a word and its list are read as they stood at one moment.
      listJson: sql<string | null>`(
        SELECT list.json FROM records list WHERE list.account_id = ${accountId} AND list.key = records.list_key)`,
    })
    .from(records)
    .where(
      and(
        eq(records.accountId, accountId),
        gt(records.receivedAt, since),
        lte(records.receivedAt, until),
        sql`${records.knownTo} IS DISTINCT FROM ${sessionId}`,
      ),
    )
    .orderBy(records.receivedAt)
    .limit(SYNC_PAGE);
}

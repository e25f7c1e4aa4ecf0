import { and, eq, lte, sql } from 'drizzle-orm';

import { accounts } from '../accounts/tables';
import type { Database } from '../db/database';
import { records } from './tables';

/** A wipe that is sent again, because its reply was lost, leaves alone what has been stored since. */
export function wipeCloudCopy(
  db: Database,
  accountId: number,
  wipeId: string,
  askedAt: number,
): Promise<void> {
  return db.transaction(async (tx) => {
    const wiped = await tx
      .update(accounts)
      .set({
        generation: sql`${accounts.generation} + 1`,
        lastWipe: wipeId,
        storedSize: 0,
        // Work that arrived after the learner asked is not what they meant to delete, so its device asks.
        followWipe: lte(accounts.lastPushAt, askedAt),
      })
      .where(and(eq(accounts.id, accountId), sql`${accounts.lastWipe} IS DISTINCT FROM ${wipeId}`))
      .returning({ id: accounts.id });
    if (wiped.length > 0) {
      await tx.delete(records).where(eq(records.accountId, accountId));
    }
  });
}

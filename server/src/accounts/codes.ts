// Counts live in the database, so that the limits hold across any number of server processes.
import { randomInt } from 'node:crypto';

import { CODE_LENGTH } from '@vocab/core/api/account';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { digest } from './digest';
import { signInCodes as codes } from './tables';

export const CODE_LIFE_MINUTES = 10;
const GUESSES = 5;
const CODES_PER_HOUR = 5;
const HOUR_MS = 3_600_000;

/** A new code, which replaces the last. Null where this address has had too many. */
export async function issueCode(db: Database, email: string, at: number): Promise<string | null> {
  await db.delete(codes).where(lt(codes.expiresAt, at - HOUR_MS));
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = { codeHash: digest(email + code), expiresAt: at + CODE_LIFE_MINUTES * 60_000, guesses: 0 };
  const newHour = lt(codes.countedFrom, at - HOUR_MS);
  const issued = await db
    .insert(codes)
    .values({ emailHash: digest(email), ...fresh, countedFrom: at, requests: 1 })
    .onConflictDoUpdate({
      target: codes.emailHash,
      set: {
        ...fresh,
        countedFrom: sql`CASE WHEN ${newHour} THEN ${at} ELSE ${codes.countedFrom} END`,
        requests: sql`CASE WHEN ${newHour} THEN 1 ELSE ${codes.requests} + 1 END`,
      },
      setWhere: sql`${newHour} OR ${codes.requests} < ${CODES_PER_HOUR}`,
    })
    .returning({ requests: codes.requests });
  return issued.length > 0 ? code : null;
}

/** One statement counts the guess and spends the code, so that guesses made at once can't outrun the count. */
export async function redeemCode(db: Database, email: string, code: string, at: number): Promise<boolean> {
  const [guessed] = await db
    .update(codes)
    .set({
      guesses: sql`${codes.guesses} + 1`,
      codeHash: sql`nullif(${codes.codeHash}, ${digest(email + code)})`,
    })
    .where(
      and(
        eq(codes.emailHash, digest(email)),
        sql`${codes.codeHash} IS NOT NULL`,
        gt(codes.expiresAt, at),
        lt(codes.guesses, GUESSES),
      ),
    )
    .returning({ codeHash: codes.codeHash });
  return guessed?.codeHash === null;
}

import { randomBytes } from 'node:crypto';

import type { Session } from '@vocab/core/api/account';
import { eq } from 'drizzle-orm';
import { createMiddleware } from 'hono/factory';

import type { Database } from '../db/database';
import { digest } from './digest';
import { accounts, sessions, type Account } from './tables';

export interface Caller {
  sessionId: number;
  account: Account;
}

export interface SignedIn {
  Variables: { caller: Caller };
}

/** The first sign-in makes the account. */
export async function openSession(db: Database, email: string, at: number): Promise<Session> {
  const emailHash = digest(email);
  const [account] = await db
    .insert(accounts)
    .values({ emailHash, generation: at })
    .onConflictDoUpdate({ target: accounts.emailHash, set: { emailHash } })
    .returning();
  if (!account) {
    throw new Error('The account was not stored.');
  }
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: digest(token), accountId: account.id });
  return { token, proExpiresAt: account.proExpiresAt, generation: account.generation };
}

export async function closeSession(db: Database, sessionId: number): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export function requireSession(db: Database) {
  return createMiddleware<SignedIn>(async (c, next) => {
    const token = c.req.header('Authorization')?.replace(/^Bearer +/i, '') ?? '';
    const [caller] = await db
      .select({ sessionId: sessions.id, account: accounts })
      .from(sessions)
      .innerJoin(accounts, eq(accounts.id, sessions.accountId))
      .where(eq(sessions.tokenHash, digest(token)));
    if (!caller) {
      return c.json({ error: 'Sign in again to sync.' }, 401, { 'WWW-Authenticate': 'Bearer' });
    }
    c.set('caller', caller);
    return next();
  });
}

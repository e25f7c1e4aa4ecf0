import { sessionSchema, standingSchema, type Session, type Standing } from '@vocab/core/api/account';
import { pullSchema, type Pull, type Push } from '@vocab/core/api/sync';

import { createClient } from './http';

/** A page of words is about a megabyte. */
const PAGE_TIMEOUT_MS = 60_000;

const anonymous = createClient();

export async function askForCode(email: string): Promise<void> {
  await anonymous.post('/auth/code', { email });
}

export async function askForSession(email: string, code: string): Promise<Session> {
  return sessionSchema.parse((await anonymous.post('/auth/session', { email, code })).data);
}

export type Cloud = ReturnType<typeof cloudFor>;

/** Bound to one token, so that a sync under way can never reach another account. */
export function cloudFor(token: string | null) {
  const client = createClient();
  client.defaults.headers.common.Authorization = `Bearer ${token ?? ''}`;
  const timeout = PAGE_TIMEOUT_MS;
  return {
    /** Reports this device's expiry, and returns the latest that any of the account's devices has reported. */
    async sharePlan(proExpiresAt: number | null): Promise<Standing> {
      return standingSchema.parse((await client.put('/sync/plan', { proExpiresAt })).data);
    },
    async push(page: Push): Promise<void> {
      await client.post('/sync/push', page, { timeout });
    },
    async pull(since: string | null): Promise<Pull> {
      return pullSchema.parse((await client.get('/sync/pull', { params: { since }, timeout })).data);
    },
    async wipe(wipe: string, ageMs: number): Promise<void> {
      await client.delete('/sync/all', { params: { wipe, ageMs }, timeout });
    },
    async revokeToken(): Promise<void> {
      await client.delete('/auth/session');
    },
  };
}

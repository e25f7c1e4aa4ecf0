import { randomUUID } from 'node:crypto';

import { planSchema } from '@vocab/core/api/account';
import { pullQuerySchema, pushSchema, wipeQuerySchema } from '@vocab/core/api/sync';
import { isPro } from '@vocab/core/plan';
import { eq, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

import { requireSession, type SignedIn } from '../accounts/sessions';
import { accounts } from '../accounts/tables';
import type { Database } from '../db/database';
import { limitBody, readJson, readQuery } from '../http/json-body';
import { readPull } from './pull';
import { storePush } from './push';
import { wipeCloudCopy } from './wipe';

const MAX_PUSH_BYTES = 16 * 1024 * 1024;

const requirePro = createMiddleware<SignedIn>(async (c, next) =>
  isPro(c.var.caller.account, Date.now()) ? next() : c.json({ error: 'Sync needs an active Pro plan.' }, 403),
);

export function createSyncRoutes(db: Database) {
  return new Hono<SignedIn>()
    .use(requireSession(db))
    .put('/plan', limitBody(1024), async (c) => {
      const { proExpiresAt } = await readJson(c, planSchema);
      const [standing] = await db
        .update(accounts)
        .set({ proExpiresAt: sql`greatest(${accounts.proExpiresAt}, ${proExpiresAt})` })
        .where(eq(accounts.id, c.var.caller.account.id))
        .returning({
          proExpiresAt: accounts.proExpiresAt,
          generation: accounts.generation,
          followWipe: accounts.followWipe,
        });
      return c.json(standing);
    })
    .post('/push', requirePro, limitBody(MAX_PUSH_BYTES), async (c) => {
      await storePush(db, c.var.caller, await readJson(c, pushSchema), Date.now());
      return c.body(null, 204);
    })
    .get('/pull', requirePro, async (c) => {
      const { since } = readQuery(c, pullQuerySchema);
      return c.json(await readPull(db, c.var.caller, since ? Date.parse(since) : 0));
    })
    .delete('/all', async (c) => {
      const { wipe = randomUUID(), ageMs } = readQuery(c, wipeQuerySchema);
      await wipeCloudCopy(db, c.var.caller.account.id, wipe, Math.round(Math.max(0, Date.now() - ageMs)));
      return c.body(null, 204);
    });
}

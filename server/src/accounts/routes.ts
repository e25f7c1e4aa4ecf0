import { codeRequestSchema, sessionRequestSchema } from '@vocab/core/api/account';
import { Hono } from 'hono';

import type { Database } from '../db/database';
import { limitBody, readJson } from '../http/json-body';
import { logFailure } from '../log-failure';
import { issueCode, redeemCode } from './codes';
import type { SendCode } from './send-code';
import { closeSession, openSession, requireSession } from './sessions';

export function createAccountRoutes(db: Database, sendCode: SendCode) {
  return new Hono()
    .use(limitBody(1024))
    .post('/code', async (c) => {
      const { email } = await readJson(c, codeRequestSchema);
      const code = await issueCode(db, email, Date.now());
      if (!code) {
        return c.json({ error: 'Too many codes were sent to this address. Try again in an hour.' }, 429);
      }
      try {
        await sendCode(email, code);
      } catch (error) {
        logFailure('Sending a sign-in code', error);
        return c.json({ error: 'The code could not be sent. Check the address, or try again later.' }, 503);
      }
      return c.body(null, 204);
    })
    .post('/session', async (c) => {
      const { email, code } = await readJson(c, sessionRequestSchema);
      if (!(await redeemCode(db, email, code, Date.now()))) {
        return c.json({ error: 'That code is wrong or has expired. Check it, or ask for a new one.' }, 401);
      }
      return c.json(await openSession(db, email, Date.now()));
    })
    .delete('/session', requireSession(db), async (c) => {
      await closeSession(db, c.var.caller.sessionId);
      return c.body(null, 204);
    });
}

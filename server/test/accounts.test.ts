import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { onEachDatabase } from './support/backend';
import { call, FAR_FUTURE, newEmail, signIn } from './support/client';

const passMinutes = (minutes) => vi.setSystemTime(Date.now() + minutes * 60_000);
const otherThan = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');

async function mailServer(onData) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return `smtp://127.0.0.1:${server.server.address().port}`;
}

onEachDatabase((backend) => {
  const ask = (email) => call(backend, 'POST', '/auth/code', { body: { email } });
  const enter = (email, code) => call(backend, 'POST', '/auth/session', { body: { email, code } });

  async function askedCode() {
    const email = newEmail();
    expect(await ask(email)).toEqual({ status: 204, body: '' });
    return [email, backend.codeFor(email)];
  }

  afterEach(() => {
    vi.useRealTimers();
    backend.restart();
  });

  test('a code works once, however many use it at the same moment', async () => {
    const [email, code] = await askedCode();
    const replies = await Promise.all([1, 2, 3].map(() => enter(email, code)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401, 401]);
  });

  test('an address and a code as people type them sign in to the same account', async () => {
    const { email } = await signIn(backend);
    await ask(` ${email.toUpperCase()} `);
    const { body } = await enter(email, backend.codeFor(email).replace(/.../, ' $& '));
    expect(body.proExpiresAt).toBe(FAR_FUTURE);
  });

  test('a code expires, and is no use for another address', async () => {
    const [[email, code], [other, otherCode]] = [await askedCode(), await askedCode()];
    expect((await enter(newEmail(), code)).status).toBe(401);
    passMinutes(9);
    expect((await enter(other, otherCode)).status).toBe(200);
    passMinutes(2);
    expect((await enter(email, code)).status).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong guesses the right code gets %i', async (guesses, status) => {
    const [email, code] = await askedCode();
    await Promise.all(
      Array.from({ length: guesses }, (_, index) => enter(email, otherThan(code, index + 1))),
    );
    expect((await enter(email, code)).status).toBe(status);
  });

  test('an address gets five codes an hour, whichever process is asked', async () => {
    const email = newEmail();
    const statuses = [];
    for (let count = 0; count < 6; count++) {
      statuses.push((await ask(email)).status);
      backend.restart();
    }
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    expect((await enter(email, backend.codeFor(email))).status).toBe(200);
    passMinutes(61);
    expect((await ask(email)).status).toBe(204);
  });

  test.each(['nobody', 'a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com', 7])(
    '%j is refused as an address',
    async (email) =>
      expect(await ask(email)).toMatchObject({
        status: 400,
        body: { error: expect.stringMatching(/^email: /) },
      }),
  );

  test('the database holds no address, code or token', async () => {
    const { email, token } = await signIn(backend);
    await ask(email);
    const { rows } = await backend.db.execute(sql`
      SELECT t::text FROM accounts t UNION ALL SELECT t::text FROM sessions t UNION ALL SELECT t::text FROM sign_in_codes t`);
    const cells = rows.flatMap(({ t }) => t.split(/[(,)]/));
    expect(cells.length).toBeGreaterThan(0);
    expect(cells.filter((cell) => [email, token, backend.codeFor(email)].includes(cell))).toEqual([]);
  });

  test('signing out revokes that token and no other', async () => {
    const phone = await signIn(backend);
    const tablet = await signIn(backend, phone.email);
    expect((await phone.send('DELETE', '/auth/session')).status).toBe(204);
    expect((await phone.send('GET', '/sync/pull')).status).toBe(401);
    expect((await tablet.send('GET', '/sync/pull')).status).toBe(200);
  });

  test('with SMTP_URL the code goes by mail, and not to the console', async () => {
    const mail = [];
    const SMTP_URL = await mailServer(async (stream, { envelope }, done) => {
      mail.push({ from: envelope.mailFrom.address, to: envelope.rcptTo, text: await text(stream) });
      done();
    });
    backend.restart({ SMTP_URL, MAIL_FROM: 'words@example.com' });
    const email = newEmail();
    await ask(email);
    expect(mail).toMatchObject([{ from: 'words@example.com', to: [{ address: email }] }]);
    expect(backend.printed.join()).not.toContain(email);
    expect((await enter(email, /code is (\d{6})/.exec(mail[0].text)[1])).status).toBe(200);
  });

  test('mail that is refused is reported to the learner', async () => {
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => logged.mockRestore());
    const SMTP_URL = await mailServer((stream, _, done) => text(stream).then(() => done(new Error('Full'))));
    backend.restart({ SMTP_URL, MAIL_FROM: 'words@example.com' });
    const { status, body } = await ask(newEmail());
    expect([status, body.error]).toEqual([503, expect.stringContaining('could not be sent')]);
  });
});

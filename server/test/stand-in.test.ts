import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { serve } from '@hono/node-server';
import { enrichedWordSchema, extractReplySchema, pronunciationReplySchema } from '@vocab/core/api/ai';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createStandInRoutes } from '../src/stand-in';

vi.mock('node:timers/promises', () => ({ setTimeout: vi.fn() }));

const ROUTES = [
  ['/ai/enrich', { headwords: ['apple'] }, (reply) => enrichedWordSchema.parse(reply.words[0]).definitions],
  ['/ai/extract', { image: 'AAAA' }, (reply) => extractReplySchema.parse(reply).words],
  [
    '/ai/pronunciation',
    { transcript: 'apple', phonetic: '/ˈæpəl/' },
    (reply) => pronunciationReplySchema.parse(reply).phonemes,
  ],
];

async function ask(mode, path, body) {
  const server = serve({ fetch: createStandInRoutes(mode).fetch, hostname: '127.0.0.1', port: 0 });
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return fetch(url, { method: 'POST', body: JSON.stringify(body) });
}

describe.each(ROUTES)('%s', (path, body, contentOf) => {
  test('ok answers in the real shape, without waiting', async () => {
    delay.mockReset();
    expect(contentOf(await (await ask('ok', path, body)).json())).not.toHaveLength(0);
    expect(delay).not.toHaveBeenCalled();
  });

  test('slow gives the same answer only once three seconds have passed', async () => {
    const wait = new Promise((resolve) =>
      delay.mockImplementation((ms) => new Promise((end) => resolve({ ms, end }))),
    );
    const answered = vi.fn((response) => response.json());
    const slow = ask('slow', path, body).then(answered);
    const { ms, end } = await wait;
    const prompt = await (await ask('ok', path, body)).json();
    expect([ms, answered.mock.calls]).toEqual([3000, []]);
    end();
    expect(await slow).toEqual(prompt);
  });

  test('offline drops the connection with no reply', async () => {
    await expect(ask('offline', path, body)).rejects.toMatchObject({ cause: { code: 'UND_ERR_SOCKET' } });
  });

  test('error answers 500 with a readable message', async () => {
    const response = await ask('error', path, body);
    expect([response.status, await response.json()]).toEqual([
      500,
      { error: 'The stand-in is set to fail.' },
    ]);
  });
});

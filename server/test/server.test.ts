import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { enrichedWordSchema, healthSchema } from '@vocab/core/api/ai';
import { Hono } from 'hono';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { acceptFirst } from '../src/http/accept-first';
import { limitRate } from '../src/http/rate-limit';
import { createWebAppRoutes } from '../src/http/web-app';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';

const folder = mkdtempSync(join(tmpdir(), 'vocabulary-'));
const settings = readSettings({ PORT: '0', DATA_DIR: folder });
const server = await startServer(settings);
const post = (body) => ({ method: 'POST', body: typeof body === 'string' ? body : JSON.stringify(body) });

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test('/health is uncached, cookieless and has security headers', async () => {
  const response = await fetch(`${server.url}/health`);
  expect(healthSchema.parse(await response.json()).model).toBe(false);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(response.headers.get('set-cookie')).toBeNull();
  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
});

test('/ai/enrich answers in the order asked', async () => {
  const headwords = ['banana', '???', 'Apple', 'although', 'whether', 'who', 'or'];
  const { words } = await (await fetch(`${server.url}/ai/enrich`, post({ headwords }))).json();
  expect(words.map((word) => enrichedWordSchema.parse(word).headword)).toEqual(headwords);
  expect(words.slice(0, 3).map((word) => word.status)).toEqual(['ready', 'unknown', 'ready']);
});

test.each([
  ['/ai/enrich', post('{'), 400],
  ['/ai/enrich', post({ headwords: Array(21).fill('a') }), 400],
  ['/ai/enrich', post({ headwords: ['a'.repeat(40_000)] }), 413],
  ['/ai/pronunciation', post({ transcript: 'a' }), 400],
  ['/ai/nothing', {}, 404],
])('a bad request to %s gets a JSON error (%#)', async (path, request, status) => {
  const response = await fetch(server.url + path, request);
  expect([response.status, await response.json()]).toEqual([status, { error: expect.any(String) }]);
});

test.each([
  ['small', (text) => text],
  ['large', (text) => text.padEnd(10_000)],
  ['streamed', (text) => new Blob([text]).stream()],
])('a %s body is read as UTF-8', async (_, bodyOf) => {
  const body = bodyOf(JSON.stringify({ headwords: ['café'] }));
  const response = await fetch(`${server.url}/ai/enrich`, { method: 'POST', body, duplex: 'half' });
  expect((await response.json()).words[0].headword).toBe('café');
});

test('a tiny blank photo has no words', async () => {
  const blank = sharp({ create: { width: 50, height: 50, channels: 3, background: 'white' } });
  const image = (await blank.png().toBuffer()).toString('base64');
  const response = await fetch(`${server.url}/ai/extract`, post({ image }));
  expect(await response.json()).toEqual({ words: [], lines: [] });
});

test('names a bad setting, a busy port and a folder in use', async () => {
  expect(() => readSettings({ PORT: 'abc' })).toThrow(/^PORT must be/);
  expect(() => readSettings({ MODEL_URL: 'localhost:8080' })).toThrow(/^MODEL_URL must be/);
  await expect(startServer({ ...settings, PORT: Number(new URL(server.url).port) })).rejects.toThrow(
    /already in use/,
  );
  await expect(startServer(settings)).rejects.toThrow(/Another server is using/);
});

test('the rate limit says when to try again', async () => {
  const app = new Hono().use(limitRate({ points: 1, duration: 60 }, 0)).get('/', (c) => c.text('ok'));
  expect((await app.request('/')).status).toBe(200);
  const refused = await app.request('/');
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, expect.stringMatching(/^\d+$/)]);
});

test.each([
  [0, '192.0.2.1', '192.0.2.2', 429],
  [1, '192.0.2.1', '192.0.2.2', 200],
  [1, '198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1', 429],
  [2, '192.0.2.1, 10.0.0.1', '192.0.2.2, 10.0.0.1', 200],
  [2, '198.51.100.1, 192.0.2.1, 10.0.0.1', '192.0.2.1,10.0.0.2', 429],
])(
  'behind %i proxies, after a request for "%s" one for "%s" gets %i',
  async (proxies, first, second, status) => {
    const app = new Hono().use(limitRate({ points: 1, duration: 60 }, proxies)).get('/', (c) => c.text('ok'));
    const forwardedFor = (chain) => app.request('/', { headers: { 'X-Forwarded-For': chain } });
    expect((await forwardedFor(first)).status).toBe(200);
    expect((await forwardedFor(second)).status).toBe(status);
  },
);

test('serves the browser build', async () => {
  const root = join(folder, 'web');
  mkdirSync(join(root, '_expo'), { recursive: true });
  writeFileSync(join(root, 'index.html'), 'page');
  writeFileSync(join(root, '_expo/a.js'), 'code');
  writeFileSync(join(root, '_expo/a.js.br'), brotliCompressSync('code'));
  const app = createWebAppRoutes(root);

  const script = await app.request('/_expo/a.js', { headers: { 'Accept-Encoding': 'gzip, br' } });
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('cache-control')).toContain('immutable');
  const page = await app.request('/lists/12');
  expect([await page.text(), page.headers.get('cache-control')]).toEqual(['page', 'no-cache']);
  expect((await app.request('/_expo/gone.js')).status).toBe(404);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', null],
])('a page at %s is allowed as %s', async (origin, allowed) => {
  const response = await fetch(`${server.url}/health`, { headers: { Origin: origin } });
  expect(response.headers.get('access-control-allow-origin')).toBe(allowed);
});

test('requests wait while connections keep arriving, but not for ever', async () => {
  async function arrivalsBeforeAnswer(waiting) {
    const listener = new EventEmitter();
    const accepted = acceptFirst(listener);
    let arrivals = 0;
    (function arrive() {
      listener.emit('connection');
      if (++arrivals < waiting) {
        setImmediate(arrive);
      }
    })();
    await accepted();
    return arrivals;
  }
  expect(await arrivalsBeforeAnswer(50)).toBe(50);
  expect(await arrivalsBeforeAnswer(500)).toBeLessThan(500);
});

import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test as base } from '@playwright/test';

import { answer, button, importWords, onboard, visibleText } from './learner';

const SCRIPT = /(\/_expo\/static\/js\/web\/[\w-]+)\.js/g;

/** A proxy before the real server, which can stop, fail, hang, or serve the build as a later release. */
async function startSite(server) {
  const site = { release: 1, mode: 'up' };
  const proxy = createServer(async (request, response) => {
    if (site.mode === 'stopped') {
      return request.socket.destroy();
    }
    if (site.mode !== 'up') {
      return site.mode === 'failing' && response.writeHead(502).end('Bad gateway');
    }
    const body = request.method === 'POST' ? Buffer.concat(await request.toArray()) : undefined;
    // Only this release's scripts exist.
    const path = request.url.replace(`.r${site.release}.js`, '.js');
    const reply = await fetch(server + path, { method: request.method, body });
    const type = reply.headers.get('content-type');
    const content = /html|javascript/.test(type)
      ? (await reply.text())
          .replace(SCRIPT, `$1.r${site.release}.js`)
          .replaceAll('revision:"', `revision:"r${site.release}`)
      : Buffer.from(await reply.arrayBuffer());
    // With no HTTP cache, only the service worker can be what answers.
    response.writeHead(reply.status, { 'Content-Type': type, 'Cache-Control': 'no-store' }).end(content);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const close = () => proxy.close().closeAllConnections();
  return Object.assign(site, { url: `http://127.0.0.1:${proxy.address().port}`, close });
}

const test = base.extend({
  site: async ({ browserName: _ }, provide, { project }) => {
    const site = await startSite(project.use.baseURL);
    await provide(site);
    site.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

const releaseOf = async (page) => /\.r(\d)\.js/.exec(await page.content())[1];
const keptPaths = (page) =>
  page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

async function visit(page) {
  await onboard(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await importWords(page, 'apple');
  await expect(visibleText(page, /fruit/)).toBeVisible();
}

async function study(page) {
  await page.goto('/learn');
  await answer(page, 'Knew it');
  await page.goto('/');
  await expect(page.getByTestId('streak')).toHaveText('1');
}

/** The charts' code is fetched only now. */
async function openChart(page) {
  await page.getByRole('tab', { name: /Stats/ }).click();
  const chart = page.getByRole('img', { name: /^Reviews/ });
  await expect(chart.locator('path').first()).toBeAttached();
}

test('after one visit, the app opens, reviews and draws charts with no server', async ({ page, site }) => {
  await visit(page);
  site.mode = 'stopped';
  await study(page);
  await openChart(page);
});

test('the app opens behind a proxy that fails or hangs', async ({ page, site }) => {
  await visit(page);
  for (const mode of ['failing', 'hanging']) {
    site.mode = mode;
    await page.goto('/');
    await expect(button(page, 'Learn new')).toBeVisible();
  }
});

test('the API is never answered from the browser', async ({ page, site }) => {
  await visit(page);
  const paths = ['/health', '/sync/pull?since=0', '/auth/session', '/ai/enrich'];
  const areAnswered = () =>
    page.evaluate(
      async (all) => (await Promise.allSettled(all.map((path) => fetch(path)))).map(({ status }) => status),
      paths,
    );
  expect(await areAnswered()).toEqual(paths.map(() => 'fulfilled'));
  site.mode = 'stopped';
  expect(await areAnswered()).toEqual(paths.map(() => 'rejected'));
  await expect(page.goto('/health')).rejects.toThrow(/net::ERR/);
});

test('a new release shows on the next load, and then replaces the kept one', async ({ page, site }) => {
  await visit(page);
  site.release = 2;
  await page.goto('/');
  expect(await releaseOf(page)).toBe('2');
  await expect.poll(async () => (await keptPaths(page)).join()).not.toContain('.r1.js');

  site.mode = 'stopped';
  await study(page);
  expect(await releaseOf(page)).toBe('2');
});

test('a new release leaves an open tab working', async ({ page, context, site }) => {
  await visit(page);
  await study(page);
  site.release = 2;
  const second = await context.newPage();
  await second.goto('/');
  const isWaiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
  await expect.poll(isWaiting).toBe(true);
  // Long enough for both tabs to have told the new worker what they run.
  await page.waitForTimeout(2000);

  await openChart(page);
  expect([await releaseOf(page), await releaseOf(second), await isWaiting()]).toEqual(['1', '2', true]);
});

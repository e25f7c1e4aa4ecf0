import { readFileSync } from 'node:fs';

import { parseList } from '@vocab/core/import/parse-list';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { createPhotoRoutes } from '../../src/photo/routes';

const WORDS = 'otter|willow|pebble|current|set out|heron|bridge|shallow|paddle|far-off'.split('|');
const fixture = (name: string) => readFileSync(new URL(name, import.meta.url));
const page = fixture('two-columns.png');
const blank = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background: '#ddd' } });

const photos = createPhotoRoutes();
afterAll(photos.close);

async function extract(file: Buffer, { routes } = photos) {
  const body = JSON.stringify({ image: file.toString('base64') });
  const response = await routes.request('/ai/extract', { method: 'POST', body });
  return { status: response.status, ...(await response.json()) };
}

test('unfolds columns, and keeps the title and meanings', async () => {
  const { words, lines } = await extract(page);
  const list = parseList(lines.join('\n'));
  expect(words).toEqual(WORDS);
  expect(list.title).toBe('By the river');
  expect(list.entries[1]).toMatchObject({ text: 'otter', note: 'nutria' });
});

test('reads a ruled table, and makes no notes from a script it cannot read', async () => {
  expect((await extract(fixture('chinese-table.png'))).lines).toEqual(['# By the river', ...WORDS]);
});

test.each([
  ['tilted', sharp(page).rotate(8, { background: '#444' })],
  ['sideways', sharp(page).rotate(90)],
  ['upside down', sharp(page).rotate(180)],
  ['dim', sharp(page).linear(0.35, 20)],
  ['light on dark', sharp(page).negate({ alpha: false })],
])('reads a page that is %s', async (_, image) => {
  expect((await extract(await image.jpeg().toBuffer())).words).toEqual(WORDS);
});

test.each([1, 20, 800])('finds nothing on a blank page of %i pixels', async (side) => {
  expect(await extract(await blank(side).jpeg().toBuffer())).toEqual({ status: 200, words: [], lines: [] });
});

test.each([
  ['text', async () => Buffer.from('otter'), 415, 'not a picture'],
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, 'not a picture'],
  ['a cut-off file', async () => page.subarray(0, 600), 400, 'damaged'],
  ['too many pixels', () => blank(7500).png().toBuffer(), 413, 'megapixels'],
  ['too many bytes', async () => Buffer.alloc(10 * 2 ** 20), 413, 'larger than'],
])('refuses %s', async (_, make, status, reason) => {
  expect(await extract(await make())).toEqual({ status, error: expect.stringContaining(reason) });
});

test('turns photos away when the queue is full', async () => {
  const small = createPhotoRoutes({ workers: 1, waiting: 1, idleMs: 1000, jobMs: 50_000 });
  const replies = await Promise.all([1, 2, 3].map(() => extract(page, small)));
  await small.close();
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 503]);
});

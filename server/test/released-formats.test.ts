// The fixtures are dumps of what each released format stored. Never regenerate them.
import { readFileSync } from 'node:fs';

import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createApp } from '../src/app';
import { migrate } from '../src/db/migrate';
import { readCachedCards } from '../src/enrichment/model/card-cache';
import { readSettings } from '../src/settings';
import { signIn } from './support/client';

test.each([
  [1, { words: [], reviews: 0, deleted: 0 }],
  [2, { words: ['apple', 'café', 'look after'], reviews: 7, deleted: 1 }],
])('a database of format %i opens whole', async (format, expected) => {
  const client = new PGlite();
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => client.close().then(log.mockRestore));
  await client.exec(readFileSync(new URL(`fixtures/database-${format}.sql`, import.meta.url), 'utf8'));
  const db = drizzle(client);
  await migrate(db);

  expect((await readCachedCards(db, ['petrichor'])).get('petrichor').mnemonic).toBe(
    'A petri dish of wet earth.',
  );
  const { request } = createApp(readSettings({ AI_STAND_IN: 'ok' }), db).routes;
  const backend = { fetch: request, codeFor: () => log.mock.lastCall[0].slice(-6) };
  const { words, reviews, deleted } = await (await signIn(backend, 'learner@example.com')).pull();
  expect({
    words: words.map((word) => word.headword).sort(),
    reviews: reviews.length,
    deleted: deleted.length,
  }).toEqual(expected);
});

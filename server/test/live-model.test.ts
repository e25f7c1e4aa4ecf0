import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { openDatabase } from '../src/db/database';
import { Enricher } from '../src/enrichment/enricher';
import { Library } from '../src/enrichment/library/library';
import { checkedRoots } from '../src/enrichment/model/checked-roots';
import { LiveModel } from '../src/enrichment/model/live-model';

const folder = mkdtempSync(join(tmpdir(), 'vocabulary-'));
const database = await openDatabase({ DATA_DIR: folder });
let calls;
let answer;
const modelServer = createServer(async (request, response) => {
  const { headword } = JSON.parse((await json(request)).messages[3].content);
  calls.push(headword);
  const content = answer(headword);
  if (content !== undefined) {
    response.end(JSON.stringify({ choices: [{ message: { content } }] }));
  }
});
await once(modelServer.listen(0, '127.0.0.1'), 'listening');

const good = (word, changes = {}) =>
  JSON.stringify({
    senses: [{ partOfSpeech: 'noun', definition: 'a small thing', example: `We saw a ${word} today.` }],
    parts: [],
    mnemonic: `A sound link for ${word}, take ${calls.length}.`,
    synonyms: ['object'],
    antonyms: [],
    ...changes,
  });

function enricher(timeoutMs) {
  const url = `http://127.0.0.1:${modelServer.address().port}`;
  return new Enricher(new Library([]), new LiveModel({ url, timeoutMs }, database.db));
}

const settled = (from, headword, fresh) =>
  vi.waitFor(async () => {
    const [word] = await from.enrich([headword], fresh);
    expect(word.status).not.toBe('working');
    return word;
  }, 20_000);

beforeEach(() => {
  calls = [];
  answer = good;
});

afterAll(async () => {
  modelServer.close().closeAllConnections();
  await database.close();
  rmSync(folder, { recursive: true });
});

test('gives a draft, shares one job, and keeps the card across a restart', async () => {
  const first = enricher();
  const [[draft]] = await Promise.all([first.enrich(['limpet', 'Limpet']), first.enrich(['limpets'])]);
  expect(draft).toMatchObject({ status: 'working', source: 'dictionary' });
  expect(draft.definitions[0]).toMatch(/shell/);
  expect(await settled(first, 'limpets')).toMatchObject({ source: 'model', form: 'plural of limpet' });
  expect((await enricher().enrich(['limpet']))[0]).toMatchObject({ status: 'ready', source: 'model' });
  expect(calls).toEqual(['limpet']);
});

test('hands out a fresh card once, and writes another for the next Regenerate', async () => {
  const from = enricher();
  expect((await settled(from, 'tureen', true)).mnemonic).toMatch(/take 1/);
  expect((await settled(from, 'tureen', true)).mnemonic).toMatch(/take 2/);
});

test('retries a failing field, then drops it', async () => {
  answer = (word) => good(word, { mnemonic: '', synonyms: ['object', 'flurbish'] });
  expect(await settled(enricher(), 'gusset')).toMatchObject({
    source: 'model',
    mnemonic: null,
    synonyms: ['object'],
  });
  expect(calls).toHaveLength(2);
});

test.each([
  ['is cut off', (word) => good(word).slice(0, 80)],
  ['is empty', (word) => good(word, { senses: [], mnemonic: '' })],
  ['has wrong types', (word) => good(word, { senses: 'none' })],
  ['never comes', () => undefined],
])('gives the dictionary card when the answer %s', async (_, reply) => {
  answer = reply;
  expect(await settled(enricher(500), 'oxbow')).toMatchObject({ status: 'ready', source: 'dictionary' });
});

test('never asks the model about a misspelling', async () => {
  expect((await settled(enricher(), 'recieve')).status).toBe('unknown');
  expect(calls).toEqual([]);
});

test.each([
  ['interject', 'inter:between ject:throw', 'inter- (between) + ject (throw)'],
  ['interject', 'inter:between ject:dance', null],
  ['interject', 'ex:out ject:throw', null],
  ['carpet', 'car:vehicle pet:animal', null],
  ['mother', 'moth:insect er:one', null],
])('the roots of %s from "%s" are %s', (word, claim, roots) => {
  const parts = claim.split(' ').map((pair) => ({ part: pair.split(':')[0], meaning: pair.split(':')[1] }));
  expect(checkedRoots(word, parts)).toBe(roots);
});

import { startEnrichmentQueue } from '@/services/enrichment/queue';
import { deleteWord, editWord, loadWord, retryCards } from '@/services/words';
import { useEnrichmentStalled } from '@/state/enrichment';

import { cardFor, healthy, offline, server } from '../fakes/server';
import { importWords, launch, madeUpWords, wordsOf } from '../support/learner';

let queue;

beforeEach(async () => {
  await launch();
  queue = startEnrichmentQueue(() => undefined);
});
afterEach(() => queue.stop());

async function runQueue(ms = 0) {
  queue.wake();
  await jest.advanceTimersByTimeAsync(ms);
}

const withStatus = async ([{ listId }], status) =>
  (await wordsOf(listId)).filter((word) => word.enrichStatus === status).map((word) => word.headword);
const asked = () => server.requests.flatMap(({ body }) => body.headwords);

test('offline words stay pending however long it lasts, and are done on reconnecting', async () => {
  const words = await importWords(madeUpWords(5));
  server.reply = offline;
  await runQueue(3_600_000);
  expect(await withStatus(words, 'pending')).toHaveLength(5);
  expect(useEnrichmentStalled.getState()).toBe(true);

  server.reply = healthy;
  await runQueue();
  expect(await withStatus(words, 'done')).toHaveLength(5);
  expect(useEnrichmentStalled.getState()).toBe(false);
});

test('a request carries the headwords and nothing else of the learner’s', async () => {
  const [word] = await importWords(['thrive']);
  await editWord(word.id, { note: 'my own note' });
  await runQueue();

  const [{ config, body }] = server.requests;
  expect(body).toEqual({ headwords: ['thrive'] });
  expect(config).toMatchObject({ url: '/ai/enrich', withCredentials: false });
  expect(Object.keys(config.headers.toJSON())).toEqual(['Accept', 'Content-Type']);
});

test('a word edited, respelt or deleted while its batch is in flight stays that way', async () => {
  const [edited, respelt, deleted] = await importWords(['thrive', 'recieve', 'wilt']);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  server.reply = (body) => held.then(() => healthy(body));
  await runQueue();
  expect(asked()).toHaveLength(3);

  await editWord(edited.id, { card: { mnemonic: 'A hive thrives.' } });
  await editWord(respelt.id, { headword: 'receive' });
  await deleteWord(deleted.id);
  release();
  await jest.advanceTimersByTimeAsync(0);

  expect(await wordsOf(edited.listId)).toMatchObject([
    {
      enrichStatus: 'done',
      card: { mnemonic: 'A hive thrives.', definitions: cardFor('thrive').definitions },
    },
    { enrichStatus: 'done', card: { definitions: cardFor('receive').definitions } },
  ]);
});

test('a 429 on batch 3 of 25 pauses the queue, which resumes after a restart and resends no done word', async () => {
  const words = await importWords(madeUpWords(500));
  server.reply = (body) =>
    server.requests.length === 3 ? { status: 429, headers: { 'retry-after': '60' } } : healthy(body);
  await runQueue();
  const sent = server.requests.length;
  await runQueue(59_000);
  expect(server.requests).toHaveLength(sent);
  const pending = await withStatus(words, 'pending');
  expect(pending).toHaveLength(500 - 20 * (sent - 1));

  queue.stop();
  await launch();
  Object.assign(server, { requests: [], reply: healthy });
  queue = startEnrichmentQueue(() => undefined);
  await runQueue();
  expect(asked()).toEqual(pending);
  expect(await withStatus(words, 'done')).toHaveLength(500);
});

test('a long run of 429s backs off, fails no word and ends by itself', async () => {
  const words = await importWords(['thrive']);
  server.reply = () => ({ status: 429 });
  await runQueue(600_000);
  expect(server.requests.length).toBeLessThan(20);

  server.reply = healthy;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await withStatus(words, 'done')).toEqual(['thrive']);
});

const spoilFirst = (changes) => (cards) => ({
  words: cards.map((card) => (card.headword === 'worda' ? { ...card, ...changes } : card)),
});

test.each([
  ['is cut short', 0, (cards) => JSON.stringify({ words: cards }).slice(0, -30)],
  ['is a web page', 0, () => '<html>Sign in to the Wi-Fi</html>'],
  ['is null', 0, () => null],
  ['leaves one out', 19, (cards) => ({ words: cards.filter((card) => card.headword !== 'worda') })],
  ['is reordered', 20, (cards) => ({ words: cards.reverse() })],
  ['has a field of the wrong type', 19, spoilFirst({ definitions: 'text' })],
  ['answers a word that was not asked', 19, spoilFirst({ headword: 'stranger' })],
  ['has a card with empty fields', 19, spoilFirst({ definitions: [], mnemonic: null })],
])('where the reply %s, %i of 20 words are done and Retry gets the rest', async (_, done, spoil) => {
  const words = await importWords(madeUpWords(20));
  server.reply = (body) => ({ data: spoil(healthy(body).data.words) });
  await runQueue(60_000);
  expect(await withStatus(words, 'done')).toEqual(madeUpWords(done, 20 - done));
  expect(await withStatus(words, 'failed')).toEqual(madeUpWords(20 - done));

  server.reply = healthy;
  await retryCards({ listId: words[0].listId });
  await runQueue();
  expect(await wordsOf(words[0].listId)).toMatchObject(
    words.map(({ headword }) => ({
      enrichStatus: 'done',
      card: { definitions: cardFor(headword).definitions },
    })),
  );
});

test('a server error is tried four times, and then the word is failed', async () => {
  const [word] = await importWords(['thrive']);
  server.reply = () => ({ status: 500 });
  await runQueue(600_000);

  expect(server.requests).toHaveLength(4);
  expect(await loadWord(word.id)).toMatchObject({ enrichStatus: 'failed', failure: { cause: 'error' } });
});

test('a draft is shown while the word stays pending, and an unknown word keeps its suggestions', async () => {
  const words = await importWords(['thrive', 'recieve']);
  const draft = cardFor('thrive', { status: 'working', source: 'dictionary' });
  const unknown = cardFor('recieve', { status: 'unknown', definitions: [], suggestions: ['receive'] });
  server.reply = () => ({ data: { words: [draft, unknown] } });
  await runQueue();
  expect(await wordsOf(words[0].listId)).toMatchObject([
    { enrichStatus: 'pending', card: { definitions: draft.definitions } },
    { enrichStatus: 'failed', failure: { cause: 'unknown', suggestions: ['receive'] } },
  ]);

  server.reply = healthy;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await withStatus(words, 'done')).toEqual(['thrive']);
});

import { EMPTY_CARD } from '@vocab/core/card';
import { expect, test } from 'vitest';

import { onEachDatabase } from '../server/test/support/backend';
import { newDevice, signedInDevices, sync } from './device';

const HOUR_MS = 3_600_000;

onEachDatabase((backend) => {
  /** Two devices that both hold one list. */
  async function inStep() {
    const [a, b] = await signedInDevices(backend, 2);
    const words = await a.importWords('apple', 'banana');
    await sync(a, b, a);
    return { a, b, word: words[0] };
  }

  const edit = (device, { id }) => device.editWord(id, { card: { mnemonic: 'Changed' } });
  const enrich = (device, { id }) =>
    device.write(({ db }) =>
      device.storeEnriched(db, [
        {
          id,
          card: { ...EMPTY_CARD, mnemonic: 'Changed' },
          source: 'library',
          enrichStatus: 'done',
          failure: null,
        },
      ]),
    );

  test.each([
    ['an edit', 'review', edit],
    ['an edit', 'change', edit],
    ['a card', 'review', enrich],
    ['a card', 'change', enrich],
  ])('a review and %s on another device both survive, the %s syncing first', async (_, first, change) => {
    const { a, b, word } = await inStep();
    await a.answer(word, true);
    await change(b, word);
    await (first === 'review' ? sync(a, b, a) : sync(b, a, b));
    for (const device of [a, b]) {
      expect(await device.loadWord(word.id)).toMatchObject({ step: 1, card: { mnemonic: 'Changed' } });
    }
  });

  test('a card that arrives late does not replace an edit made elsewhere', async () => {
    const { a, b, word } = await inStep();
    await a.editWord(word.id, { card: { mnemonic: 'Mine' } });
    await enrich(b, word);
    await sync(a, b, a);
    expect((await b.loadWord(word.id)).card.mnemonic).toBe('Mine');
  });

  test('a deleted word is gone everywhere, even after a stale device has edited it', async () => {
    const { a, b, word } = await inStep();
    await a.deleteWord(word.id);
    await sync(a);
    expect(await a.read(a.hasUnsent)).toBe(false);
    await edit(b, word);
    await sync(b, a);
    expect([await a.headwords(), await b.headwords()]).toEqual([['banana'], ['banana']]);
  });

  test('a word deleted while a pull is on its way does not come back', async () => {
    const { a, b, word } = await inStep();
    await edit(b, word);
    await sync(b);
    a.during('/sync/pull', () => a.deleteWord(word.id));
    await sync(a, b);
    expect([await a.headwords(), await b.headwords()]).toEqual([['banana'], ['banana']]);
  });

  test('an edit made while a push is on its way is sent too', async () => {
    const { a, b, word } = await inStep();
    await a.answer(word, true);
    a.during('/sync/push', () => edit(a, word));
    await sync(a, b);
    expect((await b.loadWord(word.id)).card.mnemonic).toBe('Changed');
  });

  test.each(['deletion', 'word'])(
    'a word added to a list that was deleted elsewhere is never counted as due, the %s syncing first',
    async (first) => {
      const { a, b, word } = await inStep();
      await a.deleteList(word.listId);
      await b.addWord(word.listId, 'cherry');
      await b.answer((await b.loadListWords(word.listId, 'all', 'cherry', 1))[0], false);
      expect((await b.loadToday(b.now().day)).due).toBe(1);
      await (first === 'deletion' ? sync(a, b, a) : sync(b, a, b));
      for (const device of [a, b]) {
        expect(await device.headwords()).toEqual([]);
        expect((await device.loadToday(device.now().day)).due).toBe(0);
      }
    },
  );

  test.each([1, -1])('with a clock %i h off, no change is missed and the last edit wins', async (hours) => {
    const { a, b, word } = await inStep();
    b.handset.clockOffset = hours * HOUR_MS;
    for (const [turn, [writer, reader]] of [
      [b, a],
      [a, b],
      [b, a],
      [a, b],
    ].entries()) {
      await writer.editWord(word.id, { note: `Turn ${turn}` });
      await writer.saveSettings({ dailyGoal: 30 + turn });
      await sync(writer, reader);
      expect((await reader.loadWord(word.id)).note).toBe(`Turn ${turn}`);
      expect(reader.settings().dailyGoal).toBe(30 + turn);
    }
  });

  test('undo takes back an answer that has already synced', async () => {
    const { a, b, word } = await inStep();
    const given = await a.answer(word, true);
    await sync(a, b);
    await a.undoAnswer(given);
    await sync(a, b);
    expect(await b.loadWord(word.id)).toMatchObject({ stage: 'new' });
    expect((await b.records()).reviews).toEqual([]);
  });

  test('a new phone takes the account’s settings and Pro, and keeps what is its own', async () => {
    const [a] = await signedInDevices(backend, 1);
    await a.saveSettings({ dailyGoal: 45, reminderTag: 'a-only' });
    await sync(a);
    const b = await newDevice(backend, { pro: false });
    await b.saveSettings({ dailyGoal: 10, theme: 'dark' });
    await b.signInAs(a.settings().account.email);
    await sync(b, a);
    expect(b.settings()).toMatchObject({
      dailyGoal: 45,
      reminderTag: null,
      proExpiresAt: a.settings().proExpiresAt,
    });
    expect(a.settings()).toMatchObject({ dailyGoal: 45, theme: 'dark' });
  });

  test('words from before the first sign-in arrive whole, over several pages', async () => {
    const [b] = await signedInDevices(backend, 1);
    const a = await newDevice(backend);
    const headwords = Array.from({ length: 500 }, (_, index) =>
      String(index).replace(/\d/g, (digit) => 'abcdefghij'[digit]),
    );
    for (let list = 0; list < 5; list++) {
      await a.answer((await a.importWords(...headwords))[0], true);
    }
    await a.signInAs(b.settings().account.email);
    await sync(a, b);
    expect(b.requests.filter((path) => path === '/sync/pull')).toHaveLength(3);
    expect(await b.records()).toEqual(await a.records());
    expect(await b.loadLists()).toEqual(await a.loadLists());
  });

  test('a note of the greatest length that ends in half an emoji syncs', async () => {
    const { a, b } = await inStep();
    const entries = [{ text: 'cherry', note: `${'\\ud83d'.padEnd(499, 'x')}\ud83d` }];
    await a.confirmImport({ listId: crypto.randomUUID(), name: 'Notes', source: 'text', entries });
    await sync(a, b);
    expect((await b.records()).words.map((word) => word.note)).toContain(entries[0].note.toWellFormed());
  });

  test('a backup brings back a deleted list on every device', async () => {
    const { a, b, word } = await inStep();
    await a.saveBackup();
    await a.deleteList(word.listId);
    await sync(a, b);
    await a.restore('merge');
    await sync(a, b);
    expect([await a.headwords(), await b.headwords()]).toEqual([
      ['apple', 'banana'],
      ['apple', 'banana'],
    ]);
  });

  test('a word that an old backup revives keeps the progress that another device still holds', async () => {
    const { a, b, word } = await inStep();
    await a.saveBackup();
    await b.answer(word, true);
    await sync(b, a);
    await a.deleteWord(word.id);
    await sync(a);
    await a.restore('merge');
    await sync(a, b, b, a);
    expect([(await a.loadWord(word.id)).step, (await b.loadWord(word.id)).step]).toEqual([1, 1]);
  });

  test('replacing with a backup is not undone by the cloud', async () => {
    const { a, b, word } = await inStep();
    await a.saveBackup();
    await b.answer(word, true);
    await b.importWords('cherry');
    await sync(b, a);
    await a.restore('replace');
    await sync(a, b);
    expect(await b.records()).toEqual(await a.records());
    expect((await b.records()).words).toMatchObject([{ stage: 'new' }, { stage: 'new' }]);
  });
});

import { randomUUID } from 'node:crypto';

import { SYNC_PAGE } from '@vocab/core/api/sync';
import { EMPTY_CARD } from '@vocab/core/card';
import { NEW_PROGRESS } from '@vocab/core/schedule';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { onEachDatabase } from './support/backend';
import { call, newEmail, newList, signIn } from './support/client';

const newWord = (list, changes) => ({
  id: randomUUID(),
  listId: list.id,
  headword: 'apple',
  position: 1,
  createdAt: 1,
  note: null,
  card: EMPTY_CARD,
  edited: [],
  source: null,
  enrichStatus: 'pending',
  failure: null,
  contentAt: 1,
  ...NEW_PROGRESS,
  progressAt: 1,
  ...changes,
});

onEachDatabase((backend) => {
  async function twoDevices() {
    const first = await signIn(backend);
    return [first, await signIn(backend, first.email)];
  }

  test.each([
    ['POST', '/sync/push'],
    ['GET', '/sync/pull'],
    ['PUT', '/sync/plan'],
    ['DELETE', '/sync/all'],
  ])('%s %s needs a token', async (method, path) => {
    expect((await call(backend, method, path)).status).toBe(401);
    expect((await call(backend, method, path, { token: 'made-up' })).status).toBe(401);
  });

  test('a change reaches other devices once, exactly as typed, and is not echoed', async () => {
    const [phone, tablet] = await twoDevices();
    const list = newList({ name: `'); DROP TABLE records; -- "\\` });
    const word = newWord(list, { note: '\u0000 \ud83d 苹果 😀 \\u0000' });
    await phone.push({ lists: [list], words: [word] });
    expect(await tablet.pull()).toMatchObject({ lists: [list], words: [word], more: false });
    expect((await tablet.pull()).words).toEqual([]);
    expect((await phone.pull()).words).toEqual([]);
  });

  test('no account can read, change or delete the records of another', async () => {
    const [owner, other] = [await signIn(backend), await signIn(backend)];
    const list = newList();
    await owner.push({ lists: [list] });
    expect((await other.pull()).lists).toEqual([]);
    await other.push({ lists: [{ ...list, name: 'Taken', updatedAt: 9 }] });
    await other.push({ deleted: [{ kind: 'lists', id: list.id }] });
    await other.send('DELETE', '/sync/all');
    expect(await (await signIn(backend, owner.email)).pull()).toMatchObject({ lists: [list], deleted: [] });
  });

  test('a version that loses, or ties, is answered with the one that stands', async () => {
    const [phone, tablet] = await twoDevices();
    const list = newList({ updatedAt: 5 });
    await phone.push({ lists: [list] });
    await tablet.pull();
    for (const updatedAt of [4, 5]) {
      await tablet.push({ lists: [{ ...list, name: 'Stale', updatedAt }] });
      expect((await tablet.pull()).lists).toEqual([list]);
    }
  });

  test('pages are full, in order, and each word comes with its list', async () => {
    const [phone, tablet] = await twoDevices();
    const list = newList();
    const words = Array.from({ length: SYNC_PAGE + 1 }, () => newWord(list));
    await phone.push({ lists: [list], words: words.slice(0, SYNC_PAGE) });
    await phone.push({ lists: [list], words: words.slice(SYNC_PAGE) });
    const renamed = { ...list, name: 'Renamed', updatedAt: 2 };
    await phone.push({ lists: [renamed] });
    const pages = [await tablet.pull(), await tablet.pull()];
    expect(pages).toMatchObject([true, false].map((more) => ({ more, lists: [renamed] })));
    expect(pages.flatMap((page) => page.words.map((word) => word.id))).toEqual(words.map((word) => word.id));
  });

  test('deleting a list takes the text of its words off the server', async () => {
    const phone = await signIn(backend);
    const list = newList();
    await phone.push({ lists: [list], words: [newWord(list, { headword: 'confidential' })] });
    const holding = async () =>
      (await backend.db.execute(sql`SELECT 1 FROM records WHERE json LIKE '%confidential%'`)).rows.length;
    expect(await holding()).toBe(1);
    await phone.push({ deleted: [{ kind: 'lists', id: list.id }] });
    expect(await holding()).toBe(0);
  });

  test('a restore undoes a deletion once, and sending it again does not', async () => {
    const [phone, tablet] = await twoDevices();
    const list = newList();
    const deleted = [{ kind: 'lists', id: list.id }];
    const restore = { lists: [list], restored: [{ ...deleted[0], restore: randomUUID() }] };
    await phone.push({ deleted });
    await phone.push(restore);
    expect(await tablet.pull()).toMatchObject({ lists: [list], deleted: [] });
    await tablet.push({ deleted });
    await phone.push(restore);
    expect(await phone.pull()).toMatchObject({ lists: [], deleted });
  });

  test('past its expiry an account gets 403, and may still wipe', async () => {
    const phone = await signIn(backend, newEmail(), Date.now() - 1);
    expect((await phone.push({})).status).toBe(403);
    expect((await phone.send('GET', '/sync/pull')).status).toBe(403);
    expect((await phone.send('DELETE', '/sync/all')).status).toBe(204);
  });

  test('a device without Pro does not shorten the plan', async () => {
    const phone = await signIn(backend);
    const tablet = await signIn(backend, phone.email, null);
    expect((await tablet.push({})).status).toBe(204);
  });

  test('a wipe refuses older pushes, and sent again spares newer ones', async () => {
    const [phone, tablet] = await twoDevices();
    const wipe = () => phone.send('DELETE', '/sync/all?wipe=3f0e5a52-3c55-4f0b-8d52-6a1c2f9b7e10');
    const [old, fresh] = [newList(), newList()];
    await phone.push({ lists: [old] });
    await wipe();
    expect((await tablet.push({ lists: [old] })).status).toBe(409);
    await tablet.push({ lists: [fresh], generation: (await tablet.pull()).generation });
    await wipe();
    expect((await phone.pull()).lists).toEqual([fresh]);
  });

  test('a full account takes deletions and nothing more', async () => {
    const phone = await signIn(backend);
    const list = newList();
    await phone.push({ lists: [list] });
    await backend.db.execute(
      sql`UPDATE accounts SET stored_size = 1e9 WHERE id = (SELECT max(id) FROM accounts)`,
    );
    expect((await phone.push({ lists: [newList()] })).status).toBe(413);
    expect((await phone.push({ deleted: [{ kind: 'lists', id: list.id }] })).status).toBe(204);
  });

  test.each([
    ['a word without its list', { words: [newWord(newList())] }],
    ['a setting out of range', { settings: [{ id: 'dailyGoal', value: 0, updatedAt: 1 }] }],
    ['a setting of one device', { settings: [{ id: 'account', value: null, updatedAt: 1 }] }],
    ['too many records', { lists: Array.from({ length: SYNC_PAGE + 1 }, newList) }],
  ])('a push with %s is refused whole', async (_, changes) => {
    const [phone, tablet] = await twoDevices();
    expect((await phone.push({ lists: [newList()], ...changes })).status).toBe(400);
    expect((await tablet.pull()).lists).toEqual([]);
  });

  test('`since` must be a time', async () => {
    const { status, body } = await (await signIn(backend)).send('GET', '/sync/pull?since=yesterday');
    expect([status, body.error]).toEqual([400, expect.stringMatching(/^since: /)]);
  });
});

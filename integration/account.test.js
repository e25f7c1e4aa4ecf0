import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { onEachDatabase } from '../server/test/support/backend';
import { call, FAR_FUTURE, newEmail, signIn } from '../server/test/support/client';
import { newDevice, signedInDevices, sync } from './device';

onEachDatabase((backend) => {
  const tokenOf = (device) => device.phone.keychain.get('sync-token');
  const accepts = async (token) => (await call(backend, 'GET', '/sync/pull', { token })).status !== 401;
  const inCloud = async (email) =>
    (await (await signIn(backend, email)).pull()).words.map((word) => word.headword);

  async function withApple(count) {
    const devices = await signedInDevices(backend, count);
    await devices[0].importWords('apple');
    await sync(...devices);
    return [devices[0].settings().account.email, ...devices];
  }

  test('without an account nothing is sent, or noted for sending', async () => {
    const device = await newDevice(backend);
    device.phone.keychain.set('sync-token', 'from before a reinstall');
    await device.importWords('apple');
    expect(await device.exchange()).toBe('idle');
    expect([device.requests, await device.read(device.hasUnsent), tokenOf(device)]).toEqual([
      [],
      false,
      undefined,
    ]);
  });

  test('without Pro no record leaves the device, and with it the queue goes', async () => {
    const device = await newDevice(backend, { pro: false });
    await device.signInAs(newEmail());
    await device.importWords('apple');
    expect(await device.exchange()).toBe('paused');
    expect(device.requests).not.toContain('/sync/push');
    await device.saveSettings({ proExpiresAt: FAR_FUTURE });
    expect(await device.exchange()).toBe('synced');
    expect(await inCloud(device.settings().account.email)).toEqual(['apple']);
  });

  test('a 403 pauses sync and keeps the lists', async () => {
    const device = await newDevice(backend, { pro: false });
    await device.signInAs(newEmail());
    // By its own slow clock, this device is still Pro.
    device.handset.clockOffset = -120_000;
    await device.saveSettings({ proExpiresAt: Date.now() - 60_000 });
    await device.importWords('apple');
    expect(await device.exchange()).toBe('paused');
    expect([await device.headwords(), await device.read(device.hasUnsent)]).toEqual([['apple'], true]);
  });

  test('a 401 asks for sign-in, and the changes made meanwhile then go', async () => {
    const [email, device] = await withApple(1);
    await call(backend, 'DELETE', '/auth/session', { token: tokenOf(device) });
    await device.importWords('banana');
    await sync(device);
    expect(device.settings().account.state).toBe('expired');
    await device.signInAs(email);
    await sync(device);
    expect(await inCloud(email)).toEqual(['apple', 'banana']);
  });

  test('signing out offline revokes the token later, and a deletion made while out still syncs', async () => {
    const [email, device] = await withApple(1);
    const token = tokenOf(device);
    device.offline = true;
    await device.signOut();
    await expect(device.exchange()).rejects.toThrow('can’t be reached');
    device.offline = false;
    await sync(device);
    expect([await accepts(token), tokenOf(device), await device.headwords()]).toEqual([
      false,
      undefined,
      ['apple'],
    ]);

    await device.deleteList((await device.loadLists())[0].id);
    await device.signInAs(email);
    await sync(device);
    expect(await inCloud(email)).toEqual([]);
  });

  test.each([
    ['upload', ['apple']],
    ['discard', []],
  ])('signing in as someone else sends nothing until they choose to %s', async (choice, expected) => {
    const [first, device] = await withApple(1);
    const second = newEmail();
    await device.signOut();
    await device.signInAs(second);
    expect(await device.exchange()).toBe('idle');
    expect(await inCloud(second)).toEqual([]);
    await device.settleOwnWords(choice);
    await sync(device);
    expect([await inCloud(second), await device.headwords()]).toEqual([expected, expected]);
    expect(await inCloud(first)).toEqual(['apple']);
  });

  test('delete-all wipes the device at once, then the cloud, then the token, and a stale device follows', async () => {
    const [email, a, b] = await withApple(2);
    const token = tokenOf(a);
    a.offline = true;
    await a.deleteAllData();
    await a.openLearnerData();
    await expect(a.exchange()).rejects.toThrow();
    expect([await a.headwords(), tokenOf(a), await inCloud(email)]).toEqual([[], token, ['apple']]);

    a.offline = false;
    await sync(a, b, b);
    expect([await accepts(token), tokenOf(a), a.settings().account]).toEqual([false, undefined, null]);
    expect([await inCloud(email), await b.headwords()]).toEqual([[], []]);

    await b.importWords('cherry');
    await sync(b);
    expect(await inCloud(email)).toEqual(['cherry']);
  });

  test('after delete-all, a device with unsent work uploads nothing and loses nothing until asked', async () => {
    const [email, a, b] = await withApple(2);
    await b.importWords('banana');
    await a.deleteAllData();
    await sync(a, b, b);
    expect([await inCloud(email), await b.headwords()]).toEqual([[], ['apple', 'banana']]);
    await b.settleOwnWords('upload');
    await sync(b);
    expect((await inCloud(email)).sort()).toEqual(['apple', 'banana']);
  });

  test('a wipe that arrives late does not silently take work that was synced meanwhile', async () => {
    const [email, a, b] = await withApple(2);
    await a.deleteAllData();
    await b.importWords('banana');
    await sync(b);
    a.handset.clockOffset = 60_000;
    await sync(a, b, b);
    expect([await inCloud(email), await b.headwords()]).toEqual([[], ['apple', 'banana']]);
    expect(b.settings().syncLink).toBe('unsettled');
  });

  test('a device whose Pro has lapsed follows a wipe too, down to its draft', async () => {
    const [, a, b] = await withApple(2);
    await b.saveSettings({ importDraft: { name: '', text: 'private', source: 'text' } });
    b.handset.clockOffset = FAR_FUTURE - Date.now();
    await a.deleteAllData();
    await sync(a);
    expect(await b.exchange()).toBe('paused');
    expect([await b.headwords(), b.settings().importDraft.text]).toEqual([[], '']);
  });

  test('a stranger’s backup, restored while the owner is signed out, never touches their account', async () => {
    const [email, device] = await withApple(1);
    const stranger = await newDevice(backend);
    await stranger.importWords('secret');
    await stranger.saveBackup();
    await device.signOut();
    device.handset.file = stranger.handset.file;
    await device.restore('replace');
    await device.signInAs(email);
    expect(await device.exchange()).toBe('idle');
    await device.settleOwnWords('discard');
    await sync(device);
    expect([await inCloud(email), await device.headwords()]).toEqual([['apple'], ['apple']]);
  });

  test('what a guest adds after signing in does not reach the owner unasked', async () => {
    const [email, device] = await withApple(1);
    await device.signOut();
    await device.signInAs(newEmail());
    await device.importWords('secret');
    await device.signOut();
    await device.signInAs(email);
    await sync(device);
    expect(await inCloud(email)).toEqual(['apple']);
  });

  test('a backup restored on a new phone before sign-in outranks the deletion that it repairs', async () => {
    const [email, device] = await withApple(1);
    await device.saveBackup();
    await device.deleteList((await device.loadLists())[0].id);
    await sync(device);
    await device.reset();
    await device.restore('replace');
    await device.signInAs(email);
    await device.settleOwnWords('upload');
    await sync(device);
    expect([await inCloud(email), await device.headwords()]).toEqual([['apple'], ['apple']]);
  });

  test('after the documented step for a restored server, devices offer their words again', async () => {
    const [email, device] = await withApple(1);
    await backend.db.execute(sql`DELETE FROM records`);
    await backend.db.execute(sql`UPDATE accounts SET generation = generation + 1000, follow_wipe = false`);
    await sync(device);
    await device.settleOwnWords('upload');
    await sync(device);
    expect(await inCloud(email)).toEqual(['apple']);
  });

  test('a pull that is on its way during delete-all stores nothing', async () => {
    const [, a, b] = await withApple(2);
    await b.importWords('banana');
    await sync(b);
    a.during('/sync/pull', a.deleteAllData);
    await sync(a);
    expect(await a.headwords()).toEqual([]);
  });

  test('a wipe that met a 401 is delivered at the next sign-in', async () => {
    const [email, device] = await withApple(1);
    device.phone.keychain.clear();
    await device.deleteAllData();
    await sync(device);
    await device.signInAs(email);
    await sync(device);
    expect([await inCloud(email), device.settings().account]).toEqual([[], null]);
  });

  test('a server that has lost its database never empties a device', async () => {
    const [email, device] = await withApple(1);
    await backend.db.execute(sql`DELETE FROM accounts`);
    await sync(device);
    await device.signInAs(email);
    await sync(device);
    expect(await device.headwords()).toEqual(['apple']);
  });
});

import { saveSettings } from '@/services/settings';
import { signIn } from '@/services/account';
import { startSync } from '@/services/sync/loop';
import { useSyncStatus } from '@/state/sync';

import { offline, server } from '../fakes/server';
import { becomePro, importWords, launch } from '../support/learner';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const sent = (path) => server.requests.filter(({ config }) => config.url === path).length;
// One body that fits every reply of an account with nothing to pull.
const quiet = () => ({
  data: {
    token: 't',
    generation: 1,
    followWipe: false,
    proExpiresAt: Date.parse('2100-01-01'),
    since: '2025-06-02T00:00:00Z',
    more: false,
  },
});

let sync;
beforeEach(async () => {
  server.reply = quiet;
  await launch();
  await becomePro();
  await signIn('learner@example.com', '123456');
  sync = startSync();
  sync.wake();
  await pass(1);
});
afterEach(() => sync.stop());

test('it pulls at launch and four times a minute, and pushes nothing while nothing changes', async () => {
  expect(sent('/sync/pull')).toBe(1);
  await saveSettings({ backupTipSeen: true });
  await pass(60);
  expect([sent('/sync/pull'), sent('/sync/push')]).toEqual([5, 0]);
});

test('a burst of changes goes in one push within seconds, followed by a pull', async () => {
  await importWords(['apple']);
  await importWords(['banana']);
  await pass(3);
  expect([sent('/sync/push'), sent('/sync/pull')]).toEqual([1, 2]);
  expect(server.requests.at(-2).body.words).toHaveLength(2);
});

test('failures back off however much the learner does, and a reconnect tries at once', async () => {
  server.reply = offline;
  for (let word = 1; word <= 12; word++) {
    await importWords(['a'.repeat(word)]);
    await pass(5);
  }
  expect([sent('/sync/push'), useSyncStatus.getState().phase]).toEqual([5, 'failed']);
  server.reply = quiet;
  sync.wake();
  await pass(0.1);
  expect(server.requests.at(-2).body.words).toHaveLength(12);
  expect(useSyncStatus.getState().phase).toBe('synced');
});

test('it waits as long as the server asks', async () => {
  server.reply = () => ({ status: 429, headers: { 'retry-after': '100' } });
  await pass(110);
  expect(sent('/sync/pull')).toBe(2);
  await pass(10);
  expect(sent('/sync/pull')).toBe(3);
});

test.each([401, 403])('after a %i it stops asking', async (status) => {
  server.reply = () => ({ status });
  await pass(15);
  await importWords(['apple']);
  await pass(120);
  expect([sent('/sync/pull'), sent('/sync/push')]).toEqual([2, 0]);
});

import { billing } from '@/device/billing';
import { confirmImport } from '@/services/import';
import { restorePurchases, subscribe } from '@/services/pro';
import { addWord, loadListWords } from '@/services/words';
import { useSettings } from '@/state/settings';

import {
  importRequest,
  importWords,
  launch,
  madeUpWords,
  passDays,
  setClock,
  tablesOnDisk,
} from '../support/learner';

beforeEach(launch);

async function spendFreeImports() {
  for (const word of madeUpWords(3)) {
    await importWords([word]);
  }
}

test('a phrase with a no-break space and with a space is one word, found either way', async () => {
  const spellings = ['give\u00a0up', 'give up'];
  const words = await importWords([...spellings, 'thrive']);
  expect(words.map((word) => word.headword)).toEqual(['give up', 'thrive']);

  for (const spelling of spellings) {
    expect(await loadListWords(words[0].listId, 'all', spelling, 10)).toEqual([words[0]]);
    await expect(addWord(words[0].listId, spelling)).rejects.toThrow('already in this list');
  }
});

test.each(['%', '_', "' OR 1 --"])('a search for %s is plain text', async (search) => {
  const [{ listId }] = await importWords(['thrive']);
  expect(await loadListWords(listId, 'all', search, 10)).toEqual([]);
});

test('confirming twice makes one list and uses one import', async () => {
  const request = importRequest(['apple', 'banana']);

  expect(await Promise.all([confirmImport(request), confirmImport(request)])).toEqual([2, 0]);
  expect((await tablesOnDisk()).list_totals).toMatchObject([{ words: 2 }]);
  expect(useSettings.getState().importsThisMonth).toBe(1);
});

test('words past 500 wait in the next import', async () => {
  expect(await importWords(madeUpWords(502))).toHaveLength(500);
  await launch();
  expect(useSettings.getState().importDraft.text.match(/word\w+/g)).toEqual(madeUpWords(2, 500));
});

test('a fourth free import is refused whole until the learner’s own month turns', async () => {
  setClock('2025-06-30T23:59+09:00', 'Asia/Tokyo');
  await spendFreeImports();
  const before = await tablesOnDisk();
  await expect(importWords(['thrive'])).rejects.toThrow('free imports');
  expect(await tablesOnDisk()).toEqual(before);

  setClock('2025-07-01T00:00+09:00');
  expect(await importWords(['thrive'])).toHaveLength(1);
});

test('a cancelled purchase is no error and grants nothing', async () => {
  billing.failNext('cancelled');
  expect(await subscribe('monthly')).toBe(false);
  expect(useSettings.getState().proExpiresAt).toBeNull();
});

test('an unreachable store is explained, grants nothing and takes nothing away', async () => {
  billing.failNext('network');
  await expect(subscribe('monthly')).rejects.toThrow('store can’t be reached');
  expect(useSettings.getState().proExpiresAt).toBeNull();

  await subscribe('monthly');
  billing.failNext('network');
  await expect(restorePurchases()).rejects.toThrow('store can’t be reached');
  expect(useSettings.getState().proExpiresAt).toBeGreaterThan(Date.now());
});

test('Pro lifts the limit across a restart, and its expiry keeps the words', async () => {
  await spendFreeImports();
  expect(await subscribe('weekly')).toBe(true);
  await launch();
  passDays(6);
  await importWords(['thrive']);

  passDays(1);
  expect(await restorePurchases()).toBe(false);
  await expect(importWords(['wilt'])).rejects.toThrow('free imports');
  expect((await tablesOnDisk()).words).toHaveLength(4);
});

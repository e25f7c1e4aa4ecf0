// The fixtures were written by the release whose format they carry. Never regenerate them.
import fs from 'node:fs';
import path from 'node:path';

import { loadLists } from '@/services/lists';
import { loadWordHistory } from '@/services/words';
import { useSettings } from '@/state/settings';
import { isInStep } from '@/state/sync';

import { databasePath } from '../fakes/sqlite';
import { launch, restore, tablesOnDisk, wordsOf } from '../support/learner';

const fixture = (name) => path.join(path.dirname(expect.getState().testPath), '../fixtures', name);

async function expectEverything() {
  const [list] = await loadLists();
  expect(list).toMatchObject({ name: 'Unit one', words: 3, learning: 1, mastered: 1 });
  const words = await wordsOf(list.id);
  expect(words).toMatchObject([
    { headword: 'apple', stage: 'mastered', masteredDay: '2025-06-09' },
    {
      headword: 'café',
      step: 1,
      lapses: 1,
      dueDay: '2025-06-10',
      note: '咖啡馆',
      card: { mnemonic: 'My own hook' },
    },
    { headword: 'look after', stage: 'new' },
  ]);
  expect(await loadWordHistory(words[0].id)).toHaveLength(5);
  expect(useSettings.getState().dailyGoal).toBe(35);
}

test('a database of format 1 opens whole', async () => {
  fs.copyFileSync(fixture('database-1.db'), databasePath('vocabulary.db'));
  await launch();
  await expectEverything();
});

test('a database of format 3 opens whole, with its account and its unsent deletion', async () => {
  fs.copyFileSync(fixture('database-3.db'), databasePath('vocabulary.db'));
  await launch();
  await expectEverything();
  expect(isInStep(useSettings.getState())).toBe(true);
  expect((await tablesOnDisk()).outbox).toMatchObject([{ kind: 'words', deleted: 1 }]);
});

test('a backup of format 1 restores whole', async () => {
  await launch();
  await restore({ name: 'backup.json', text: fs.readFileSync(fixture('backup-1.json'), 'utf8') }, 'replace');
  await expectEverything();
});

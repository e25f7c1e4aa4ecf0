import fs from 'node:fs';
import path from 'node:path';

import { chooseBackup } from '@/services/backup';
import { deleteAllData } from '@/services/delete-all';
import { saveSettings } from '@/services/settings';
import { editWord, loadWord } from '@/services/words';
import { useSettings } from '@/state/settings';
import { MIGRATIONS } from '@/storage/migrations';

import { phone } from '../fakes/phone';
import {
  answer,
  backUp,
  becomePro,
  importWords,
  launch,
  passDays,
  restore,
  switchToNewPhone,
  tablesOnDisk,
  today,
} from '../support/learner';

let words;

beforeEach(async () => {
  await launch();
  await saveSettings({ dailyGoal: 35, theme: 'dark' });
  words = await importWords(['quokka', 'café', 'look forward to']);
  await editWord(words[0].id, { note: '短尾矮袋鼠 "🙂"\n\\', card: { mnemonic: 'A smiling marsupial.' } });
  await answer(words[0], true);
  await answer(words[1], false);
});

async function records() {
  const { lists, words: rows, reviews } = await tablesOnDisk();
  return { lists, words: rows.sort((a, b) => a.position - b.position), reviews, today: await today() };
}

test('a backup moves the words, history and preferences to a new phone, but not the plan', async () => {
  await becomePro();
  const [before, file] = [await records(), await backUp()];
  await switchToNewPhone();
  await restore(file, 'replace');
  await launch();

  expect(await records()).toEqual(before);
  expect(useSettings.getState()).toMatchObject({
    dailyGoal: 35,
    theme: 'dark',
    onboarded: true,
    proExpiresAt: null,
  });
});

test('merging an older backup, even twice, undoes nothing and doubles nothing', async () => {
  const file = await backUp();
  passDays(1);
  await answer(words[0], true);
  await editWord(words[1].id, { note: 'a place for coffee' });
  const before = await records();
  await restore(file, 'merge');
  await restore(file, 'merge');

  expect(await records()).toEqual(before);
});

test('merging keeps a review from one phone and an edit from the other', async () => {
  const older = await backUp();
  passDays(1);
  await answer(words[0], true);
  const newer = await backUp();
  await switchToNewPhone();
  await restore(older, 'replace');
  passDays(1);
  await editWord(words[0].id, { note: 'a wallaby' });
  await restore(newer, 'merge');

  expect(await loadWord(words[0].id)).toMatchObject({ step: 2, note: 'a wallaby' });
});

const changed = (changes) => (text) => JSON.stringify({ ...JSON.parse(text), ...changes });

test.each([
  ['an empty file', () => '', 'not a backup'],
  ['half a backup', (text) => text.slice(0, text.length / 2), 'cut short'],
  ['a backup less its last byte', (text) => text.slice(0, -1), 'cut short'],
  ['a word list', () => 'apple, banana', 'not a backup'],
  ['another app’s JSON', changed({ format: 'flashcards' }), 'not a backup'],
  ['a newer backup', changed({ version: 99 }), 'newer version'],
  ['a backup without its lists', changed({ lists: [] }), 'damaged'],
  ['a backup with a broken answer', changed({ reviews: [{ id: 1 }] }), 'damaged at reviews.0'],
])('%s is refused with the data untouched', async (_, spoil, message) => {
  const { name, text } = await backUp();
  const before = await tablesOnDisk();

  await expect(restore({ name, text: spoil(text) }, 'replace')).rejects.toThrow(message);
  expect(await tablesOnDisk()).toEqual(before);
});

test('cancelling the picker is no error', async () => {
  expect(await chooseBackup()).toBeNull();
});

test('delete-all leaves no word in any file', async () => {
  const filesHolding = (text) =>
    fs
      .readdirSync(phone.folder, { recursive: true })
      .filter((name) => {
        const file = path.join(phone.folder, name);
        return fs.statSync(file).isFile() && fs.readFileSync(file).includes(text);
      })
      .sort();
  MIGRATIONS.push('SELECT 1;');
  try {
    await launch();
  } finally {
    MIGRATIONS.pop();
  }
  await saveSettings({ importDraft: { name: '', text: 'quokka', source: 'text' } });
  await restore(await backUp(), 'merge');
  expect(filesHolding('quokka')).toEqual([
    'cache/picked-vocabulary-backup-2025-06-02.json',
    'cache/vocabulary-backup-2025-06-02.json',
    'databases/vocabulary-before-upgrade.db',
    'databases/vocabulary.db',
    'databases/vocabulary.db-wal',
  ]);

  await deleteAllData();
  expect(['quokka', 'marsupial', 'Unit one', words[0].id].flatMap(filesHolding)).toEqual([]);
  expect(await today()).toMatchObject({ words: 0, due: 0, streak: 0 });
  expect(useSettings.getState()).toMatchObject({ dailyGoal: 20, importsThisMonth: 1 });
});

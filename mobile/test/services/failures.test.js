import { chooseBackup, restoreBackup, saveBackup } from '@/services/backup';
import { confirmImport } from '@/services/import';
import { answerWord, undoAnswer } from '@/services/review';
import { saveSettings } from '@/services/settings';
import { openLearnerData } from '@/services/startup';
import { useSettings } from '@/state/settings';
import { read } from '@/storage/database';
import { PRE_MIGRATION_FILE } from '@/storage/files';
import { MIGRATIONS } from '@/storage/migrations';

import { failStep, phone, stopFailing } from '../fakes/phone';
import {
  answer,
  answerAll,
  importRequest,
  importWords,
  launch,
  madeUpWords,
  switchToNewPhone,
  tablesOnDisk,
  today,
} from '../support/learner';

const RELEASED = MIGRATIONS.length;
let words;

beforeEach(async () => {
  await launch();
  await saveSettings({ onboarded: true, dailyGoal: 10 });
  words = await importWords(madeUpWords(4));
  await answerAll(words.slice(1), true);
});
afterEach(() => void MIGRATIONS.splice(RELEASED));

/** Fails each statement in turn, expecting no change at all, until the action gets through. */
async function failAtEveryStatement(action) {
  const state = async () => [await tablesOnDisk(), useSettings.getState()];
  const before = await state();
  for (let step = 1; ; step++) {
    const fault = failStep(step);
    const error = await action().then(
      () => null,
      (thrown) => thrown,
    );
    stopFailing();
    if (!fault.reached) {
      expect(error).toBeNull();
      expect(step).toBeGreaterThan(4);
      return tablesOnDisk();
    }
    expect(error?.message).toMatch('could not be saved');
    expect(await state()).toEqual(before);
  }
}

test('an import is all or nothing', async () => {
  const request = importRequest(['apple', 'banana']);
  const after = await failAtEveryStatement(() => confirmImport(request));

  expect([after.lists.length, after.words.length, useSettings.getState().importsThisMonth]).toEqual([
    2, 6, 2,
  ]);
});

test('an answer and its undo are each all or nothing', async () => {
  let stored;
  const answered = await failAtEveryStatement(async () => (stored = await answerWord(words[0], true)));
  expect([answered.reviews.length, answered.words[0].step]).toEqual([4, 1]);

  const undone = await failAtEveryStatement(() => undoAnswer(stored));
  expect([undone.reviews.length, undone.words[0].step]).toEqual([3, 0]);
});

test.each([
  ['merge', 5, 4],
  ['replace', 4, 3],
])('a restore (%s) is all or nothing', async (mode, wordCount, reviewCount) => {
  await saveBackup();
  const file = phone.sharedFile;
  await switchToNewPhone();
  await answerAll(await importWords(['thrive']), true);
  phone.pickedFile = file;
  const backup = await chooseBackup();
  const after = await failAtEveryStatement(() => restoreBackup(backup, mode));

  expect([after.words.length, after.reviews.length]).toEqual([wordCount, reviewCount]);
});

test('a database that is really full refuses the write, keeps everything and works again', async () => {
  const before = await tablesOnDisk();
  await read((db) => db.run('PRAGMA max_page_count = 1'));
  await expect(importWords(madeUpWords(500, 4))).rejects.toMatchObject({
    message: expect.stringContaining('free space'),
  });
  expect(await tablesOnDisk()).toEqual(before);

  await read((db) => db.run('PRAGMA max_page_count = 100000'));
  expect(await importWords(madeUpWords(500, 4))).toHaveLength(500);
});

test('a failed read at any step of starting is reported and saves no empty state', async () => {
  const before = await tablesOnDisk();
  for (let step = 1, reached = true; reached; step++) {
    const fault = failStep(step);
    const outcome = await openLearnerData();
    reached = fault.reached;
    stopFailing();
    expect(outcome).toBe(reached ? 'unreadable' : null);
    expect(await tablesOnDisk()).toEqual(before);
  }
});

test('a failed read of Today is an error, not zero words', async () => {
  failStep(1);
  await expect(today()).rejects.toThrow();
  expect((await today()).words).toBe(4);
});

describe('migration', () => {
  const NEXT = 'ALTER TABLE words ADD COLUMN starred INTEGER; UPDATE words SET starred = 1;';

  test('a first start that fails at any step is completed by the next', async () => {
    for (let step = 1, reached = true; reached; step++) {
      await switchToNewPhone({ launched: false });
      const fault = failStep(step);
      await openLearnerData();
      reached = fault.reached;
      stopFailing();
      await launch();
      expect(await tablesOnDisk()).toMatchObject({ user_version: RELEASED, last_stamp: [{ value: 0 }] });
    }
  });

  test('an upgrade interrupted at any step leaves the old data, and keeps a copy of it', async () => {
    const before = await tablesOnDisk();
    MIGRATIONS.push(NEXT);
    for (let step = 1; (await tablesOnDisk()).user_version === RELEASED; step++) {
      expect(await tablesOnDisk()).toEqual(before);
      failStep(step);
      expect(await openLearnerData()).toBe('unreadable');
      stopFailing();
    }
    await launch();
    expect((await tablesOnDisk()).words).toEqual(before.words.map((word) => ({ ...word, starred: 1 })));
    expect(await tablesOnDisk(PRE_MIGRATION_FILE)).toEqual(before);
    expect(await answer(words[0], true)).toMatchObject({ step: 1 });
  });

  test('an upgrade that breaks halfway through its script changes nothing', async () => {
    const before = await tablesOnDisk();
    MIGRATIONS.push(NEXT, 'DELETE FROM words; SELECT * FROM no_such_table;');

    expect(await openLearnerData()).toBe('unreadable');
    expect(await tablesOnDisk()).toEqual(before);
  });

  test('data from a newer version is left as it is', async () => {
    MIGRATIONS.push(NEXT);
    await launch();
    const before = await tablesOnDisk();
    MIGRATIONS.pop();

    expect(await openLearnerData()).toBe('newer');
    expect(await tablesOnDisk()).toEqual(before);
  });
});

// What a learner does, through the real services.
import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { chooseBackup, restoreBackup, saveBackup } from '@/services/backup';
import { confirmImport } from '@/services/import';
import { answerWord } from '@/services/review';
import { saveSettings } from '@/services/settings';
import { openLearnerData } from '@/services/startup';
import { loadToday } from '@/services/today';
import { loadListWords, loadWord } from '@/services/words';
import { DEFAULT_SETTINGS, useSettings } from '@/state/settings';
import { closeDatabase } from '@/storage/database';

import { openDatabaseAsync } from '../fakes/sqlite';
import { discardPhone, newPhone, phone } from '../fakes/phone';

export const DAY_MS = 86_400_000;

/** Starts the app, or starts it again with nothing but what is on disk. */
export async function launch() {
  await closeDatabase();
  useSettings.setState(DEFAULT_SETTINGS, true);
  expect(await openLearnerData()).toBeNull();
}

export async function switchToNewPhone({ launched = true } = {}) {
  await closeDatabase();
  discardPhone();
  newPhone();
  if (launched) {
    await launch();
  }
}

export function setClock(time, zone = phone.zone) {
  jest.setSystemTime(new Date(time));
  phone.zone = zone;
}

export const passDays = (days) => setClock(Date.now() + days * DAY_MS);
export const today = () => loadToday(now().day);
export const becomePro = () => saveSettings({ proExpiresAt: Date.parse('2100-01-01') });
export const wordsOf = (listId) => loadListWords(listId, 'all', '', 1_000_000);

/** Distinct headwords made of letters only. */
export const madeUpWords = (count, from = 0) =>
  Array.from(
    { length: count },
    (_, index) => `word${String(from + index).replace(/\d/g, (digit) => 'abcdefghij'[digit])}`,
  );

export const importRequest = (headwords) => ({
  listId: newId(),
  name: 'Unit one',
  source: 'text',
  entries: headwords.map((text) => ({ text, note: null })),
});

export async function importWords(headwords) {
  const request = importRequest(headwords);
  await confirmImport(request);
  return wordsOf(request.listId);
}

/** Answers the word as it now stands, and returns it as stored afterward. */
export async function answer({ id }, correct) {
  await answerWord(await loadWord(id), correct);
  return loadWord(id);
}

export async function answerAll(words, correct) {
  for (const word of words) {
    await answer(word, correct);
  }
}

/** Every committed row of every table, read through a second connection. */
export async function tablesOnDisk(fileName = 'vocabulary.db') {
  const { native, closeAsync } = await openDatabaseAsync(fileName);
  const rows = (sql) =>
    native
      .prepare(sql)
      .all()
      .map((row) => ({ ...row }));
  const tables = rows("SELECT name FROM sqlite_schema WHERE type = 'table'").map(({ name }) => [
    name,
    rows(`SELECT * FROM ${name}`),
  ]);
  const [version] = rows('PRAGMA user_version');
  await closeAsync();
  return { ...version, ...Object.fromEntries(tables) };
}

/** The file that the learner is handed. */
export async function backUp() {
  await saveBackup();
  return phone.sharedFile;
}

export async function restore(file, mode) {
  phone.pickedFile = file;
  await restoreBackup(await chooseBackup(), mode);
}

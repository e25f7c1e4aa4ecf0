import { Platform } from 'react-native';

import { deleteAllData } from '@/services/delete-all';
import { addTodaysReminders, remindersMirror } from '@/services/reminders';
import { deleteWord } from '@/services/words';

import { DENIED, failStep, GRANTED, phone, stopFailing } from '../fakes/phone';
import {
  answer,
  answerAll,
  importWords,
  launch,
  madeUpWords,
  passDays,
  setClock,
  switchToNewPhone,
  tablesOnDisk,
} from '../support/learner';

const onIos = Platform.OS === 'ios';
const TITLES = madeUpWords(4).map((word) => `Review “${word}”`);

const add = () => addTodaysReminders(() => undefined);
const tidyReminders = remindersMirror.refresh;
const openTitles = () =>
  phone.calendarItems
    .filter((item) => !item.completed)
    .map((item) => item.title)
    .sort();

async function fourDueWords() {
  await switchToNewPhone();
  const words = await importWords(madeUpWords(4));
  await answerAll(words, true);
  passDays(1);
  return words;
}

test('two taps at once, and more after ten launches, leave four reminders', async () => {
  await fourDueWords();
  expect(await Promise.all([add(), add()])).toEqual([
    { added: 4, alreadyAdded: 0 },
    { added: 0, alreadyAdded: 4 },
  ]);
  for (let count = 0; count < 10; count++) {
    await launch();
    await tidyReminders();
    await add();
  }
  expect(phone.calendarItems.map((item) => item.title)).toEqual(TITLES);
});

test('a reminder is silent, all day on the learner’s own date, and links to its word', async () => {
  const [word] = await fourDueWords();
  setClock('2025-06-03T20:00Z', 'Pacific/Auckland');
  await add();

  const [item] = phone.calendarItems;
  expect(item).toMatchObject({ allDay: true, notes: expect.stringContaining(`/review?word=${word.id}`) });
  expect(item.alarms).toBeUndefined();
  expect(item).toMatchObject(
    onIos
      ? { calendarId: 'personal', dueDate: '2025-06-04T00:00:00.000Z' }
      : {
          calendarId: phone.calendars[1].id,
          startDate: '2025-06-04T00:00:00.000Z',
          endDate: '2025-06-05T00:00:00.000Z',
        },
  );
});

test('a crash between making a reminder and linking it makes no duplicate', async () => {
  await fourDueWords();
  phone.beforeStep = () => {
    if (phone.calendarItems.length === 2) {
      throw new Error('The app was killed');
    }
  };
  await expect(add()).rejects.toThrow('2 added before something went wrong');
  stopFailing();
  expect((await tablesOnDisk()).reminder_links).toHaveLength(1);

  await launch();
  expect(await add()).toEqual({ added: 2, alreadyAdded: 2 });
  expect(openTitles()).toEqual(TITLES);
});

test('a failure at any step of the export is made good by the next tap', async () => {
  let step = 0;
  for (let reached = true; reached;) {
    await fourDueWords();
    await add();
    // A day later the export also has the old reminders to replace.
    passDays(1);
    const fault = failStep(++step);
    await add().catch(() => undefined);
    reached = fault.reached;
    stopFailing();

    await launch();
    await add();
    expect([step, openTitles()]).toEqual([step, TITLES]);
    const linked = (await tablesOnDisk()).reminder_links.map((link) => link.reminder_id);
    expect(linked).toEqual(expect.arrayContaining(phone.calendarItems.map((item) => item.id)));
  }
  expect(step).toBeGreaterThan(20);
});

test('a known word is ticked off with its text intact, a missed one stays and a deleted one goes', async () => {
  const [known, missed, deleted] = await fourDueWords();
  await add();
  const first = { ...phone.calendarItems[0] };
  await answer(known, true);
  await answer(missed, false);
  await deleteWord(deleted.id);
  await tidyReminders();

  expect(openTitles()).toEqual([TITLES[1], TITLES[3]]);
  expect(phone.calendarItems.filter((item) => item.completed)).toMatchObject(
    onIos ? [{ ...first, completed: true }] : [],
  );
});

test('a reminder that the learner removed is not made again that day', async () => {
  await fourDueWords();
  await add();
  phone.calendarItems.shift();
  await tidyReminders();
  await add();

  expect(openTitles()).toEqual(TITLES.slice(1));
});

test('the learner’s own reminders, and another device’s, are never touched', async () => {
  const [word] = await fourDueWords();
  await add();
  const [ours] = phone.calendarItems;
  const foreign = [
    { ...ours, id: 'same title', notes: null },
    { ...ours, id: 'shopping', title: 'Buy milk', notes: 'Two pints', calendarId: 'personal' },
    { ...ours, id: 'tablet', notes: 'vocab-ref:00000000-0000-7000-8000-000000000000/2025-06-03/0000abcd' },
  ];
  phone.calendarItems.push(...foreign.map((item) => ({ ...item })));

  passDays(1);
  await add();
  await answer(word, true);
  await tidyReminders();
  await deleteAllData();
  expect(phone.calendarItems).toEqual(foreign);
});

test('reminders that outlive delete-all for want of permission go once it is back', async () => {
  await fourDueWords();
  await add();
  phone.calendarAccess = DENIED;
  await deleteAllData();
  expect(phone.calendarItems).toHaveLength(4);

  phone.calendarAccess = GRANTED;
  await launch();
  await tidyReminders();
  expect(phone.calendarItems).toEqual([]);
});

test('a phone without a default list still gets its reminders', async () => {
  await fourDueWords();
  phone.defaultCalendar = null;
  await add();

  expect(openTitles()).toEqual(TITLES);
});

if (onIos) {
  test('a phone with no list at all is told what to do', async () => {
    await fourDueWords();
    phone.calendars = [];
    await expect(add()).rejects.toThrow('no reminders list');
  });

  test('a phone on the Buddhist calendar gets no date rather than a wrong one', async () => {
    await fourDueWords();
    phone.calendarSystem = 'buddhist';
    await add();
    expect(phone.calendarItems.map((item) => item.dueDate)).toEqual(Array(4).fill(undefined));
  });
}

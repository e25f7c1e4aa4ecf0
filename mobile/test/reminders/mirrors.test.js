import fs from 'node:fs';
import path from 'node:path';

import { calendars } from '@/device/daily-event';
import { reminders } from '@/device/reminders';
import { turnOnDailyEvent } from '@/services/daily-event';
import { deleteAllData } from '@/services/delete-all';
import { watchMirrors } from '@/services/mirrors';
import { addTodaysReminders } from '@/services/reminders';
import { answerWord, undoAnswer } from '@/services/review';
import { saveSettings } from '@/services/settings';
import { deleteWord, loadWord } from '@/services/words';

import { phone, stopFailing } from '../fakes/phone';
import { runWidgetTask, setAppState, widgetFigures } from '../support/home-screen';
import { answer, answerAll, importWords, launch, madeUpWords, passDays } from '../support/learner';

const settle = () => jest.advanceTimersByTimeAsync(5000);
const openReminders = () => phone.calendarItems.filter((item) => item.allDay && !item.completed);

let words;
let stop;

beforeEach(async () => {
  await launch();
  await saveSettings({ onboarded: true });
  words = await importWords(madeUpWords(3));
  await answerAll(words, true);
  passDays(1);
  await addTodaysReminders(() => undefined);
  await turnOnDailyEvent(calendars);
  stop = watchMirrors();
  await settle();
});

afterEach(() => stop());

/** Returns a function that names the mirrors which did outside work since it was last called. */
function watchWork() {
  const work = {
    notification: jest.spyOn(phone.notifications, 'set'),
    reminders: jest.spyOn(reminders, 'all'),
    event: jest.spyOn(calendars, 'series'),
    widget: jest.spyOn(phone.widgetUpdates, 'push'),
  };
  return async () => {
    await settle();
    const names = Object.keys(work).filter((name) => work[name].mock.calls.length > 0);
    Object.values(work).forEach((spy) => spy.mockClear());
    return names;
  };
}

test('only a mirror whose inputs changed does any work, until the app returns to the foreground', async () => {
  const worked = watchWork();
  await saveSettings({ theme: 'dark' });
  expect(await worked()).toEqual([]);
  await saveSettings({ reminderTime: '08:00' });
  expect(await worked()).toEqual(['notification', 'event']);
  await answer(words[0], true);
  expect(await worked()).toEqual(['reminders', 'widget']);
  await deleteWord(words[0].id);
  expect(await worked()).toEqual(['reminders', 'widget']);

  setAppState('active');
  await saveSettings({ theme: 'light' });
  expect(await worked()).toEqual(['notification', 'reminders', 'event', 'widget']);
  await saveSettings({ theme: 'dark' });
  expect(await worked()).toEqual([]);
});

test('a mirror that fails stops no other, and is tried again at the next change', async () => {
  phone.beforeStep = (step) => {
    if (step === 'calendar') {
      throw new Error('The calendar is busy');
    }
  };
  await saveSettings({ reminderTime: '08:00' });
  await settle();
  expect([...phone.notifications.values()]).toMatchObject([{ trigger: { hour: 8 } }]);

  stopFailing();
  await saveSettings({ theme: 'dark' });
  await settle();
  expect(phone.calendarItems.at(-1).startDate).toBe('2025-06-03T08:00:00.000Z');
});

test('leaving the app straight after an answer still updates the widget', async () => {
  await answer(words[0], true);
  setAppState('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(widgetFigures()).toEqual({ due: 2, streak: 2, mastered: 0 });
});

test('Undo reopens the reminder that the answer ticked off, each time', async () => {
  const { title, notes } = openReminders()[0];
  for (let count = 0; count < 2; count++) {
    const stored = await answerWord(await loadWord(words[0].id), true);
    await settle();
    expect(openReminders()).toHaveLength(2);

    await undoAnswer(stored);
    await settle();
    expect(openReminders()).toHaveLength(3);
    expect(phone.calendarItems.filter((item) => item.title === title)).toMatchObject([{ notes }]);
  }
});

test('Undo leaves a reminder that the learner had dealt with by hand', async () => {
  const [first] = await reminders.all();
  await reminders.complete(first);
  const stored = await answerWord(await loadWord(words[0].id), true);
  await settle();
  await undoAnswer(stored);
  await settle();
  expect(openReminders()).toHaveLength(2);
});

test('delete-all leaves no widget data, notification, reminder or calendar event', async () => {
  await answer(words[0], true);
  await settle();
  phone.deliveredNotifications = new Set(phone.notifications.keys());
  const outside = () => ({
    widget: phone.appGroup.size + fs.readdirSync(path.join(phone.folder, 'documents')).length,
    notifications: phone.notifications.size + phone.deliveredNotifications.size,
    events: phone.calendarItems.filter((item) => item.recurrenceRule).length,
    reminders: openReminders().length,
  });
  expect(outside()).toEqual({ widget: 1, notifications: 2, events: 1, reminders: 2 });

  await deleteAllData();
  const nothing = { widget: 0, notifications: 0, events: 0, reminders: 0 };
  expect(outside()).toEqual(nothing);
  expect(widgetFigures()).toBeNull();

  setAppState('active');
  await settle();
  await runWidgetTask();
  expect(outside()).toEqual(nothing);
  expect(phone.calendarItems).toEqual([]);
  expect(widgetFigures()).toBeNull();
});

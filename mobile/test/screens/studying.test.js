import fs from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { closeDatabase } from '@/storage/database';

import { DENIED, failStep, phone } from '../fakes/phone';
import { databasePath } from '../fakes/sqlite';
import { openApp, skipOnboarding, tap, wait } from '../support/app';
import { answerAll, importWords, madeUpWords, passDays, tablesOnDisk } from '../support/learner';

async function openWithDueWords(count, url, settings) {
  await skipOnboarding(settings);
  await answerAll(await importWords(madeUpWords(count)), true);
  passDays(1);
  await openApp(url);
}

async function answerCard(button) {
  await tap(/^Show answer/);
  await tap(button);
}

test.each([
  [true, ['selection', 'warning', 'selection', 'success', 'selection', 'success']],
  [false, []],
])('a review with a miss runs to its end, with haptics %s', async (hapticsOn, vibrations) => {
  await openWithDueWords(2, '/', { hapticsOn });
  expect(await screen.findByTestId('due-count')).toHaveTextContent('2');
  await tap('Review');
  for (const button of [/^Didn't know/, /^Knew it/, /^Knew it/]) {
    await answerCard(button);
  }
  expect(await screen.findByText('Round complete')).toBeOnTheScreen();
  await tap('Done');

  expect(await screen.findByTestId('due-count')).toHaveTextContent('0');
  expect(screen.getByTestId('streak')).toHaveTextContent('2');
  expect(phone.vibrations).toEqual(vibrations);
});

test('the meaning stays hidden until it is asked for, and Undo brings the last card back', async () => {
  await openWithDueWords(1, '/review');
  await wait(1000);
  expect(screen.queryByText(/the meaning of worda/)).toBeNull();
  await tap(/^Show answer/);
  expect(await screen.findByText(/the meaning of worda/)).toBeOnTheScreen();

  await tap(/^Knew it/);
  await tap('Undo');
  expect(await screen.findByTestId('cards-left')).toHaveTextContent('1 left');
  expect((await tablesOnDisk()).reviews).toHaveLength(1);
});

test('an answer that cannot be saved says so and keeps its card', async () => {
  await openWithDueWords(1, '/review');
  await tap(/^Show answer/);
  failStep(3, 'database or disk is full');
  await tap(/^Knew it/);
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();

  await tap(/^Knew it/);
  expect(await screen.findByText('Round complete')).toBeOnTheScreen();
  expect((await tablesOnDisk()).reviews).toHaveLength(2);
});

test('a review that cannot be loaded says so, and loads on another try', async () => {
  await openWithDueWords(1, '/');
  await wait(5000);
  failStep(1);
  await tap('Review');
  expect(await screen.findByText(/could not be loaded/)).toBeOnTheScreen();

  await tap('Try again');
  expect(await screen.findByTestId('cards-left')).toHaveTextContent('1 left');
});

test('an unreadable database shows an error, not a fresh start, and is left alone', async () => {
  await skipOnboarding();
  await closeDatabase();
  const damaged = 'not a database '.repeat(500);
  fs.writeFileSync(databasePath('vocabulary.db'), damaged);
  await openApp();

  expect(await screen.findByText('Your words could not be opened')).toBeOnTheScreen();
  await tap('Try again');
  expect(fs.readFileSync(databasePath('vocabulary.db'), 'utf8')).toBe(damaged);
});

test('adding four due words to reminders twice leaves four', async () => {
  await openWithDueWords(4, '/schedule');
  await tap(/^Add today's reviews/);
  expect(await screen.findByText('4 added.')).toBeOnTheScreen();
  await tap(/^Add today's reviews/);
  expect(await screen.findByText('4 already added.')).toBeOnTheScreen();

  await wait(5000);
  expect(phone.calendarItems).toHaveLength(4);
});

test('denied reminders are explained', async () => {
  phone.calendarAccess = DENIED;
  await openWithDueWords(1, '/schedule');
  await tap(/^Add today's reviews/);

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(phone.calendarItems).toEqual([]);
});

test.each([
  ['/lists', 'Unit one'],
  ['/stats', 'Stats'],
  ['/settings', 'Settings'],
])('%s opens with words under study', async (url, text) => {
  await openWithDueWords(2, url);
  await wait(1000);

  expect(screen).toHavePathname(url);
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

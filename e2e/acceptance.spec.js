import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { convertIcsCalendar } from 'ts-ics';

import {
  answer,
  button,
  download,
  importWords,
  onboard,
  openOnDay,
  previewWords,
  studyOnDay,
  tap,
  visibleText,
} from './learner.js';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: Date.UTC(2027, 2, 25, 9) });
  await onboard(page);
});

test('check 1: first import', async ({ page }) => {
  const { promise: released, resolve: release } = gate();
  await page.route('**/ai/enrich', (route) => released.then(() => route.continue()));
  await importWords(page, 'apple, banana, apple');
  await expect(page.getByText('Card pending', { exact: true })).toHaveCount(2);
  release();
  await expect(page.getByTestId('word-row')).toHaveText([/apple.*ˈæpəl.*fruit/, /banana.*fruit/]);
  await page.goto('/lists');
  await expect(page.getByTestId('list-row')).toHaveText([/My list2 words · 0% mastered$/]);
});

function gate() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

test('check 2: free limit', async ({ page }) => {
  for (const word of ['apple', 'banana', 'cherry']) {
    await importWords(page, word, word);
  }
  await page.goto('/');
  await tap(page, 'Import');
  await expect(page.getByText('No money is taken')).toBeVisible();
  await tap(page, 'Subscribe');
  await expect(button(page, 'Preview')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Preview')).toBeVisible();
});

test('check 3: mastery', async ({ page }) => {
  await importWords(page, 'apple');
  await studyOnDay(page, 0, 'Learn new');
  for (const day of [1, 2, 4]) {
    await studyOnDay(page, day, 'Review');
  }
  await openOnDay(page, 6);
  await expect(page.getByTestId('due-count')).toHaveText('0');
  await expect(page.getByTestId('mastered-count')).toHaveText('0');
  await studyOnDay(page, 7, 'Review');
  await expect(page.getByTestId('mastered-count')).toHaveText('1');
  await openOnDay(page, 60);
  await expect(page.getByTestId('due-count')).toHaveText('0');
});

test('check 4: lapse', async ({ page }) => {
  await importWords(page, 'apple');
  await studyOnDay(page, 0, 'Learn new');
  await studyOnDay(page, 1, 'Review');
  await studyOnDay(page, 2, 'Review');
  await openOnDay(page, 4);
  await tap(page, 'Review');
  await answer(page, "Didn't know");
  await page.goto('/lists');
  await tap(page, 'My list');
  await tap(page, 'apple');
  await expect(page.getByText('Due today')).toBeVisible();
  await expect(page.getByText('1 lapse')).toBeVisible();
  await expect(page.getByRole('img', { name: '0 of 4 steps' })).toBeVisible();
});

test('check 5: enrichment offline', async ({ page, context }) => {
  await context.setOffline(true);
  await tap(page, 'Import');
  await previewWords(page, 'apple, banana, cherry, grape, lemon');
  await tap(page, 'Confirm');
  await expect(page.getByText('5 cards pending until the server can be reached')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByTestId('word-row').filter({ hasText: 'fruit' })).toHaveCount(5);
  await expect(page.getByTestId('card-progress')).toBeHidden();
});

test('check 8: reminders, as a file', async ({ page }) => {
  await importWords(page, 'apple, banana, cherry, grape');
  await studyOnDay(page, 0, 'Learn new', 4);
  await openOnDay(page, 1);
  await tap(page, 'Reminders');
  const first = readFileSync(await download(page, "Add today's reviews"), 'utf8');
  expect(readFileSync(await download(page, "Add today's reviews"), 'utf8')).toBe(first);
  const { todos } = convertIcsCalendar(undefined, first);
  expect(todos.map((todo) => todo.summary)).toEqual(
    ['apple', 'banana', 'cherry', 'grape'].map((word) => `Review “${word}”`),
  );
  expect(new Set(todos.map((todo) => todo.uid)).size).toBe(4);
});

test('check 11: theme and haptics', async ({ page }) => {
  const pulses = [];
  await page.exposeFunction('recordPulse', (pattern) => pulses.push(pattern));
  await page.addInitScript(() => (navigator.vibrate = window.recordPulse));
  await importWords(page, 'apple, banana');
  await page.goto('/learn');
  pulses.length = 0;
  await answer(page, 'Knew it');
  await expect.poll(() => pulses.length).toBe(2);

  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await expect(page.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  await page.goto('/learn');
  pulses.length = 0;
  await answer(page, 'Knew it');
  await expect(visibleText(page, 'Round complete')).toHaveCSS('color', 'rgb(236, 237, 238)');
  await expect(page.locator('#root')).toHaveCSS('background-color', 'rgb(21, 23, 24)');
  expect(pulses).toEqual([]);
});

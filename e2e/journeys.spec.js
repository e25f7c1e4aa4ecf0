import { expect, test } from '@playwright/test';

import {
  answer,
  button,
  choose,
  chooseFile,
  download,
  importWords,
  onboard,
  previewWords,
  tap,
  visibleText,
} from './learner.js';

test('the app asks only its own origin, and AI requests carry nothing but words', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await onboard(page);
  await importWords(page, 'apple - my private note', 'Private name');
  await expect(visibleText(page, /fruit/)).toBeVisible();
  await page.goto('/learn');
  await answer(page, 'Knew it');
  await page.goto('/stats');
  await expect(
    page
      .getByRole('img', { name: /^Reviews/ })
      .locator('path')
      .first(),
  ).toBeAttached();

  expect(new Set(requests.map((request) => new URL(request.url()).origin))).toEqual(new Set([baseURL]));
  const [enrich] = requests.filter((request) => request.url().includes('/ai/'));
  expect(enrich.postDataJSON()).toEqual({ headwords: ['apple'] });
  const headers = await enrich.allHeaders();
  expect([headers.authorization, headers.cookie, headers.referer]).toEqual([undefined, undefined, undefined]);
});

test('the keyboard runs a review, and Undo works from the summary', async ({ page }) => {
  await onboard(page);
  await importWords(page, 'apple');
  await page.goto('/learn');
  for (const key of ['1', '2']) {
    await expect(button(page, 'Show answer')).toBeVisible();
    await page.keyboard.press('Space');
    await expect(button(page, 'Knew it')).toBeVisible();
    await page.keyboard.press(key);
  }
  await expect(page.getByText('Missed (1)')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, 'Show answer')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, 'Undo')).toBeDisabled();
  await page.goto('/');
  await expect(page.getByTestId('new-count')).toHaveText('1');
  await expect(page.getByTestId('streak')).toHaveText('0');
});

test('Today moves on at midnight without a restart', async ({ page }) => {
  await page.clock.install({ time: Date.parse('2027-03-25T23:30+01:00') });
  await onboard(page);
  await importWords(page, 'apple');
  await tap(page, 'Learn new from');
  await answer(page, 'Knew it');
  await tap(page, 'Done');
  await expect(page.getByText('Your next review is tomorrow: 1 word.')).toBeVisible();
  await page.clock.fastForward('40:00');
  await expect(page.getByTestId('due-count')).toHaveText('1');
});

test('a crash in mid-review loses no answer that was shown as stored', async ({ page, context }) => {
  await onboard(page);
  await importWords(page, 'apple, banana, cherry, grape, lemon');
  await page.goto('/learn');
  await answer(page, 'Knew it', 3);
  const devtools = await context.newCDPSession(page);
  await Promise.all([page.waitForEvent('crash'), void devtools.send('Page.crash').catch(() => undefined)]);
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(reopened.getByTestId('new-count')).toHaveText('2');
});

test('a second tab says so, and takes over when the first closes', async ({ page, context }) => {
  await onboard(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByText('No words yet')).toBeVisible();
});

test('the preview takes a fix, and words past 500 wait for the next import', async ({ page }) => {
  const letter = (code) => String.fromCharCode(97 + (Math.floor(code) % 26));
  const filler = Array.from({ length: 501 }, (_, index) => `word${letter(index / 26)}${letter(index)}`);
  await page.route('**/ai/enrich', (route) => route.abort());
  await page.goto('/import');
  await previewWords(page, ['colour/color', ...filler].join('\n'));
  await tap(page, 'Use “colour”');
  await button(page, 'Confirm 500 words').dblclick();
  await expect(page.getByTestId('word-row').first()).toContainText('colour');
  await page.goto('/import');
  await expect(page.getByLabel('Words', { exact: true })).toHaveValue(/^wordtf\nwordtg\n?$/);
  await expect(page.getByText('2 of 3 free imports left')).toBeVisible();
});

test('a misspelling is fixed with one tap, and an edit stays until Regenerate', async ({ page }) => {
  await importWords(page, 'bananna');
  await tap(page, 'Use “banana”');
  await tap(page, 'banana.*fruit');
  await tap(page, 'Edit');
  await page.getByLabel('Mnemonic').fill('My own hook');
  await tap(page, 'Save');
  await expect(page.getByText('Edited by you.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('My own hook')).toBeVisible();
  await tap(page, 'Regenerate');
  await choose(page, 'Replace');
  await expect(page.getByText('My own hook')).toBeHidden();
});

test('a misspelling can be fixed in the middle of a review', async ({ page }) => {
  await importWords(page, 'bananna');
  await tap(page, 'Learn new from this list');
  await tap(page, 'Show answer');
  await tap(page, 'Use “banana”');
  await expect(page.getByTestId('headword')).toHaveText('banana');
  await expect(visibleText(page, 'Mnemonic')).toBeVisible();
  await tap(page, 'Knew it');
  await expect(page.getByText('Round complete')).toBeVisible();
});

test('a long headword stays on one line on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const words = ['accommodation', 'commonwealth', 'counterproductive', 'telecommunications'];
  await importWords(page, words.join('\n'));
  await tap(page, 'Learn new from this list');
  for (const word of words) {
    const headword = page.getByTestId('headword').filter({ hasText: word });
    const heightInEms = (text) => text.clientHeight / parseFloat(getComputedStyle(text).fontSize);
    expect(await headword.evaluate(heightInEms), word).toBeLessThan(2);
    await answer(page, 'Knew it');
  }
});

test('a backup brings everything back after Delete all data', async ({ page }) => {
  await onboard(page);
  await importWords(page, 'apple, banana');
  await page.goto('/learn');
  await answer(page, 'Knew it');
  await page.goto('/settings');
  const backup = await download(page, 'Back up to a file');
  await tap(page, 'Delete all data');
  await choose(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await chooseFile(page, 'Restore a backup', backup);
  await expect(page.getByText('holds 1 list, 2 words and 1 answer')).toBeVisible();
  await choose(page, 'Replace my words');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('streak')).toHaveText('1');
  await expect(page.getByTestId('new-count')).toHaveText('1');
});

test('a list is renamed by a swipe and deleted from its menu', async ({ page }) => {
  await onboard(page);
  await importWords(page, 'apple');
  await page.goto('/lists');
  const row = await page.getByTestId('list-row').boundingBox();
  await page.mouse.move(300, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(60, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await tap(page, 'Rename');
  await page.getByLabel('List name').fill('Fruit');
  await tap(page, 'Save');
  await tap(page, 'Options for Fruit');
  await choose(page, 'Delete list');
  await choose(page, 'Delete');
  await expect(page.getByText('No lists yet')).toBeVisible();
});

test('a photo and a UTF-16 file each reach the preview', async ({ page }) => {
  await page.goto('/import');
  await page.getByRole('tab', { name: 'Photo' }).click();
  await chooseFile(page, 'Choose a photo', 'server/test/photo/two-columns.png');
  await expect(button(page, 'Confirm \\d+ words')).toBeEnabled({ timeout: 60_000 });

  await tap(page, 'Back');
  await page.getByRole('tab', { name: 'Text' }).click();
  const buffer = Buffer.from('\ufeffcafé\t咖啡馆\r\nlantern\t灯笼\r\n', 'utf16le');
  await chooseFile(page, 'Open a file', { name: 'Unit 2.txt', mimeType: 'text/plain', buffer });
  await choose(page, 'Replace');
  await expect(page.getByTestId('preview-row')).toHaveText(['café咖啡馆', 'lantern灯笼']);
  await expect(page.getByLabel('List name')).toHaveValue('Unit 2');
});

test('an import can go into an existing list, which skips the words that it has', async ({ page }) => {
  await onboard(page);
  await importWords(page, 'apple, banana');
  await page.goto('/import');
  await previewWords(page, 'banana, cherry', 'Unused');
  await tap(page, 'Add to an existing list');
  await choose(page, '1. My list');
  await tap(page, 'Confirm 1 word');
  await expect(page.getByTestId('word-row')).toHaveText([/^apple/, /^banana/, /^cherry/]);
});

test('Settings opens the credits', async ({ page, context }) => {
  await onboard(page);
  await page.goto('/settings');
  const [credits] = await Promise.all([context.waitForEvent('page'), tap(page, 'Credits')]);
  await expect(credits.locator('body')).toContainText('WordNet');
});

import { expect, test } from '@playwright/test';

import { importWords, onboard } from './learner.js';

const WORDS = [...'abcdefghij'].flatMap((first) =>
  [...'abcdefghij'].map((second) => `word${first}${second}`),
);

const rowOf = (page, word) => page.getByLabel(`Delete ${word}`, { exact: true });

async function scrollToEnd(page) {
  // A wheel stays with whatever it first turned over, so the rows have to be there.
  await expect(rowOf(page, WORDS[0])).toBeInViewport();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(rowOf(page, WORDS.at(-1))).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [50], timeout: 40_000 });
}

test('a long list scrolls to its end, and each search starts from the top', async ({ page }) => {
  await onboard(page);
  await importWords(page, WORDS.join('\n'));
  await scrollToEnd(page);

  const search = page.getByLabel('Search', { exact: true });
  await search.fill('j');
  await expect(rowOf(page, 'wordaj')).toBeInViewport();
  await search.fill('jz');
  await expect(page.getByText('No words match')).toBeVisible();
  await search.clear();
  await scrollToEnd(page);
});

test('a list fills a tall window, also after a search that found nothing', async ({ page }) => {
  await page.setViewportSize({ width: 800, height: 1800 });
  await onboard(page);
  await importWords(page, WORDS.join('\n'));
  await expect(rowOf(page, WORDS[10])).toBeInViewport();

  const search = page.getByLabel('Search', { exact: true });
  await search.fill('jz');
  await expect(page.getByText('No words match')).toBeVisible();
  await search.clear();
  await expect(rowOf(page, WORDS[10])).toBeInViewport();
});

import { expect, test } from '@playwright/test';
import axe from 'axe-core';

import { answer, importWords, onboard, tap } from './learner.js';

test.use({ bypassCSP: true, viewport: { width: 320, height: 640 } });

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a serious accessibility fault in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await expect(page.getByText('Bring your own words')).toBeVisible();
    expect.soft(await seriousFaults(page), 'onboarding').toEqual([]);
    await onboard(page);
    await importWords(page, 'apple, abandon, awkward, almost');
    await tap(page, 'abandon.*leave');
    await expect(page.getByText('Mnemonic')).toBeVisible();
    expect.soft(await seriousFaults(page), 'word').toEqual([]);
    await tap(page, 'Practise pronunciation');
    await expect(page.getByText('Hold to record')).toBeVisible();
    expect.soft(await seriousFaults(page), 'pronunciation').toEqual([]);
    await tap(page, 'Back');
    await tap(page, 'Edit');
    await expect(page.getByLabel('Headword')).toBeVisible();
    expect.soft(await seriousFaults(page), 'editor').toEqual([]);
    await tap(page, 'Close');
    await tap(page, 'Back');
    await expect(page.getByLabel('Search')).toBeVisible();
    expect.soft(await seriousFaults(page), 'list').toEqual([]);
    await page.goto('/learn');
    await answer(page, 'Knew it');

    const routes = {
      '/': 'Day streak',
      '/lists': 'My list',
      '/stats': 'Accuracy (%)',
      '/settings': 'Haptics',
      '/import': 'free imports left',
      '/learn': 'Show answer',
      '/schedule': 'due today',
      '/review': 'All caught up',
      '/account': 'Send code',
      '/paywall': 'Monthly',
    };
    for (const [route, text] of Object.entries(routes)) {
      await page.goto(route);
      await expect(page.getByText(text)).toBeVisible();
      expect.soft(await seriousFaults(page), route).toEqual([]);
    }
    await tap(page, 'Subscribe');
    await expect(page.getByText('Monthly')).toBeHidden();
    await page.goto('/report');
    await expect(page.locator('svg').getByText('0', { exact: true }).first()).toBeVisible();
    expect.soft(await seriousFaults(page), '/report').toEqual([]);
  });
}

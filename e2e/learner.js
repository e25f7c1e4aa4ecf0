import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
export const tap = (page, name) => button(page, name).click();
export const visibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** An action sheet ignores taps while it slides in. */
export async function choose(page, option) {
  const choice = page.getByRole('button', { name: option, exact: true });
  await expect(async () => {
    await choice.click();
    await expect(choice).toBeHidden({ timeout: 3000 });
  }).toPass();
}

export async function onboard(page) {
  await page.goto('/');
  for (const name of ['Next', 'Next', 'Next', 'Get started']) {
    await tap(page, name);
  }
  await expect(page.getByText('No words yet – import your first list')).toBeVisible();
}

export async function previewWords(page, words, name = 'My list') {
  await page.getByLabel('List name').fill(name);
  await page.getByLabel('Words', { exact: true }).fill(words);
  await tap(page, 'Preview');
}

export async function importWords(page, words, name) {
  await page.goto('/import');
  await previewWords(page, words, name);
  await tap(page, 'Confirm');
  await expect(page.getByTestId('word-row').first()).toBeVisible();
}

export async function answer(page, choice, times = 1) {
  for (let count = 0; count < times; count++) {
    await tap(page, 'Show answer');
    await tap(page, choice);
    await expect(button(page, choice)).toBeHidden();
  }
}

/** Opens Today on a day of March 2027. Berlin's clocks go forward on day 3. */
export async function openOnDay(page, day) {
  await page.clock.setSystemTime(Date.UTC(2027, 2, 25 + day, 10));
  await page.goto('/');
}

export async function studyOnDay(page, day, start, cards = 1) {
  await openOnDay(page, day);
  await tap(page, start);
  await answer(page, 'Knew it', cards);
  await tap(page, 'Done');
}

export async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return file.path();
}

export async function chooseFile(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles(file);
}

export async function signIn(page, server, email) {
  await page.goto('/account');
  await page.getByLabel('Email').fill(email);
  await tap(page, 'Send code');
  await page.getByLabel('Code', { exact: true }).fill(await server.codeFor(email));
  await tap(page, 'Sign in');
  await expect(button(page, 'Sign out')).toBeVisible();
}

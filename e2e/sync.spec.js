import { expect, test } from '@playwright/test';

import { launchServer } from '../scripts/launch-server.ts';
import { newEmbedded } from '../server/test/support/databases.js';
import { button, choose, importWords, onboard, signIn, tap, visibleText } from './learner.js';

// These tests read sign-in codes from the console, so they have a server of their own.
test.describe.configure({ mode: 'default' });
let server;
let storage;

test.beforeAll(async () => {
  storage = await newEmbedded();
  server = await launchServer(storage.settings);
});

test.afterAll(async () => {
  await server.stop();
  await storage.drop();
});

const devices = [];
test.afterEach(() => Promise.all(devices.splice(0).map((page) => page.context().close())));

async function newDevice(browser) {
  const page = await (await browser.newContext({ baseURL: server.url })).newPage();
  devices.push(page);
  await onboard(page);
  return page;
}

async function proDeviceWithApple(browser, email) {
  const page = await newDevice(browser);
  await page.goto('/paywall');
  await tap(page, 'Subscribe');
  await expect(button(page, 'Subscribe')).toBeHidden();
  await importWords(page, 'apple');
  await signIn(page, server, email);
  await expect(visibleText(page, 'Up to date')).toBeVisible();
  return page;
}

async function openList(page) {
  await page.goto('/lists');
  await tap(page, 'My list');
  await expect(button(page, 'apple')).toBeVisible();
}

test('check 10: Pro sync', async ({ browser }) => {
  const a = await proDeviceWithApple(browser, 'ten@example.com');
  const b = await newDevice(browser);
  await signIn(b, server, 'ten@example.com');
  await expect(visibleText(b, 'Up to date')).toBeVisible();
  await openList(b);

  await openList(a);
  await tap(a, 'Add word');
  await a.keyboard.type('banana\n');
  // The 30 s are the spec's promise.
  await expect(button(b, 'banana.*yellow')).toBeVisible({ timeout: 30_000 });

  await a.goto('/settings');
  await tap(a, 'Delete all data');
  await choose(a, 'Delete everything');
  await expect.poll(() => a.evaluate(() => localStorage.getItem('sync-token'))).toBeNull();
  await b.goto('/');
  await expect(b.getByText('No words yet')).toBeVisible();
});

test('signing in as someone else asks before uploading', async ({ browser }) => {
  const page = await proDeviceWithApple(browser, 'first@example.com');
  await tap(page, 'Sign out');
  await expect(page.getByLabel('Email')).toBeVisible();
  const pushes = [];
  page.on('request', (request) => request.url().endsWith('/sync/push') && pushes.push(request));
  await signIn(page, server, 'second@example.com');
  await expect(page.getByText('Nothing is uploaded until you choose')).toBeVisible();
  await page.goto('/');
  await tap(page, 'Open account');
  expect(pushes).toEqual([]);
  await tap(page, 'Add them to this account');
  await expect(visibleText(page, 'Up to date')).toBeVisible();
  expect(pushes[0].postDataJSON().words).toMatchObject([{ headword: 'apple' }]);
});

test('a mistyped address or code is explained, and a free learner’s sync is paused', async ({ browser }) => {
  const page = await newDevice(browser);
  await page.goto('/settings');
  await tap(page, 'Sign in to sync');
  await page.getByLabel('Email').fill('free@example');
  await tap(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('such as name@example.com');
  await page.getByLabel('Email').fill('Free@example.com ');
  await tap(page, 'Send code');
  const code = await server.codeFor('free@example.com');
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '111111' : '000000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.keyboard.press('Enter');
  await expect(visibleText(page, 'Paused: sync needs Pro')).toBeVisible();
});

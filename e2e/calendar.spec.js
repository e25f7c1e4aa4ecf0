import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { convertIcsCalendar } from 'ts-ics';

import { download, onboard, openOnDay, tap } from './learner.js';

async function downloadEvent(page, time) {
  await tap(page, 'Reminders and calendar');
  await expect(page.getByText(`Every day at ${time}`)).toBeVisible();
  const text = readFileSync(await download(page, 'Download the daily event'), 'utf8');
  const { events } = convertIcsCalendar(undefined, text);
  expect(events).toHaveLength(1);
  return { text, event: events[0] };
}

test('check 9: calendar sync, as a file', async ({ page }) => {
  await onboard(page);
  await openOnDay(page, 0);
  await page.goto('/settings');
  const first = await downloadEvent(page, '19:00');
  expect(first.text).toContain('DTSTART:20270325T190000\r\n');
  expect(first.event).toMatchObject({
    summary: 'Review your words',
    description: new URL('/review', page.url()).href,
    duration: { minutes: 15 },
    alarms: [{ action: 'DISPLAY' }],
  });
  expect(first.event.recurrenceRule).toEqual({ frequency: 'DAILY' });

  await openOnDay(page, 1);
  await page.goto('/settings');
  await page.getByLabel('Reminder time').fill('07:30');
  const second = await downloadEvent(page, '07:30');
  expect(second.text).toContain('DTSTART:20270326T073000\r\n');
  expect(second.event.uid).toBe(first.event.uid);
  expect(second.event.sequence).toBeGreaterThan(first.event.sequence);
});

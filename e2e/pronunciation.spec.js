import { expect, test } from '@playwright/test';

import { button, importWords, onboard, tap, visibleText } from './learner.js';

/** Runs in the page. It hears `window.spoken`, or fails with `window.speechError`. */
function installRecogniser() {
  window.SpeechRecognition = window.webkitSpeechRecognition = class extends EventTarget {
    send(type, fields) {
      setTimeout(() => this.dispatchEvent(Object.assign(new Event(type), fields)));
    }
    hear(isFinal) {
      const results = [Object.assign([{ transcript: window.spoken, confidence: 0.9 }], { isFinal })];
      this.send('result', { resultIndex: 0, results });
    }
    start() {
      if (window.speechError) {
        this.send('error', { error: window.speechError });
        this.send('end');
        return;
      }
      this.send('start');
      this.hear(false);
    }
    stop() {
      this.hear(true);
      this.send('end');
    }
  };
}

async function openPractice(page) {
  await onboard(page);
  await importWords(page, 'three');
  await tap(page, 'three.*number');
  await tap(page, 'Practise pronunciation');
}

/** Holds a control for as long as a word takes, and checks the live transcript meanwhile. */
async function say(page, word, device, key) {
  await page.evaluate((text) => (window.spoken = text), word);
  await device.down(key);
  await expect(page.getByTestId('transcript')).toHaveText(`“${word}”`);
  await page.waitForTimeout(500);
  await expect(page.getByText('Listening…')).toBeVisible();
  await device.up(key);
}

test('a word is scored by mouse, keyboard and screen reader, with sounds for Pro', async ({ page }) => {
  await page.addInitScript(installRecogniser);
  await openPractice(page);
  const record = button(page, 'Hold to record');
  const scores = page.getByTestId('attempt-score');
  await expect(record).toBeDisabled();
  await tap(page, 'Allow speech service');
  await expect(record).toBeEnabled();

  await record.hover();
  await say(page, '3', page.mouse);
  await expect(scores).toHaveText(['100']);

  await tap(page, 'Sound-by-sound feedback');
  await tap(page, 'Subscribe');
  await expect(page.getByRole('heading', { name: 'Sound by sound' })).toBeVisible();

  await record.focus();
  await say(page, 'tree', page.keyboard, 'Space');
  await expect(page.getByRole('img', { name: 'θ: missed' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'r: heard' })).toBeVisible();
  await say(page, 'banana', page.keyboard, 'Enter');
  await expect(scores).toHaveText(['0', '80', '100']);

  await page.reload();
  await expect(record).toBeEnabled();
  const click = () => record.dispatchEvent('click');
  await say(page, 'Three.', { down: click, up: click });
  await expect(scores).toHaveText(['100', '0', '80', '100']);

  await page.goto('/stats');
  await expect(page.getByTestId('pronunciation-average')).toHaveText('70');
  await expect(page.getByRole('img', { name: /^Average pronunciation score.*: 70$/ })).toBeVisible();
});

test('a blocked microphone is explained and disables the control', async ({ page }) => {
  await page.addInitScript(installRecogniser);
  await openPractice(page);
  await tap(page, 'Allow speech service');
  await page.evaluate(() => (window.speechError = 'not-allowed'));
  await tap(page, 'Hold to record');
  await expect(visibleText(page, 'Microphone access is off')).toBeVisible();
  await expect(button(page, 'Hold to record')).toBeDisabled();
  await expect(page.getByTestId('attempt-score')).toHaveCount(0);
});

test('a browser without speech recognition says so', async ({ page }) => {
  await page.addInitScript(() => (window.SpeechRecognition = window.webkitSpeechRecognition = undefined));
  await openPractice(page);
  await expect(visibleText(page, 'This browser can’t recognise speech')).toBeVisible();
  await expect(button(page, 'Hold to record')).toBeDisabled();
});

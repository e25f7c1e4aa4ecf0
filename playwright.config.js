import { defineConfig } from '@playwright/test';

import { systemChromium } from './scripts/system-chromium.mjs';

const PORT = process.env.E2E_PORT ?? '4688';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: systemChromium },
  },
  webServer: {
    command: 'node dist/server/main.js',
    url: `${baseURL}/health`,
    env: { PORT, DATA_DIR: 'test-results/server-data' },
    timeout: 120_000,
  },
});

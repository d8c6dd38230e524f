import { defineConfig } from '@playwright/test';

import { launchOptions, phoneScreen } from './test/support/chromium';

const port = process.env.PREVIEW_PORT ?? '8090';
const baseURL = process.env.PREVIEW_URL ?? `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/flows',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phoneScreen,
    baseURL,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: 'npm run serve:preview', env: { PORT: port }, url: baseURL },
});

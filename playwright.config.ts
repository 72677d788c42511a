import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/preview/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
});

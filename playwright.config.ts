import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

// PREVIEW_URL points the tests at a running `npm run dev`. Without it they use a production build.
const runningPreviewUrl = process.env.PREVIEW_URL;
const PORT = 8123;

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PORT}`,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-DE',
    timezoneId: 'UTC',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build:preview && cd dev && expo serve --port ${PORT}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: PORT,
        timeout: 900_000,
      },
});

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium.mjs';

const PORT = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'bench', testDir: 'e2e/bench', timeout: 3_600_000 },
  ],
  webServer: {
    command: `npx expo serve dist/preview --port ${PORT}`,
    port: PORT,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});

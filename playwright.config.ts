import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium';

const BASE_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'build/e2e',
  fullyParallel: true,
  workers: 3,
  forbidOnly: true,
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.flow.ts' },
    { name: 'accessibility', testMatch: 'screens/*.screens.ts' },
    { name: 'screenshots', testMatch: 'screens/*.screens.ts', use: { deviceScaleFactor: 1.5 } },
    { name: 'readme', testMatch: 'readmePicture.ts' },
  ],
  webServer: {
    command: 'npm run dev -- --localhost',
    url: BASE_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
  },
});

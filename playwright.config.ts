import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './dev/server/chromium';

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 5200}`;

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: {
    command: 'npm run dev',
    url: `${baseURL}/dev/index.bundle?platform=web`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});

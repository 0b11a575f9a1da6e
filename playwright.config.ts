import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = '8799';
/** Set E2E_URL to test a server that is already running. */
const baseURL = process.env.E2E_URL ?? `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${new URL(baseURL).port}`,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: process.env.E2E_URL ? 1 : 2,
  forbidOnly: !!process.env.CI,
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    serviceWorkers: 'block',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
      ],
    },
  },
  webServer: process.env.E2E_URL
    ? undefined
    : {
        command: 'npm start',
        url: `${baseURL}/health`,
        env: { PORT },
        timeout: 1_200_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});

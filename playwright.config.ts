import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/server/findChromiumPath';

const MINUTE_MS = 60_000;
/** The transform options that the preview page requests, which are part of Metro's cache key. */
const BUNDLE_QUERY =
  'platform=web&dev=true&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable';

const isCi = Boolean(process.env.CI);
const port = process.env.E2E_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  workers: 2,
  forbidOnly: isCi,
  reporter: 'list',
  // Two workers that recognize text and print PDFs can saturate a 2-core machine.
  timeout: 5 * MINUTE_MS,
  expect: { timeout: MINUTE_MS },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 2 * MINUTE_MS,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    env: { BROWSER: 'none' },
    // Waiting for the bundle keeps Metro's cold build out of the first tests' timeouts.
    url: `${baseURL}/dev/browser/BrowserApp.bundle?${BUNDLE_QUERY}`,
    timeout: 10 * MINUTE_MS,
    reuseExistingServer: !isCi,
  },
});

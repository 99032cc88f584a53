import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/chromium.cjs';

export const serve = (folder: string, port: number) => ({
  command: `node dev/scripts/serve.mjs ${folder} ${port}`,
  cwd: __dirname,
  port,
});

/** The tests use this port and the two after it. */
export const PORT = Number(process.env.TEST_PORT ?? 4173);

export const DEMO_SERVER = serve('dist/demo', PORT);

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  tsconfig: `${__dirname}/test/browser/tsconfig.playwright.json`,
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  webServer: [DEMO_SERVER, serve('dist/release', PORT + 2)],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
});

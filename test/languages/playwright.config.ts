// `npm run test:languages`: every screen in every language, with a picture of each.
import { defineConfig } from '@playwright/test';

import { LOCALES, SMALL_PHONE } from './checkLayout';
import base, { DEMO_SERVER } from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: 'everyScreen.ts',
  expect: { timeout: 4000 },
  webServer: DEMO_SERVER,
  projects: Object.entries(LOCALES).map(([name, locale]) => ({
    name,
    use: { ...SMALL_PHONE, locale, deviceScaleFactor: 2 },
  })),
});

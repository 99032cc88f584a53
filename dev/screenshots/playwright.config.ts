import { defineConfig } from '@playwright/test';

import base, { DEMO_SERVER } from '../../playwright.config';

const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.shots.ts',
  reporter: 'dot',
  webServer: DEMO_SERVER,
  projects: SIZES.flatMap((viewport) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${viewport.width}x${viewport.height}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureStates.ts',
  fullyParallel: true,
  projects: ['en', 'es'].flatMap((language) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { viewport, locale: `${language}-US`, deviceScaleFactor: 2 },
    })),
  ),
});

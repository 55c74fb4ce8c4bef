import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/environment';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  timeout: 240_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'tr', use: { locale: 'tr-TR' } },
    { name: 'en', use: { locale: 'en-GB' } },
  ],
});

import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/environment';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const LOCALES = ['en-GB', 'tr-TR'];
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];

// One project per variant, named as in `light-en-430`.
const projects = COLOR_SCHEMES.flatMap((colorScheme) =>
  LOCALES.flatMap((locale) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${locale.slice(0, 2)}-${viewport.width}`,
      use: { colorScheme, locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects,
});

import type { PlaywrightTestConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { CaptureOptions } from './support/captureFixtures';

const LOCALES = [
  { language: 'en', locale: 'en-GB' },
  { language: 'ar', locale: 'ar-EG' },
] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
// An iPhone 14 and an iPhone SE.
const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 375, height: 667 }, safeAreaInsets: { top: 20, bottom: 0 } },
];

const config: PlaywrightTestConfig<CaptureOptions> = {
  ...baseConfig,
  testMatch: '*.capture.ts',
  projects: LOCALES.flatMap((locale) =>
    COLOR_SCHEMES.flatMap((colorScheme) =>
      PHONES.map((phone) => ({
        name: `${locale.language}-${colorScheme}-${phone.viewport.width}`,
        use: { ...locale, ...phone, colorScheme, deviceScaleFactor: 2 },
      })),
    ),
  ),
};

export default config;

import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n, type Language } from '../../src/i18n';
import { captureDirectory } from './environment';
import { expect, test as baseTest } from './fixtures';

export interface CaptureOptions {
  language: Language;
  safeAreaInsets: { top: number; bottom: number };
}

interface CaptureFixtures {
  /** Translates a key into the language of the current project. */
  t: TFunction;
  /** Writes `<name>.<project>.png` once the page has stopped changing. */
  capture: (name: string) => Promise<void>;
}

export const test = baseTest.extend<CaptureOptions & CaptureFixtures>({
  language: ['en', { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  async page({ page, safeAreaInsets }, provide) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(page);
  },

  async t({ language }, provide) {
    await provide(await i18n.changeLanguage(language));
  },

  async capture({ page }, provide, { project }) {
    await provide(async (name) => {
      await waitUntilStable(page);
      await page.screenshot({
        path: path.join(captureDirectory, `${name}.${project.name}.png`),
        animations: 'disabled',
      });
    });
  },
});

/** Sheets animate in JavaScript, which the `animations` option does not stop. */
async function waitUntilStable(page: Page): Promise<void> {
  // An exam's countdown never stops changing, so the comparison leaves it out.
  const takeImage = () =>
    page.screenshot({ animations: 'disabled', style: '[role=timer] { display: none !important }' });

  let previousImage = await takeImage();
  await expect
    .poll(async () => {
      const image = await takeImage();
      const isStable = image.equals(previousImage);
      previousImage = image;
      return isStable;
    })
    .toBe(true);
}

export { expect };

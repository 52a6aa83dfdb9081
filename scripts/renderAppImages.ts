/** Renders assets/mark.svg to the app icon and the splash image. Run it after editing the SVG. */
import { chromium } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { findChromium } from '../e2e/support/chromium';

const ICON_SIZE = 1024;

async function renderAppImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  await page.goto(pathToFileURL(path.resolve('assets/mark.svg')).href);

  // The App Store rejects a transparent icon. The splash screen and the dark icon need one.
  await page.screenshot({ path: 'assets/icon.png' });
  await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
  await browser.close();
}

void renderAppImages();

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from '../support/captureFixtures';
import { openTab, signInAsParent, signInAsStudent } from '../support/signIn';

const RECORDS_URL = /\/students\/[^/]+\/(attendance|grades|fees)/;

interface StateFixtures {
  page: Page;
  t: TFunction;
  capture: (name: string) => Promise<void>;
}

async function failRecordReads(page: Page) {
  // The app retries a 5xx, but shows a 404 at once.
  await page.route(RECORDS_URL, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
}

/** Captures the error, loading and offline states of a tab whose reads have all failed. */
async function captureUncachedStates(
  { page, t, capture }: StateFixtures,
  tab: 'Attendance' | 'Grades' | 'Fees' | 'Report',
) {
  const name = tab.toLowerCase();
  await openTab(page, tab);
  await expect(page.getByRole('heading', { name: t('common.loadFailedTitle') })).toBeVisible();
  await capture(`${name}-error`);

  // A handler that never answers keeps each read pending.
  await page.route(RECORDS_URL, () => {});
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await capture(`${name}-loading`);

  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: t('common.noConnection') })).toBeVisible();
  await capture(`${name}-not-cached`);

  await failRecordReads(page);
  await page.context().setOffline(false);
}

test('parent records without a cache', async ({ page, capture, t, teacher }) => {
  await failRecordReads(page);
  await signInAsParent(page, await teacher.createStudent());
  for (const tab of ['Attendance', 'Grades', 'Fees'] as const) {
    await captureUncachedStates({ page, t, capture }, tab);
  }
});

test('monthly report without a cache', async ({ page, capture, t, teacher }) => {
  await failRecordReads(page);
  await signInAsStudent(page, await teacher.createStudent());
  await captureUncachedStates({ page, t, capture }, 'Report');
});

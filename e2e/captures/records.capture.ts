import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/captureFixtures';
import { getDeviceState, setDeviceConditions } from '../support/device';
import { captureDirectory } from '../support/environment';
import { pressButton } from '../support/exams';
import { openTab, signInAsParent, signInAsStudent } from '../support/signIn';
import { createLongContentStudent, createTypicalStudent } from './recordSamples';

/** Writes the image that the app has saved or shared beside the screenshots. */
async function writeDeviceImage(page: Page, list: 'savedImages' | 'sharedImages', name: string) {
  await expect.poll(async () => (await getDeviceState(page))[list].length).toBe(1);
  const [image] = (await getDeviceState(page))[list];
  const filePath = path.join(captureDirectory, `${name}.${test.info().project.name}.png`);
  await writeFile(filePath, image?.uri.split(',')[1] ?? '', 'base64');
}

test('attendance and grades', async ({ page, context, capture, t, language }) => {
  await signInAsParent(page, await createTypicalStudent(language));
  await openTab(page, 'Attendance');
  await expect(page.getByText(t('attendance.emptyTitle'))).toBeVisible();
  await capture('attendance-empty');
  await pressButton(page, t('common.previousMonth'));
  await expect(page.getByText(t('attendance.minutesLate', { count: 12 }))).toBeAttached();
  await capture('attendance');
  await page.getByRole('button', { name: /^\S+ \d{4}$/ }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await capture('month-picker');
  await page.getByRole('dialog').getByText('15', { exact: true }).click();

  await openTab(page, 'Grades');
  await expect(page.getByText(t('grades.trend.improving'))).toBeVisible();
  await capture('grades');
  await page.getByRole('tab', { name: t('grades.tab.overall'), exact: true }).click();
  await expect(page.getByText(t('grades.teacherComment'))).toBeVisible();
  await capture('grades-overall');
  await page.getByRole('tab', { name: t('grades.tab.recitation') }).click();
  await expect(page.getByText(t('grades.emptyTitle.recitation'))).toBeVisible();
  await capture('grades-empty');

  await page.getByRole('tab', { name: t('grades.tab.test'), exact: true }).click();
  await context.setOffline(true);
  for (const tab of ['Grades', 'Attendance', 'Fees'] as const) {
    await openTab(page, tab);
    await expect(page.getByRole('alert')).toBeVisible();
    await capture(`${tab.toLowerCase()}-offline`);
  }
});

test('fees and receipt', async ({ page, capture, t, language }) => {
  await signInAsParent(page, await createTypicalStudent(language));
  await openTab(page, 'Fees');
  await expect(page.getByTestId('payment-row')).toBeVisible();
  await capture('fees');
  await pressButton(page, t('common.previousMonth'));
  await expect(page.getByText(t('fees.paidInFull'))).toBeVisible();
  await capture('fees-credit');
  await pressButton(page, t('common.previousMonth'));
  await expect(page.getByText(t('fees.emptyMonthTitle'))).toBeVisible();
  await capture('fees-empty');
  await page.getByRole('tab', { name: t('fees.term') }).click();
  await expect(page.getByTestId('payment-row')).toHaveCount(2);
  await capture('fees-term');

  await page.getByTestId('payment-row').first().click();
  await capture('receipt');
  await pressButton(page, t('common.save'));
  await writeDeviceImage(page, 'savedImages', 'receipt-image');
  await capture('receipt-saved');
  await setDeviceConditions(page, { isPhotoPermissionGranted: false });
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('receipt-denied');
});

test('monthly report', async ({ page, capture, t, language }) => {
  await signInAsStudent(page, await createTypicalStudent(language));
  await openTab(page, 'Report');
  await pressButton(page, t('common.previousMonth'));
  await expect(page.getByRole('progressbar', { name: t('common.paid') })).toBeAttached();
  await capture('report');
  await pressButton(page, t('report.share'));
  await pressButton(page, t('common.share'));
  await writeDeviceImage(page, 'sharedImages', 'report-image');
  await capture('report-preview');
});

test('monthly report without records', async ({ page, context, capture, t, teacher }) => {
  await signInAsStudent(page, await teacher.createStudent());
  await openTab(page, 'Report');
  await expect(page.getByText(t('report.noGrades'))).toBeVisible();
  await capture('report-empty');
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('report-offline');
});

test('records with long names and large amounts', async ({ page, capture, t }) => {
  await signInAsParent(page, await createLongContentStudent());
  await page.getByRole('button', { name: t('home.monthlyReport') }).click();
  await expect(page.getByText(t('fees.previousDebt'))).toBeAttached();
  await capture('report-long');
  await pressButton(page, t('common.back'));
  await openTab(page, 'Attendance');
  await capture('attendance-long');
  await openTab(page, 'Grades');
  await capture('grades-long');
  await openTab(page, 'Fees');
  await capture('fees-long');
  await page.getByTestId('payment-row').first().click();
  await capture('receipt-long');
  await pressButton(page, t('common.back'));
  await page.getByTestId('payment-row').last().click();
  await capture('receipt-void');
});

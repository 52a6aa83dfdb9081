import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { getDeviceState, waitUntilStored } from './support/device';
import { expect, test } from './support/fixtures';
import { relaunchOffline } from './support/network';
import { openTab, signInAsStudent } from './support/signIn';
import { uploadStudentPhoto } from './support/studentPhoto';

/** Decodes a screenshot of the whole screen, as a scanner at the door would see it. */
async function scanCard(page: Page) {
  await expect(page.getByRole('img', { name: 'Attendance QR code' })).toBeInViewport({ ratio: 1 });
  let scannedText = '';
  // A scanner also takes frames until one decodes.
  await expect(async () => {
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    scannedText = jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '';
    expect(scannedText).not.toBe('');
  }).toPass();
  return scannedText;
}

test(
  'check 10: the card shows its QR code offline',
  { tag: '@acceptance' },
  async ({ page, context, teacher }) => {
    const student = await teacher.createStudent();
    await signInAsStudent(page, student);
    await context.setOffline(true);

    await openTab(page, 'Card');

    expect(await scanCard(page)).toBe(student.attendanceCode);
  },
);

test('a card that was never opened has its photo after an offline launch', async ({
  page,
  teacher,
}) => {
  const student = await teacher.createStudent();
  await uploadStudentPhoto(teacher, student.id);
  await signInAsStudent(page, student);
  await waitUntilStored(page, student.attendanceCode);
  await expect.poll(async () => (await getDeviceState(page)).storedPhotoCount).toBe(1);
  await relaunchOffline(page);

  await openTab(page, 'Card');

  const photo = page.getByTestId('student-card').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 240);
});

test('scanning the card in dark mode checks the student in', async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  await page.emulateMedia({ colorScheme: 'dark' });
  await signInAsStudent(page, student);
  await openTab(page, 'Card');

  const { data: record } = await teacher.api.POST('/teacher/check-ins', {
    body: { attendanceCode: await scanCard(page) },
  });

  expect(record).toMatchObject({ studentId: student.id, status: 'present' });
});

test('the brightness returns to its earlier level on another tab', async ({ page, teacher }) => {
  await signInAsStudent(page, await teacher.createStudent());
  await openTab(page, 'Card');
  await expect.poll(async () => (await getDeviceState(page)).isBrightnessRaised).toBe(true);

  await openTab(page, 'Home');

  await expect.poll(async () => (await getDeviceState(page)).isBrightnessRaised).toBe(false);
});

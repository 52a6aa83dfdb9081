import { setDeviceConditions, waitForOpenedUrl } from './support/device';
import { expect, test } from './support/fixtures';
import { signInAsParent } from './support/signIn';
import { createTeacher } from './support/teacher';

const TEACHER_PHONE = '+201225550199';

test.beforeEach(async ({ page }) => {
  const teacher = await createTeacher({ phone: TEACHER_PHONE });
  await signInAsParent(page, await teacher.createStudent());
  await page.getByRole('button', { name: 'Contact the teacher' }).click();
});

test("WhatsApp opens the teacher's chat", async ({ page }) => {
  await page.getByRole('button', { name: 'WhatsApp' }).click();

  expect(await waitForOpenedUrl(page)).toBe('whatsapp://send?phone=201225550199');
});

test(
  'check 11: the app offers to call when WhatsApp is not installed',
  { tag: '@acceptance' },
  async ({ page }) => {
    await setDeviceConditions(page, { isWhatsAppInstalled: false });

    await page.getByRole('button', { name: 'WhatsApp' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Call instead' }).click();

    expect(await waitForOpenedUrl(page)).toBe(`tel:${TEACHER_PHONE}`);
  },
);

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { logins } from './support/logins';
import { NO_TIMEOUT } from './support/network';
import { signInAsParent, signInAsStudent, submitLogin } from './support/signIn';

const WRONG_CODE = 'ZZ99ZZ99';

async function submitWrongCode(page: Page, parentPhone: string) {
  await Promise.all([
    page.waitForResponse('**/auth/login', NO_TIMEOUT),
    submitLogin(page, { parentPhone, code: WRONG_CODE }),
  ]);
}

test(
  'check 1: a parent signs in and Home shows the child',
  { tag: '@acceptance' },
  async ({ page }) => {
    const student = logins.students.omarMaths;

    await signInAsParent(page, student);

    await expect(page.getByRole('heading', { name: student.fullName })).toBeVisible();
  },
);

test(
  'check 2: a wrong code is refused, and the fifth failure locks the login',
  { tag: '@acceptance' },
  async ({ page, teacher }) => {
    const { parentPhone } = await teacher.createStudent();
    await page.goto('/');

    for (let failureCount = 1; failureCount < 5; failureCount += 1) {
      await submitWrongCode(page, parentPhone);
      await expect(page.getByText('Code or phone not recognised')).toBeVisible();
    }
    await submitWrongCode(page, parentPhone);

    await expect(page.getByText('Too many attempts, try again in 15 minutes')).toBeVisible();
  },
);

test('a parent signs in with a national number and a lower-case code', async ({ page }) => {
  const { parentPhone, code, fullName } = logins.students.lailaQuran;

  await signInAsParent(page, {
    parentPhone: parentPhone.replace('+20', '0'),
    code: ` ${code.toLowerCase()} `,
  });

  await expect(page.getByRole('heading', { name: fullName })).toBeVisible();
});

test('a deactivated code signs the student out at the next launch', async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  await signInAsStudent(page, student);

  await page.goto('about:blank');
  await teacher.api.DELETE('/teacher/students/{studentId}', {
    params: { path: { studentId: student.id } },
  });
  await page.goto('/');

  await expect(page.getByText('This code is no longer active')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('changing the language keeps the session and mirrors the layout', async ({ page }) => {
  await signInAsParent(page, logins.students.omarMaths);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('tab', { name: 'العربية' }).click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(page.getByRole('button', { name: 'تواصل مع المدرس' })).toBeVisible();
});

import { expect, test } from '../support/captureFixtures';
import { signInAsStudent, submitLogin } from '../support/signIn';
import { generatePhone } from '../support/teacher';

test('login', async ({ page, context, capture, t }) => {
  await page.goto('/');
  await expect(page.getByText(t('login.help'))).toBeVisible();
  await capture('login');

  await page.getByLabel(t('login.phone')).fill('0501234567');
  await page.getByRole('button', { name: t('login.signIn') }).click();
  await expect(page.getByText(t('login.codeRequired'))).toBeVisible();
  await capture('login-incomplete');

  await submitLogin(page, { parentPhone: generatePhone().replace('+20', ''), code: 'ZZ99ZZ' });
  await expect(page.getByText(t('errors.notRecognised'))).toBeVisible();
  await capture('login-not-recognised');

  await page.route(
    '**/auth/login',
    (route) => route.fulfill({ status: 429, json: { code: 'locked_out' } }),
    { times: 1 },
  );
  await page.getByRole('button', { name: t('login.signIn') }).click();
  await expect(page.getByText(t('errors.lockedOut'))).toBeVisible();
  await capture('login-locked-out');

  await context.setOffline(true);
  await submitLogin(page, { code: 'ZZ99ZZ' });
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await capture('login-student-offline');
});

test('login after a deactivation', async ({ page, teacher, capture, t }) => {
  const student = await teacher.createStudent();
  await signInAsStudent(page, student);
  await teacher.api.DELETE('/teacher/students/{studentId}', {
    params: { path: { studentId: student.id } },
  });
  await expect(page.getByText(t('errors.inactive'))).toBeVisible();
  await capture('login-inactive');
});

import type { Browser, Page } from '@playwright/test';

import { createAnnouncer } from './support/announcements';
import { getDeviceState, setForeground } from './support/device';
import { apiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { getSentPushes, registerDevice, waitForPush, waitForSuccess } from './support/pushes';
import { signInAsParent, signInAsStudent, submitLogin } from './support/signIn';
import type { TestStudent, TestTeacher } from './support/teacher';

function getStoredText(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Signs a parent in, and waits until the device has cached records and has been sent a push. */
async function signInAndReceivePush(page: Page, teacher: TestTeacher) {
  const student = await teacher.createStudent();
  const deviceToken = await registerDevice(page, () => signInAsParent(page, student));
  await createAnnouncer(teacher, student.id).postGrade('Algebra quiz');
  await waitForPush(deviceToken, 'grade');
  await expect.poll(() => getStoredText(page)).toContain('Algebra quiz');
  return { student, deviceToken };
}

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

async function expectClearedDevice(page: Page, student: TestStudent) {
  const studentData = new RegExp(`Algebra quiz|${student.fullName}|${student.id}`);
  await expect.poll(() => getStoredText(page)).not.toMatch(studentData);
  expect(await getDeviceState(page)).toMatchObject({ isPushRegistered: false, badgeCount: 0 });
}

/** Returns once the absence has been pushed. The student's own device is the evidence of that. */
async function pushAbsence(browser: Browser, teacher: TestTeacher, student: TestStudent) {
  const studentPage = await browser.newPage();
  const deviceToken = await registerDevice(studentPage, () =>
    signInAsStudent(studentPage, student),
  );
  await createAnnouncer(teacher, student.id).recordAbsence();
  await waitForPush(deviceToken, 'attendance');
  await studentPage.close();
}

test('check 12: sign-out clears the cache and ends pushes', async ({ page, browser, teacher }) => {
  const { student, deviceToken } = await signInAndReceivePush(page, teacher);

  await Promise.all([signOut(page), waitForSuccess(page, 'DELETE', '/devices')]);

  await expectClearedDevice(page, student);
  await pushAbsence(browser, teacher, student);
  expect(await getSentPushes(deviceToken)).toMatchObject([{ data: { type: 'grade' } }]);
});

test('check 12: an offline sign-out clears the cache at once and ends pushes on reconnect', async ({
  page,
  context,
  browser,
  teacher,
}) => {
  const { student, deviceToken } = await signInAndReceivePush(page, teacher);
  await context.setOffline(true);

  await signOut(page);

  await expectClearedDevice(page, student);
  await Promise.all([waitForSuccess(page, 'DELETE', '/devices'), context.setOffline(false)]);
  await pushAbsence(browser, teacher, student);
  expect(await getSentPushes(deviceToken)).toMatchObject([{ data: { type: 'grade' } }]);
});

test("a queued sign-out that arrives after the next user's sign-in leaves only their pushes", async ({
  page,
  teacher,
}) => {
  const previousStudent = await teacher.createStudent();
  const nextStudent = await teacher.createStudent({ fullName: 'Laila Adel' });
  await registerDevice(page, () => signInAsParent(page, previousStudent));
  await page.route(`${apiUrl}/auth/logout`, (route) => route.abort());
  await page.route(`${apiUrl}/devices`, (route) =>
    route.request().method() === 'DELETE' ? route.abort() : route.continue(),
  );
  await signOut(page);
  const deviceToken = await registerDevice(page, () => submitLogin(page, nextStudent));

  await page.unrouteAll();
  await Promise.all([
    waitForSuccess(page, 'DELETE', '/devices'),
    setForeground(page, false).then(() => setForeground(page, true)),
  ]);
  await createAnnouncer(teacher, previousStudent.id).postGrade();
  await createAnnouncer(teacher, nextStudent.id).recordAbsence();

  await waitForPush(deviceToken, 'attendance');
  expect(await getSentPushes(deviceToken)).toMatchObject([{ data: { studentId: nextStudent.id } }]);
});

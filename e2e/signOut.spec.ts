import type { Browser, Page } from '@playwright/test';

import { getDeviceState, getStoredText, setForeground, waitUntilStored } from './support/device';
import { apiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForSuccess } from './support/network';
import { getSentPushes, registerDevice, waitForPush } from './support/pushes';
import { signInAsParent, signInAsStudent, signOut, submitLogin } from './support/signIn';
import { createRecordWriter } from './support/studentRecords';
import type { TestStudent, TestTeacher } from './support/teacher';

/** Signs a parent in, and waits until the device has cached records and has been sent a push. */
async function signInAndReceivePush(page: Page, teacher: TestTeacher) {
  const student = await teacher.createStudent();
  const deviceToken = await registerDevice(page, () => signInAsParent(page, student));
  await createRecordWriter(teacher, student.id).postGrade('Algebra quiz');
  await waitForPush(deviceToken, 'grade');
  await waitUntilStored(page, 'Algebra quiz');
  return { student, deviceToken };
}

async function expectClearedDevice(page: Page, student: TestStudent) {
  const studentData = new RegExp(`Algebra quiz|${student.fullName}|${student.id}`);
  await expect.poll(() => getStoredText(page)).not.toMatch(studentData);
  await expect
    .poll(() => getDeviceState(page))
    .toMatchObject({ isPushRegistered: false, badgeCount: 0 });
}

/** Returns once the absence has been pushed. The student's own device is the evidence of that. */
async function pushAbsence(browser: Browser, teacher: TestTeacher, student: TestStudent) {
  const studentPage = await browser.newPage();
  const deviceToken = await registerDevice(studentPage, () =>
    signInAsStudent(studentPage, student),
  );
  await createRecordWriter(teacher, student.id).recordAbsence();
  await waitForPush(deviceToken, 'attendance');
  await studentPage.close();
}

test(
  'check 12: sign-out clears the cache and ends pushes',
  { tag: '@acceptance' },
  async ({ page, browser, teacher }) => {
    const { student, deviceToken } = await signInAndReceivePush(page, teacher);

    await Promise.all([signOut(page), waitForSuccess(page, 'DELETE', '/devices')]);

    await expectClearedDevice(page, student);
    await pushAbsence(browser, teacher, student);
    expect(await getSentPushes(deviceToken)).toMatchObject([{ data: { type: 'grade' } }]);
  },
);

test('an offline sign-out clears the cache at once and ends pushes on reconnect', async ({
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
  await createRecordWriter(teacher, previousStudent.id).postGrade();
  await createRecordWriter(teacher, nextStudent.id).recordAbsence();

  await waitForPush(deviceToken, 'attendance');
  expect(await getSentPushes(deviceToken)).toMatchObject([{ data: { studentId: nextStudent.id } }]);
});

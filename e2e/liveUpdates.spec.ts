import type { Page } from '@playwright/test';

import { getDeviceState, receivePush } from './support/device';
import { createExam, getInstant } from './support/exams';
import { expect, test } from './support/fixtures';
import { interceptSocket, waitForSocket } from './support/network';
import { registerDevice, waitForPush } from './support/pushes';
import { createScheduleWriter } from './support/schedule';
import { addChild, openTab, signInAsParent, signInAsStudent } from './support/signIn';
import { createRecordWriter } from './support/studentRecords';
import { createTeacher, type TestTeacher } from './support/teacher';

const NEXT_WEDNESDAY = 11;
const CLASS_TIME = '5:00 – 6:30 PM';

/** Signs a parent in on next week's Schedule, where the class is in the future on any date. */
async function openScheduleWithClass(page: Page, teacher: TestTeacher) {
  const schedule = createScheduleWriter(teacher);
  const date = schedule.getDate(NEXT_WEDNESDAY);
  const slotId = await schedule.addWeeklyClass(date);
  const student = await teacher.createStudent();
  const deviceToken = await registerDevice(page, () => signInAsParent(page, student));
  await openTab(page, 'Schedule');
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(page.getByRole('button', { name: /^Class, Wednesday/ })).toBeVisible();
  return { deviceToken, cancelClass: () => schedule.cancelClass(slotId, date, 'Travelling') };
}

async function expectCancelledClass(page: Page) {
  const row = page.getByRole('button').filter({ hasText: 'Travelling', visible: true }).last();
  await expect(row.getByText(CLASS_TIME)).toHaveCSS('text-decoration-line', 'line-through');
}

test(
  'check 7: a cancelled class is struck through live, and a push arrives',
  { tag: '@acceptance' },
  async ({ page, teacher }) => {
    const [{ deviceToken, cancelClass }] = await Promise.all([
      openScheduleWithClass(page, teacher),
      waitForSocket(page),
    ]);
    // No refetch can succeed, so only the socket's event can change the screen.
    await page.route('**/schedule?*', (route) => route.abort());

    await cancelClass();

    await expectCancelledClass(page);
    const push = await waitForPush(deviceToken, 'class_cancelled');
    expect(push.body).toMatch(/Omar.*Maths.*Travelling/);
  },
);

test('a push raises the badge while the socket is down', async ({ page, teacher }) => {
  const socket = await interceptSocket(page);
  await socket.setAvailable(false);
  const { deviceToken, cancelClass } = await openScheduleWithClass(page, teacher);
  await cancelClass();

  await receivePush(page, await waitForPush(deviceToken, 'class_cancelled'));

  await expect.poll(async () => (await getDeviceState(page)).badgeCount).toBe(1);
});

test('a class cancelled while the socket is down is struck through after it reconnects', async ({
  page,
  teacher,
}) => {
  const socket = await interceptSocket(page);
  const { cancelClass } = await openScheduleWithClass(page, teacher);
  await socket.setAvailable(false);

  await cancelClass();
  await socket.setAvailable(true);

  await expectCancelledClass(page);
});

test("Home's figures, Recent list and bell follow an absence", async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  await Promise.all([signInAsParent(page, student), waitForSocket(page)]);

  await createRecordWriter(teacher, student.id).recordAbsence();

  await expect(page.getByText('0%', { exact: true })).toBeVisible();
  await expect(page.getByTestId('notification')).toHaveText(/was absent/);
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('a child added after the socket connected is live too', async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  const otherTeacher = await createTeacher({ subject: 'Physics' });
  const sibling = await otherTeacher.createStudent({
    fullName: 'Laila Hassan',
    parentPhone: student.parentPhone,
  });
  await Promise.all([signInAsParent(page, student), waitForSocket(page)]);
  await addChild(page, sibling.code);

  await createRecordWriter(otherTeacher, sibling.id).postGrade('Forces quiz');

  await expect(page.getByText('Forces quiz', { exact: true })).toBeVisible();
});

test("an exam appears in a student's open list when it opens", async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  await Promise.all([signInAsStudent(page, student), waitForSocket(page)]);
  await openTab(page, 'Exams');
  await expect(page.getByText('No exams yet')).toBeVisible();

  await createExam(teacher, { title: 'Linear functions', opensAt: getInstant(0) });

  await expect(page.getByText('Linear functions', { exact: true }).last()).toBeVisible();
});

test('a deactivated code signs the open app out', async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  await Promise.all([signInAsParent(page, student), waitForSocket(page)]);

  await teacher.api.DELETE('/teacher/students/{studentId}', {
    params: { path: { studentId: student.id } },
  });

  await expect(page.getByText('This code is no longer active')).toBeVisible();
});

import type { Page, WebSocketRoute } from '@playwright/test';

import { createAnnouncer } from './support/announcements';
import { getDeviceState, receivePush } from './support/device';
import { expect, test } from './support/fixtures';
import { registerDevice, waitForPush } from './support/pushes';
import { createScheduleWriter } from './support/schedule';
import { addChild, openTab, signInAsParent, signInAsStudent } from './support/signIn';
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

/** Routes the app's socket through a proxy that the test can take down. */
async function interceptSocket(page: Page) {
  const openRoutes: WebSocketRoute[] = [];
  let isAvailable = true;
  await page.routeWebSocket(/socket\.io/, (route) => {
    if (!isAvailable) return route.close();
    route.connectToServer();
    openRoutes.push(route);
  });
  return {
    async setAvailable(value: boolean) {
      isAvailable = value;
      if (!value) await Promise.all(openRoutes.splice(0).map((route) => route.close()));
    },
  };
}

/** Resolves once the server has accepted the socket, and so has joined it to its rooms. */
async function waitForSocket(page: Page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40'));
}

test('check 7: a cancelled class is struck through live, and a push arrives', async ({
  page,
  teacher,
}) => {
  const [{ deviceToken, cancelClass }] = await Promise.all([
    openScheduleWithClass(page, teacher),
    waitForSocket(page),
  ]);
  // The socket's refetch of the inbox fails, so only the push can raise the badge.
  await page.route('**/notifications', (route) => route.fulfill({ status: 503 }));

  await cancelClass();

  await expectCancelledClass(page);
  const push = await waitForPush(deviceToken, 'class_cancelled');
  expect(push.body).toMatch(/Omar.*Maths.*Travelling/);
  await page.unroute('**/notifications');
  await receivePush(page, push);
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

  await createAnnouncer(teacher, student.id).recordAbsence();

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

  await createAnnouncer(otherTeacher, sibling.id).postGrade('Forces quiz');

  await expect(page.getByText('Forces quiz', { exact: true })).toBeVisible();
});

test("an exam appears in a student's open list when it opens", async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  await Promise.all([signInAsStudent(page, student), waitForSocket(page)]);
  await openTab(page, 'Exams');
  await expect(page.getByText('No exams yet')).toBeVisible();

  await createAnnouncer(teacher, student.id).openExam('Linear functions');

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

import { setDeviceConditions, tapPush } from './support/device';
import { apiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForSuccess } from './support/network';
import { getSentPushes, registerDevice, waitForPush } from './support/pushes';
import { addChild, signInAsParent, signInAsStudent } from './support/signIn';
import { createRecordWriter } from './support/studentRecords';

const BELL_WITH_ONE_UNREAD = { name: 'Notifications, 1 unread' };

test('accepting the prompt after sign-in starts pushes', async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  await setDeviceConditions(page, { pushPermission: 'undetermined' });
  await signInAsParent(page, student);

  const deviceToken = await registerDevice(page, () =>
    page.getByRole('button', { name: 'Turn on notifications' }).click(),
  );
  await createRecordWriter(teacher, student.id).recordAbsence();

  expect((await waitForPush(deviceToken, 'attendance')).title).toMatch(/Omar.* was absent/);
});

test('a type that is switched off is not pushed', async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  const records = createRecordWriter(teacher, student.id);
  await registerDevice(page, () => signInAsParent(page, student));
  await page.getByRole('button', { name: 'Settings' }).click();

  const deviceToken = await registerDevice(page, () =>
    page.getByRole('switch', { name: 'Grades' }).click(),
  );
  await records.postGrade();
  await records.recordAbsence();

  await waitForPush(deviceToken, 'attendance');
  expect(await getSentPushes(deviceToken)).toHaveLength(1);
});

test("a tap on a push opens that child's record in its month", async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  const sibling = await teacher.createStudent({
    fullName: 'Laila Hassan',
    parentPhone: student.parentPhone,
  });
  const deviceToken = await registerDevice(page, () => signInAsParent(page, student));
  await addChild(page, sibling.code);
  const records = createRecordWriter(teacher, student.id);
  await records.recordAbsence(`${records.lastMonth}-15`);

  await tapPush(page, await waitForPush(deviceToken, 'attendance'));

  await expect(page.getByText('Omar · Maths')).toBeVisible();
  await expect(page.getByLabel(/ 15 \w+, Absent, Recorded/)).toBeVisible();
});

test('"Read all" made offline reaches the server on reconnect', async ({
  page,
  context,
  teacher,
}) => {
  const student = await teacher.createStudent();
  await createRecordWriter(teacher, student.id).recordAbsence();
  await signInAsParent(page, student);
  await page.getByRole('button', BELL_WITH_ONE_UNREAD).click();
  await expect(page.getByRole('button', { name: 'Read all' })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Read all' }).click();

  const receipt = waitForSuccess(page, 'POST', '/notifications/read-all');
  await context.setOffline(false);

  const { authorization = '' } = await (await receipt).request().allHeaders();
  const inbox = await fetch(`${apiUrl}/notifications`, { headers: { authorization } });
  expect(await inbox.json()).toMatchObject({ unreadCount: 0 });
});

test('an absence that the student reads stays unread for the parent', async ({
  page,
  browser,
  teacher,
}) => {
  const student = await teacher.createStudent();
  await createRecordWriter(teacher, student.id).recordAbsence();
  const studentPage = await browser.newPage();
  await signInAsStudent(studentPage, student);

  const receipt = studentPage.waitForResponse(/\/read\?/);
  await studentPage.getByTestId('notification').click();
  expect((await receipt).status()).toBe(204);
  await studentPage.close();
  await signInAsParent(page, student);

  await expect(page.getByRole('button', BELL_WITH_ONE_UNREAD)).toBeVisible();
});

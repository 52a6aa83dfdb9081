import { expect, test } from './support/fixtures';
import { openTab, signInAsParent } from './support/signIn';
import { addLastMonthAttendance, createRecordWriter } from './support/studentRecords';

// Last month, because early in a month 12 classes cannot have been held yet.
test.beforeEach(async ({ page, teacher }) => {
  const student = await teacher.createStudent();
  await addLastMonthAttendance(createRecordWriter(teacher, student.id));
  await signInAsParent(page, student);
  await openTab(page, 'Attendance');
});

test(
  'check 4: a month with 8 present, 1 late and 3 absent shows 75%',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.getByRole('button', { name: 'Previous month' }).click();

    await expect(page.getByLabel('Attendance 75%')).toHaveText('75%');
  },
);

test('a day in the month picker opens its month', async ({ page }) => {
  await page.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  const picker = page.getByRole('dialog');

  await picker.getByRole('button', { name: 'Previous' }).click();
  await picker.getByText('15', { exact: true }).click();

  await expect(page.getByLabel('Attendance 75%')).toBeVisible();
});

import { expect, test } from './support/fixtures';
import {
  createLargeFamily,
  type Enrolment,
  openOverview,
  signInAndOpenOverview,
} from './support/largeFamily';
import { openTab } from './support/signIn';
import { createRecordWriter } from './support/studentRecords';

test.describe('the overview of 3 children with 12 enrolments', () => {
  // Creating the family is slow, and none of these tests changes it.
  let enrolments: Enrolment[];
  test.beforeAll(async () => {
    enrolments = await createLargeFamily();
  });
  test.beforeEach(({ page }) => signInAndOpenOverview(page, enrolments));

  test('has a row for each enrolment', async ({ page }) => {
    await expect(page.getByTestId('family-enrolment')).toHaveCount(12);
  });

  test("lists today's classes in time order", async ({ page }) => {
    const expectedRows = [/10:00/, /2:00/, /5:00/, /6:00/].flatMap((time) => [time, time, time]);

    await expect(page.getByTestId('family-class')).toHaveText(expectedRows);
  });

  test("warns of one child's overlapping classes, not of siblings' classes", async ({ page }) => {
    const overlappingRows = page.getByTestId('family-class').filter({ hasText: 'Overlaps' });

    await expect(overlappingRows).toHaveCount(6);
    await expect(overlappingRows.filter({ hasText: /Laila · Physics/ })).toContainText(
      'Overlaps Maths',
    );
  });

  test('totals each currency apart, without offsetting credit', async ({ page }) => {
    await expect(page.getByLabel('1,050.00 EGP remaining')).toBeVisible();
    await expect(page.getByLabel('90.00 SAR remaining')).toBeVisible();
  });

  test('leaves the other tabs on the last selected child', async ({ page }) => {
    await page.getByTestId('family-enrolment').last().click();
    await openOverview(page);

    await openTab(page, 'Fees');

    await expect(page.getByRole('button', { name: /Showing Youssef · English/ })).toBeVisible();
  });
});

test('the overview shows attendance as the teacher records it', async ({ page }) => {
  const enrolments = await createLargeFamily();
  const { teacher, student } = enrolments[0]!;
  await signInAndOpenOverview(page, enrolments);

  await createRecordWriter(teacher, student.id).recordAbsence();

  const row = page.getByTestId('family-class').filter({ hasText: 'Omar · Physics' });
  await expect(row).toContainText('Absent');
});

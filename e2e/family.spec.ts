import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createLargeFamily, type Enrolment, signInAndOpenOverview } from './support/largeFamily';
import { openTab } from './support/signIn';

test.describe('the overview of 3 children with 12 enrolments', () => {
  // Linking 12 enrolments takes most of the time, so the tests share one signed-in page.
  test.describe.configure({ mode: 'serial' });
  let page: Page;
  let enrolments: Enrolment[];

  test.beforeAll(async ({ browser }) => {
    test.setTimeout(300_000);
    enrolments = await createLargeFamily();
    page = await browser.newPage();
    await signInAndOpenOverview(page, enrolments);
  });

  test.afterAll(() => page.close());

  test('has a row for each enrolment', async () => {
    await expect(page.getByTestId('family-enrolment')).toHaveCount(12);
  });

  test("lists today's classes in time order", async () => {
    const expectedRows = [/10:00/, /2:00/, /5:00/, /6:00/].flatMap((time) => [time, time, time]);

    await expect(page.getByTestId('family-class')).toHaveText(expectedRows);
  });

  test("warns of one child's overlapping classes, not of siblings' classes", async () => {
    const overlappingRows = page.getByTestId('family-class').filter({ hasText: 'Overlaps' });

    await expect(overlappingRows).toHaveCount(6);
    await expect(overlappingRows.filter({ hasText: /Laila · Physics/ })).toContainText(
      'Overlaps Maths',
    );
  });

  test('totals each currency apart, without offsetting credit', async () => {
    await expect(page.getByLabel('1,050.00 EGP remaining')).toBeVisible();
    await expect(page.getByLabel('90.00 SAR remaining')).toBeVisible();
  });

  test('shows attendance as the teacher records it', async () => {
    const { teacher, student } = enrolments[0]!;

    await teacher.api.PUT('/teacher/attendance/{date}', {
      params: { path: { date: teacher.today } },
      body: { records: [{ studentId: student.id, status: 'absent' }] },
    });

    const row = page.getByTestId('family-class').filter({ hasText: 'Omar · Physics' });
    await expect(row).toContainText('Absent');
  });

  test('leaves the other tabs on the last selected child', async () => {
    await openTab(page, 'Fees');

    await expect(page.getByRole('button', { name: /Showing Youssef · English/ })).toBeVisible();
  });
});

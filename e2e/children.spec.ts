import { expect, test } from './support/fixtures';
import { logins } from './support/logins';
import { addChild, openChildSwitcher, signInAsParent } from './support/signIn';
import { generatePhone } from './support/teacher';

const { omarMaths, lailaQuran, youssefArabic } = logins.students;

test('check 3: a second child is listed, and Home follows the switcher', async ({ page }) => {
  await signInAsParent(page, omarMaths);
  const home = page.getByTestId('home-screen');

  await addChild(page, lailaQuran.code);
  await expect(home.getByRole('heading', { name: lailaQuran.fullName })).toBeVisible();
  await expect(home.getByRole('button', { name: /Remaining/ })).toContainText('150.00');
  const sheet = await openChildSwitcher(page);
  await expect(sheet.getByTestId('child-option')).toHaveText([/Omar Hassan/, /Laila Hassan/]);
  await sheet.getByRole('button', { name: omarMaths.fullName }).click();

  await expect(home.getByRole('heading', { name: omarMaths.fullName })).toBeVisible();
  await expect(home.getByRole('button', { name: /Remaining/ })).toContainText('200.00');
});

test("the code of another family's child is refused", async ({ page, teacher }) => {
  await signInAsParent(page, await teacher.createStudent());
  const sheet = await openChildSwitcher(page);

  await sheet.getByRole('button', { name: 'Add child' }).click();
  await sheet.getByLabel('Student code').fill(youssefArabic.code);
  await sheet.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(sheet.getByText('Code or phone not recognised')).toBeVisible();
});

test('a removed child leaves the switcher', async ({ page }) => {
  await signInAsParent(page, omarMaths);
  await addChild(page, lailaQuran.code);
  const sheet = await openChildSwitcher(page);

  await sheet.getByRole('button', { name: 'Edit' }).click();
  await sheet.getByRole('button', { name: 'Remove Laila' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();

  await expect(sheet.getByTestId('child-option')).toHaveText([/Omar Hassan/]);
});

test("a child leaves the old phone when the teacher changes the parent's phone", async ({
  page,
  teacher,
}) => {
  const omar = await teacher.createStudent();
  const laila = await teacher.createStudent({
    fullName: 'Laila Hassan',
    parentPhone: omar.parentPhone,
  });
  await signInAsParent(page, omar);
  await addChild(page, laila.code);

  await teacher.api.PUT('/teacher/students/{studentId}', {
    params: { path: { studentId: laila.id } },
    body: { fullName: laila.fullName, groupId: teacher.groupId, parentPhone: generatePhone() },
  });

  await expect(page.getByRole('alertdialog')).toContainText('This code is no longer active');
  await expect(page.getByRole('heading', { name: omar.fullName })).toBeVisible();
});

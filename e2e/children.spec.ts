import { expect, test } from './support/fixtures';
import { addChild, openChildSwitcher, signInAsParent } from './support/signIn';
import { createRecordWriter } from './support/studentRecords';
import { generatePhone, type TestTeacher } from './support/teacher';

async function createSiblings(teacher: TestTeacher) {
  const parentPhone = generatePhone();
  const omar = await teacher.createStudent({ fullName: 'Omar Hassan', parentPhone });
  const laila = await teacher.createStudent({ fullName: 'Laila Hassan', parentPhone });
  return { omar, laila };
}

test(
  'check 3: a second child is listed, and Home follows the switcher',
  { tag: '@acceptance' },
  async ({ page, teacher }) => {
    const { omar, laila } = await createSiblings(teacher);
    await createRecordWriter(teacher, omar.id).postGrade('Algebra quiz');
    await createRecordWriter(teacher, laila.id).postGrade('Geometry quiz');
    await signInAsParent(page, omar);
    const home = page.getByTestId('home-screen');
    const latestGrade = home.getByRole('button', { name: /Latest grade/ });

    await addChild(page, laila.code);
    await expect(home.getByRole('heading', { name: laila.fullName })).toBeVisible();
    await expect(latestGrade).toContainText('Geometry quiz');
    const sheet = await openChildSwitcher(page);
    await expect(sheet.getByTestId('child-option')).toHaveText([/Omar Hassan/, /Laila Hassan/]);
    await sheet.getByRole('button', { name: omar.fullName }).click();

    await expect(home.getByRole('heading', { name: omar.fullName })).toBeVisible();
    await expect(latestGrade).toContainText('Algebra quiz');
  },
);

test("the code of another family's child is refused", async ({ page, teacher }) => {
  const otherChild = await teacher.createStudent();
  await signInAsParent(page, await teacher.createStudent());
  const sheet = await openChildSwitcher(page);

  await sheet.getByRole('button', { name: 'Add child' }).click();
  await sheet.getByLabel('Student code').fill(otherChild.code);
  await sheet.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(sheet.getByText('Code or phone not recognised')).toBeVisible();
});

test('a removed child leaves the switcher', async ({ page, teacher }) => {
  const { omar, laila } = await createSiblings(teacher);
  await signInAsParent(page, omar);
  await addChild(page, laila.code);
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
  const { omar, laila } = await createSiblings(teacher);
  await signInAsParent(page, omar);
  await addChild(page, laila.code);

  await teacher.api.PUT('/teacher/students/{studentId}', {
    params: { path: { studentId: laila.id } },
    body: { fullName: laila.fullName, groupId: teacher.groupId, parentPhone: generatePhone() },
  });

  await expect(page.getByRole('alertdialog')).toContainText('This code is no longer active');
  await expect(page.getByRole('heading', { name: omar.fullName })).toBeVisible();
});

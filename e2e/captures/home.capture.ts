import { expect, test } from '../support/captureFixtures';
import { createLargeFamily, signInAndOpenOverview } from '../support/largeFamily';
import { logins } from '../support/logins';
import { addChild, openChildSwitcher, signInAsParent, signInAsStudent } from '../support/signIn';
import { holdRequests, unavailableResponse } from './holdRequests';

const OVERVIEW_URL = '**/family/overview';
const { students } = logins;
const FAMILIES = {
  en: [students.omarMaths, students.omarPhysics, students.lailaQuran],
  ar: [students.youssefArabic, students.youssefScience, students.mariamArabic],
} as const;

test('parent home and settings', async ({ page, context, capture, t, language }) => {
  await signInAsParent(page, FAMILIES[language][0]);
  await expect(page.getByText(t('home.latestGrade'))).toBeVisible();
  await capture('home-parent');

  await context.setOffline(true);
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await capture('home-offline');

  await page.getByRole('button', { name: t('settings.title'), exact: true }).click();
  await expect(page.getByText(t('settings.language'))).toBeVisible();
  await capture('settings');
});

test('child switcher and family overview', async ({ page, capture, t, language }) => {
  const [first, second, third] = FAMILIES[language];
  // The app prefetches the overview as soon as it has a second child.
  await page.route(OVERVIEW_URL, (route) => route.fulfill(unavailableResponse));
  await signInAsParent(page, first);
  await addChild(page, second.code, third.code);
  const sheet = await openChildSwitcher(page);
  await expect(sheet).toBeVisible();
  await capture('switcher');

  await sheet.getByRole('button', { name: t('children.edit') }).click();
  await capture('switcher-edit');

  await sheet.getByRole('button', { name: t('common.done'), exact: true }).click();
  await sheet.getByRole('button', { name: t('children.addChild') }).click();
  await capture('switcher-add');

  await sheet.getByRole('button', { name: t('children.add'), exact: true }).click();
  await expect(sheet.getByText(t('login.codeRequired'))).toBeVisible();
  await capture('switcher-add-error');

  await sheet.getByRole('button', { name: t('common.cancel') }).click();
  await sheet.getByRole('button', { name: t('family.title') }).click();
  await expect(sheet).toBeHidden();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('family-error');

  await holdRequests(page, OVERVIEW_URL);
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await capture('family-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByTestId('family-enrolment')).toHaveCount(3);
  await capture('family');
});

test('family overview with 12 enrolments', async ({ page, capture }) => {
  test.slow();
  await signInAndOpenOverview(page, await createLargeFamily());
  await expect(page.getByTestId('family-enrolment')).toHaveCount(12);
  await capture('family-large');

  await expect(await openChildSwitcher(page)).toBeVisible();
  await capture('switcher-large');
});

test('student home', async ({ page, capture, t, language }) => {
  await signInAsStudent(page, FAMILIES[language][0]);
  await expect(page.getByText(t('home.latestGrade'))).toBeVisible();
  await capture('home-student');
});

for (const [name, student] of [
  ['home-long-names', students.longNames],
  ['home-empty', students.noRecords],
] as const) {
  test(name, async ({ page, capture, t }) => {
    await signInAsParent(page, student);
    await expect(page.getByText(t('home.latestGrade'))).toBeVisible();
    await capture(name);
  });
}

test('home while loading and after an error', async ({ page, capture, t }) => {
  const failRequests = await holdRequests(page, '**/summary');
  await signInAsParent(page, students.omarMaths);
  await capture('home-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('home-error');
});

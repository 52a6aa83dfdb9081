import { expect, test } from '../support/captureFixtures';
import { logins } from '../support/logins';
import { signInAsParent, submitLogin } from '../support/signIn';
import { holdRequests } from './holdRequests';

const student = logins.students.noRecords;

test('startup failures', async ({ page, capture, t }) => {
  const failRequests = await holdRequests(page, '**/students');
  await page.goto('/');
  await submitLogin(page, student);
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await capture('startup-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('startup-error');

  await page.unrouteAll({ behavior: 'wait' });
  await page.route('**/summary', (route) => route.fulfill({ json: {} }));
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await expect(page.getByText(t('errors.crashTitle'))).toBeVisible();
  await capture('startup-crash');
});

test('a keychain that refuses reads', async ({ page, capture, t }) => {
  await signInAsParent(page, student);
  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key.startsWith('dev.keychain.')) throw new Error('The keychain is locked.');
      return getItem(key);
    };
  });
  await page.reload();
  await expect(page.getByText(t('errors.unreadableSessionTitle'))).toBeVisible();
  await capture('startup-keychain-error');
});

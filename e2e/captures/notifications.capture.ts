import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from '../support/captureFixtures';
import { setDeviceConditions } from '../support/device';
import { logins } from '../support/logins';
import { addChild, signInAsParent } from '../support/signIn';
import { holdRequests } from './holdRequests';

const { students } = logins;
const SIBLINGS = {
  en: [students.omarMaths, students.lailaQuran],
  ar: [students.youssefArabic, students.mariamArabic],
} as const;

async function openInbox(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('notifications.title') }).click();
  const inbox = page.getByTestId('notifications-screen');
  await expect(inbox).toBeVisible();
  return inbox;
}

test('inbox', async ({ page, context, capture, t, language }) => {
  const [student, sibling] = SIBLINGS[language];
  await signInAsParent(page, student);
  await page.getByTestId('notification').last().scrollIntoViewIfNeeded();
  await capture('notifications-recent');

  await addChild(page, sibling.code);
  const inbox = await openInbox(page, t);
  await expect(inbox.getByText(sibling.fullName.split(' ')[0] ?? '').first()).toBeVisible();
  await capture('notifications');

  // Offline, so that the seeded items stay unread on the server for the other captures.
  await context.setOffline(true);
  await inbox.getByRole('button', { name: t('notifications.readAll') }).click();
  await capture('notifications-read-offline');
});

test('inbox with long names', async ({ page, capture, t }) => {
  await signInAsParent(page, students.longNames);
  const inbox = await openInbox(page, t);
  await expect(inbox.getByTestId('notification').first()).toBeVisible();
  await capture('notifications-long-names');
});

test('inbox with nothing to show', async ({ page, context, capture, t }) => {
  const failRequests = await holdRequests(page, '**/notifications');
  await signInAsParent(page, students.noRecords);
  const inbox = await openInbox(page, t);
  await capture('notifications-loading');

  failRequests();
  await expect(inbox.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('notifications-error');

  await page.unrouteAll({ behavior: 'wait' });
  await context.setOffline(true);
  await expect(inbox.getByText(t('notifications.notCached'))).toBeVisible();
  await capture('notifications-not-cached');

  await context.setOffline(false);
  await expect(inbox.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await capture('notifications-empty');
});

test('push permission and switches', async ({ page, context, capture, t, language }) => {
  await setDeviceConditions(page, { pushPermission: 'undetermined' });
  await signInAsParent(page, SIBLINGS[language][0]);
  await expect(page.getByText(t('notifications.prompt.title'))).toBeInViewport();
  await capture('push-prompt');

  await page.getByRole('button', { name: t('notifications.prompt.dismiss') }).click();
  await page.getByRole('button', { name: t('settings.title'), exact: true }).click();
  await capture('push-settings-undetermined');

  await page.getByText(t('notifications.status.undetermined.hint')).click();
  await expect(page.getByRole('switch')).toHaveCount(4);
  await capture('push-settings-granted');

  await context.setOffline(true);
  await page.getByRole('switch', { name: t('notifications.types.grade') }).click();
  await page.getByText(t('notifications.registrationFailed')).scrollIntoViewIfNeeded();
  await capture('push-settings-offline');
});

test('push permission denied', async ({ page, capture, t, language }) => {
  await setDeviceConditions(page, { pushPermission: 'denied' });
  await signInAsParent(page, SIBLINGS[language][0]);
  await page.getByRole('button', { name: t('settings.title'), exact: true }).click();
  await expect(page.getByText(t('notifications.status.denied.hint'))).toBeVisible();
  await capture('push-settings-denied');
});

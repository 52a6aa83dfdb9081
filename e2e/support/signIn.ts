import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n';
import type { TabParamList } from '../../src/navigation/types';

/** Translates into the language that the open app shows. */
async function getPageTranslator(page: Page): Promise<TFunction> {
  await expect(page.getByRole('button').first()).toBeVisible();
  const direction = await page.locator('html').getAttribute('dir');
  return i18n.getFixedT(direction === 'rtl' ? 'ar' : 'en');
}

/** Fills in and submits the open Login screen: as a parent if `parentPhone` is given. */
export async function submitLogin(page: Page, login: { parentPhone?: string; code: string }) {
  const t = await getPageTranslator(page);
  const role = login.parentPhone ? 'parent' : 'student';
  await page.getByRole('tab', { name: t(`login.roles.${role}`) }).click();
  if (login.parentPhone) await page.getByLabel(t('login.phone')).fill(login.parentPhone);
  await page.getByLabel(t('login.code')).fill(login.code);
  await page.getByRole('button', { name: t('login.signIn') }).click();
}

async function signIn(page: Page, login: { parentPhone?: string; code: string }) {
  await page.goto('/');
  await submitLogin(page, login);
  await expect(page.getByTestId('home-screen')).toBeVisible();
}

export function signInAsParent(page: Page, student: { parentPhone: string; code: string }) {
  return signIn(page, { parentPhone: student.parentPhone, code: student.code });
}

export function signInAsStudent(page: Page, student: { code: string }) {
  return signIn(page, { code: student.code });
}

/** Signs out from Home. */
export async function signOut(page: Page) {
  const t = await getPageTranslator(page);
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('settings.signOut') }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('settings.signOut') })
    .click();
  await expect(page.getByRole('button', { name: t('login.signIn') })).toBeVisible();
}

export async function openTab(page: Page, tabName: keyof TabParamList) {
  await page.getByTestId(`tab-${tabName}`).click();
}

/** Opens the switcher from Home and returns its sheet. */
export async function openChildSwitcher(page: Page): Promise<Locator> {
  await page.getByTestId('home-child-switcher').click();
  return page.getByRole('dialog');
}

/** Adds each of `codes` from Home, and leaves the last one selected. */
export async function addChild(page: Page, ...codes: string[]) {
  const t = await getPageTranslator(page);
  const sheet = await openChildSwitcher(page);
  for (const code of codes) {
    await sheet.getByRole('button', { name: t('children.addChild') }).click();
    await sheet.getByLabel(t('login.code')).fill(code);
    await sheet.getByRole('button', { name: t('children.add'), exact: true }).click();
    await expect(sheet.getByRole('heading', { name: t('children.title') })).toBeVisible();
  }
  await sheet.getByTestId('selected-mark').click();
  await expect(sheet).toBeHidden();
}

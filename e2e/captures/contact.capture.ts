import { expect, test } from '../support/captureFixtures';
import { setDeviceConditions } from '../support/device';
import { signInAsParent } from '../support/signIn';
import { createSampleStudent, longSampleText, sampleTexts } from './classSamples';

test('contact', async ({ page, capture, t, language }) => {
  const { student } = await createSampleStudent(sampleTexts[language]);
  await setDeviceConditions(page, { isWhatsAppInstalled: false });
  await signInAsParent(page, student);
  await page.getByRole('button', { name: t('home.contactTeacher') }).click();
  await capture('contact');

  await page.getByRole('button', { name: t('contact.whatsApp') }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('contact-whatsapp-missing');
});

test('contact with long names and two numbers', async ({ page, capture, t }) => {
  const { teacher, student } = await createSampleStudent(longSampleText);
  await teacher.api.PATCH('/teacher/profile', { body: { whatsapp: '+966501234567' } });
  await signInAsParent(page, student);
  await page.getByRole('button', { name: t('home.contactTeacher') }).click();
  await capture('contact-long');
});

test('contact without a number', async ({ page, capture, t, language }) => {
  const { student } = await createSampleStudent(sampleTexts[language], null);
  await signInAsParent(page, student);
  await page.getByRole('button', { name: t('home.contactTeacher') }).click();
  await expect(page.getByText(t('contact.noNumber'))).toBeVisible();
  await capture('contact-no-number');
});

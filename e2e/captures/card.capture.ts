import { expect, test } from '../support/captureFixtures';
import { openTab, signInAsStudent } from '../support/signIn';
import { uploadStudentPhoto } from '../support/studentPhoto';
import { createSampleStudent, longSampleText, sampleTexts } from './classSamples';

test('student card', async ({ page, capture, language }) => {
  const { teacher, student } = await createSampleStudent(sampleTexts[language]);
  await uploadStudentPhoto(teacher, student.id);
  await signInAsStudent(page, student);
  await openTab(page, 'Card');
  await expect(page.getByTestId('student-card').locator('img')).toBeVisible();
  await capture('card');
});

test('student card with long names and no photo', async ({ page, capture }) => {
  const { student } = await createSampleStudent(longSampleText);
  await signInAsStudent(page, student);
  await openTab(page, 'Card');
  await capture('card-long');
});

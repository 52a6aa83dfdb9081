import { expect, test } from '../support/captureFixtures';
import { createExam, pressButton } from '../support/exams';
import { openTab, signInAsStudent } from '../support/signIn';
import { getExamSample } from './examSamples';
import { holdRequests, unavailableResponse } from './holdRequests';

test('an exam list that fails to load', async ({ page, teacher, capture, t }) => {
  const failRequests = await holdRequests(page, '**/students/*/exams');
  await signInAsStudent(page, await teacher.createStudent());
  await openTab(page, 'Exams');
  await capture('exams-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('exams-error');
});

test('an exam whose storage and server fail', async ({ page, teacher, capture, t, language }) => {
  const { titles, questions } = getExamSample(language);
  await createExam(teacher, { title: titles.open, questions: questions.slice(0, 1) });
  await signInAsStudent(page, await teacher.createStudent());
  await openTab(page, 'Exams');
  await pressButton(page, t('exams.list.start'));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage is full.');
    };
  });
  await pressButton(page, t('exams.start.confirm'));
  await page.getByRole('radio').nth(1).click();
  await expect(page.getByText(t('exams.taking.storageFailed'))).toBeVisible();
  await capture('exam-storage-failed');

  await page.route('**/attempts/*/submit', (route) => route.fulfill(unavailableResponse));
  await pressButton(page, t('exams.submit.confirm'));
  await capture('exam-submit-complete');
  await pressButton(page, t('exams.submit.confirm'));
  await capture('exam-sending');
  await expect(page.getByText(t('exams.queued.delayedTitle'))).toBeVisible();
  await capture('exam-sending-delayed');

  // A real expiry takes the exam's duration and its grace period.
  await page.route('**/attempts/*/submit', async (route) => {
    const response = await route.fetch();
    const attempt = { ...(await response.json()), state: 'expired', submittedAt: null };
    await page.route('**/attempts/*', (read) => read.fulfill({ response, json: attempt }));
    await route.fulfill({ response, json: attempt });
  });
  await expect(page.getByText(t('exams.result.expired'))).toBeVisible({ timeout: 45_000 });
  await capture('exam-result-expired');
});

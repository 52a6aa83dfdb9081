import type { Page } from '@playwright/test';

import { expect, test } from '../support/captureFixtures';
import { createExam, getInstant, MINUTE_MS, pressButton, takeExam } from '../support/exams';
import { openTab, signInAsStudent } from '../support/signIn';
import { getExamSample } from './examSamples';
import { holdRequests } from './holdRequests';

const openRow = (page: Page, title: string) =>
  page.getByRole('button').filter({ hasText: title }).last().click();

test('exam list and results', async ({ page, teacher, capture, t, language }) => {
  const { studentName, titles, questions, answers, explanation } = getExamSample(language);
  const student = await teacher.createStudent({ fullName: studentName });
  await signInAsStudent(page, student);
  await openTab(page, 'Exams');
  await expect(page.getByText(t('exams.list.emptyTitle'))).toBeVisible();
  await capture('exams-empty');

  const addExam = (title: string, times = {}) =>
    createExam(teacher, { title, questions, ...times });
  await teacher.api.PATCH('/teacher/profile', { body: { showAnswerKeys: true } });
  await addExam(titles.open);
  await addExam(titles.upcoming, { opensAt: getInstant(1440), closesAt: getInstant(1500) });
  // An exam that closed before the student joined the group is not listed.
  await addExam(titles.missed, { closesAt: getInstant(0) });
  const graded = await takeExam(student.code, await addExam(titles.graded), answers);
  await teacher.api.PUT('/teacher/attempts/{attemptId}/scores', {
    params: { path: { attemptId: graded.id } },
    body: { scores: { [String(graded.questions.at(-1)?.id)]: 8.5 } },
  });
  await takeExam(student.code, await addExam(titles.awaiting), answers);
  await page.reload();
  await expect(page.getByText(t('exams.home.available'))).toBeVisible();
  await capture('exams-home');
  await openTab(page, 'Exams');
  await expect(page.getByText(t('exams.awaitingMarking'))).toBeVisible();
  await capture('exams-list');

  const failRequests = await holdRequests(page, '**/attempts/*');
  await openRow(page, titles.awaiting);
  await capture('exam-result-loading');
  failRequests();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('exam-result-error');
  await page.unrouteAll({ behavior: 'wait' });
  await pressButton(page, t('common.tryAgain'));
  await expect(page.getByText(explanation)).toBeVisible();
  await capture('exam-result-awaiting');
  await pressButton(page, t('common.back'));

  // The correct options are released only after the exam closes, which a capture cannot wait for.
  await page.route(`**/attempts/${graded.id}`, async (route) => {
    const response = await route.fetch();
    const attempt = await response.json();
    attempt.review[1].correctOptions = questions[1]?.correctOptions;
    await route.fulfill({ response, json: { ...attempt, keysReleaseAt: null } });
  });
  await openRow(page, titles.graded);
  await expect(page.getByText(explanation)).toBeVisible();
  await capture('exam-result');
});

test('taking an exam', async ({ page, context, teacher, capture, t, language }) => {
  const { studentName, titles, questions, explanation } = getExamSample(language);
  const student = await teacher.createStudent({ fullName: studentName });
  await createExam(teacher, { title: titles.open, questions: [...questions, ...questions] });
  await page.clock.install();
  await signInAsStudent(page, student);
  await openTab(page, 'Exams');
  await pressButton(page, t('exams.list.start'));
  await capture('exam-start');

  await pressButton(page, t('exams.start.confirm'));
  await page.getByRole('radio').nth(1).click();
  await expect(page.getByText(t('exams.taking.saved'))).toBeVisible();
  await capture('exam-single');

  await context.setOffline(true);
  await pressButton(page, t('exams.taking.next'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture('exam-multi-offline');

  await page.clock.fastForward(9 * MINUTE_MS);
  await pressButton(page, t('exams.taking.unansweredQuestion', { number: 4 }));
  await page.getByRole('textbox').fill(explanation);
  await capture('exam-text-last-minute');

  for (let step = 0; step < 4; step += 1) await pressButton(page, t('exams.taking.next'));
  await pressButton(page, t('exams.submit.confirm'));
  await capture('exam-submit');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('exams.submit.confirm') })
    .click();
  await expect(page.getByRole('heading', { name: t('exams.willSubmit') })).toBeVisible();
  await capture('exam-queued');
  await pressButton(page, t('exams.queued.back'));
  await capture('exams-list-queued');

  await openRow(page, titles.open);
  await context.setOffline(false);
  await expect(page.getByText(t('exams.result.reviewHidden'))).toBeVisible();
  await capture('exam-result-no-review');
});

test('a long exam in the other language', async ({
  page,
  context,
  teacher,
  capture,
  t,
  language,
}) => {
  const { titles, questions } = getExamSample(language === 'en' ? 'ar' : 'en');
  const student = await teacher.createStudent({ fullName: getExamSample(language).studentName });
  await takeExam(student.code, await createExam(teacher, { title: titles.open, questions }));
  await createExam(teacher, {
    title: titles.long,
    durationMin: 90,
    closesAt: getInstant(75),
    questions: Array.from({ length: 13 }, () => questions)
      .flat()
      .slice(0, 50),
  });
  await signInAsStudent(page, student);
  await openTab(page, 'Exams');
  await expect(page.getByText(t('exams.list.inProgress'))).toBeVisible();
  await capture('exams-list-other-phone');
  await pressButton(page, t('exams.list.start'));
  await capture('exam-start-shortened');
  await context.setOffline(true);
  await capture('exam-start-offline');

  await context.setOffline(false);
  await pressButton(page, t('exams.start.confirm'));
  await page.getByRole('radio').nth(1).click();
  await pressButton(page, t('exams.taking.allQuestions'));
  await capture('exam-overview');
  await pressButton(page, t('exams.taking.unansweredQuestion', { number: 23 }));
  await page.getByRole('radio').first().click();
  await capture('exam-long');

  await pressButton(page, t('exams.taking.allQuestions'));
  await pressButton(page, t('exams.submit.confirm'));
  await capture('exam-submit-long');
  await pressButton(page, t('exams.submit.goToQuestion', { number: 2 }));
  await pressButton(page, t('exams.taking.leave'));
  await pressButton(page, t('exams.taking.leaveConfirm'));
  await openTab(page, 'Home');
  await capture('exams-home-resume');

  await pressButton(page, t('exams.list.resume'));
  await pressButton(page, t('exams.taking.allQuestions'));
  await pressButton(page, t('exams.submit.confirm'));
  await expect(page.getByText(t('exams.submit.isFinal'))).toBeVisible();
  await pressButton(page, t('exams.submit.confirm'));
  await expect(page.getByText(t('exams.result.answers'), { exact: true })).toBeVisible();
  await capture('exam-result-long');
});

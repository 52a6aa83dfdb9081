import type { Page } from '@playwright/test';

import {
  choiceQuestions,
  createExam,
  type ExamRequest,
  getAttempts,
  getInstant,
  MINUTE_MS,
  pressButton,
  relaunchOffline,
} from './support/exams';
import { expect, test } from './support/fixtures';
import { openTab, signInAsStudent } from './support/signIn';
import type { TestTeacher } from './support/teacher';

async function openStartConfirmation(
  page: Page,
  teacher: TestTeacher,
  overrides?: Partial<ExamRequest>,
) {
  const student = await teacher.createStudent();
  const exam = await createExam(teacher, overrides);
  await signInAsStudent(page, student);
  await openTab(page, 'Exams');
  await pressButton(page, 'Start exam');
  return { student, exam };
}

async function startExam(page: Page, teacher: TestTeacher, overrides?: Partial<ExamRequest>) {
  const records = await openStartConfirmation(page, teacher, overrides);
  await pressButton(page, 'Start now');
  await expect(page.getByRole('heading', { name: 'What is 2 + 2?' })).toBeVisible();
  return records;
}

/** Earns all 3 marks of `choiceQuestions`. */
async function answerCorrectly(page: Page) {
  await page.getByRole('radio', { name: '4' }).click();
  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: '6' }).click();
  await page.getByRole('checkbox', { name: '8' }).click();
}

async function submitExam(page: Page) {
  await pressButton(page, 'Submit');
  await page.getByRole('dialog').getByRole('button', { name: 'Submit' }).click();
}

async function getExamScores(teacher: TestTeacher) {
  const { data } = await teacher.api.GET('/teacher/grades');
  return data?.items.map(({ score }) => score);
}

/** The app writes its cache shortly after a response, and an offline launch needs it. */
async function waitForCachedExam(page: Page) {
  await page.waitForFunction(() => localStorage['hessa.queryCache']?.includes('nextClosingExam'));
}

test('a 10-minute exam submits itself when the timer ends', async ({ page, teacher }) => {
  await page.clock.install();
  const { exam } = await startExam(page, teacher);
  await answerCorrectly(page);

  await page.clock.fastForward(10 * MINUTE_MS);

  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  await expect(page.getByLabel('3 out of 3').last()).toBeVisible();
  expect(await getAttempts(teacher, exam.id)).toMatchObject([{ state: 'graded', score: 3 }]);
});

test('an exam with a written answer awaits marking after the timer ends', async ({
  page,
  teacher,
}) => {
  await page.clock.install();
  const textQuestion = { type: 'text', prompt: 'Explain why.', points: 2 } as const;
  await startExam(page, teacher, { questions: [...choiceQuestions, textQuestion] });
  await pressButton(page, 'Question 3, no answer');
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Both divide by two.');

  await page.clock.fastForward(10 * MINUTE_MS);

  await expect(page.getByText('Awaiting marking').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Both divide by two.')).toBeVisible();
});

test('a submission made offline is accepted once on reconnect', async ({
  page,
  context,
  teacher,
}) => {
  const { exam } = await startExam(page, teacher);
  await context.setOffline(true);
  await answerCorrectly(page);
  await submitExam(page);
  await expect(page.getByRole('heading', { name: 'Will submit when online' })).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  expect(await getAttempts(teacher, exam.id)).toMatchObject([{ state: 'graded', score: 3 }]);
  expect(await getExamScores(teacher)).toEqual([3]);
});

test('an exam that closes in 5 minutes offers 5 of its 30', async ({ page, teacher }) => {
  await openStartConfirmation(page, teacher, { durationMin: 30, closesAt: getInstant(5.45) });
  await expect(page.getByLabel('5 Minutes')).toBeVisible();

  await pressButton(page, 'Start now');

  await expect(page.getByRole('timer')).toHaveText(/0[45]:\d\d/);
});

test('an app killed mid-exam reopens offline with its answers and timer', async ({
  page,
  context,
  teacher,
}) => {
  await startExam(page, teacher);
  await waitForCachedExam(page);
  await context.setOffline(true);
  await page.getByRole('radio', { name: '4' }).click();

  await relaunchOffline(page, { minutesClosed: 3 });

  await pressButton(page, 'Resume');
  await pressButton(page, 'Question 1, answered');
  await expect(page.getByRole('radio', { name: '4' })).toBeChecked();
  await expect(page.getByRole('timer')).toHaveText(/06:\d\d/);
});

test('a submission queued before the app was killed is graded once', async ({
  page,
  context,
  teacher,
}) => {
  await startExam(page, teacher);
  await context.setOffline(true);
  await answerCorrectly(page);
  await submitExam(page);
  await expect(page.getByRole('heading', { name: 'Will submit when online' })).toBeVisible();

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');

  await expect.poll(() => getExamScores(teacher)).toEqual([3]);
});

test('offline answers are graded when the app reopens an hour after the deadline', async ({
  page,
  context,
  teacher,
}) => {
  await startExam(page, teacher);
  await waitForCachedExam(page);
  await context.setOffline(true);
  await answerCorrectly(page);

  const reconnect = await relaunchOffline(page, { minutesClosed: 70 });
  await expect(page.getByText('Will submit when online')).toBeVisible();
  await reconnect();

  await expect.poll(() => getExamScores(teacher)).toEqual([3]);
});

test('a submission queued before an offline sign-out is graded on reconnect', async ({
  page,
  context,
  teacher,
}) => {
  await startExam(page, teacher);
  await context.setOffline(true);
  await answerCorrectly(page);
  await submitExam(page);
  await pressButton(page, 'Back to exams');
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => getExamScores(teacher)).toEqual([3]);
});

test('setting the clock past the deadline does not end an online exam', async ({
  page,
  teacher,
}) => {
  const { exam } = await startExam(page, teacher);
  const timeResponse = page.waitForResponse(/\/attempts\/[\w-]+$/);

  await page.evaluate((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, 60 * MINUTE_MS);
  await timeResponse;

  await expect(page.getByRole('timer')).toHaveText(/09:\d\d/);
  expect(await getAttempts(teacher, exam.id)).toMatchObject([{ state: 'in_progress' }]);
});

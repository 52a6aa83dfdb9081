import type { Page } from '@playwright/test';

import { waitUntilStored } from './support/device';
import {
  choiceQuestions,
  createExam,
  type ExamRequest,
  getAttempts,
  getInstant,
  MINUTE_MS,
  pressButton,
} from './support/exams';
import { expect, test } from './support/fixtures';
import { relaunchOffline } from './support/network';
import { openTab, signInAsStudent, signOut } from './support/signIn';
import type { TestTeacher } from './support/teacher';

async function openStartConfirmation(
  page: Page,
  teacher: TestTeacher,
  overrides?: Partial<ExamRequest>,
) {
  const student = await teacher.createStudent();
  const exam = await createExam(teacher, overrides);
  await signInAsStudent(page, student);
  // An offline launch needs Home's summary.
  await waitUntilStored(page, 'nextClosingExam');
  await openTab(page, 'Exams');
  await pressButton(page, 'Start exam');
  return exam;
}

async function startExam(page: Page, teacher: TestTeacher, overrides?: Partial<ExamRequest>) {
  const exam = await openStartConfirmation(page, teacher, overrides);
  await pressButton(page, 'Start now');
  await expect(page.getByRole('heading', { name: 'What is 2 + 2?' })).toBeVisible();
  const [attempt] = await getAttempts(teacher, exam.id);
  return { exam, deadline: Date.parse(attempt?.deadline ?? '') };
}

/** Earns all 3 marks of `choiceQuestions`. */
async function answerCorrectly(page: Page) {
  await page.getByRole('radio', { name: '4' }).click();
  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: '6' }).click();
  await page.getByRole('checkbox', { name: '8' }).click();
}

async function queueSubmission(page: Page) {
  await page.context().setOffline(true);
  await answerCorrectly(page);
  await pressButton(page, 'Submit');
  await page.getByRole('dialog').getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByRole('heading', { name: 'Will submit when online' })).toBeVisible();
}

async function getExamScores(teacher: TestTeacher) {
  const { data } = await teacher.api.GET('/teacher/grades');
  return data?.items.map(({ score }) => score);
}

/** Compares with the time of each reading, so that a slow machine changes nothing. */
async function expectTimerToEndAt(page: Page, endTime: number) {
  await expect(async () => {
    const [, minutes, seconds] =
      /(\d+):(\d+)/.exec(await page.getByRole('timer').innerText()) ?? [];
    const remainingMs = Number(minutes) * MINUTE_MS + Number(seconds) * 1000;
    expect(Math.abs(Date.now() + remainingMs - endTime)).toBeLessThan(MINUTE_MS / 2);
  }).toPass();
}

test(
  'check 8: a 10-minute exam submits itself when the timer ends',
  { tag: '@acceptance' },
  async ({ page, teacher }) => {
    await page.clock.install();
    const { exam } = await startExam(page, teacher);
    await answerCorrectly(page);

    await page.clock.fastForward(10 * MINUTE_MS);

    await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
    await expect(page.getByLabel('3 out of 3').last()).toBeVisible();
    expect(await getAttempts(teacher, exam.id)).toMatchObject([{ state: 'graded', score: 3 }]);
  },
);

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

test(
  'check 9: a submission made offline is accepted once on reconnect',
  { tag: '@acceptance' },
  async ({ page, context, teacher }) => {
    const { exam } = await startExam(page, teacher);
    const submitStatuses: number[] = [];
    page.on('response', (response) => {
      if (response.url().endsWith('/submit')) submitStatuses.push(response.status());
    });
    await queueSubmission(page);

    await context.setOffline(false);

    await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
    expect(await getAttempts(teacher, exam.id)).toMatchObject([{ state: 'graded', score: 3 }]);
    expect(await getExamScores(teacher)).toEqual([3]);
    expect(submitStatuses).toEqual([200]);
  },
);

test('a 30-minute exam that closes in 5 minutes ends when it closes', async ({ page, teacher }) => {
  const closesAt = getInstant(5);
  await openStartConfirmation(page, teacher, { durationMin: 30, closesAt });
  await expect(page.getByLabel(/^[2-5] Minutes$/)).toBeVisible();

  await pressButton(page, 'Start now');

  await expectTimerToEndAt(page, Date.parse(closesAt));
});

test('an app killed mid-exam reopens offline with its answers and timer', async ({
  page,
  context,
  teacher,
}) => {
  const { deadline } = await startExam(page, teacher);
  await context.setOffline(true);
  await page.getByRole('radio', { name: '4' }).click();

  await relaunchOffline(page, { minutesClosed: 3 });

  await pressButton(page, 'Resume');
  await pressButton(page, 'Question 1, answered');
  await expect(page.getByRole('radio', { name: '4' })).toBeChecked();
  await expectTimerToEndAt(page, deadline - 3 * MINUTE_MS);
});

test('a submission queued before the app was killed is graded once', async ({
  page,
  context,
  teacher,
}) => {
  await startExam(page, teacher);
  await queueSubmission(page);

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
  await queueSubmission(page);
  await pressButton(page, 'Back to exams');
  await openTab(page, 'Home');
  await signOut(page);

  await context.setOffline(false);

  await expect.poll(() => getExamScores(teacher)).toEqual([3]);
});

test('setting the clock past the deadline does not end an online exam', async ({
  page,
  teacher,
}) => {
  const { exam, deadline } = await startExam(page, teacher);
  const timeResponse = page.waitForResponse(/\/attempts\/[\w-]+$/);

  await page.evaluate((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, 60 * MINUTE_MS);
  await timeResponse;

  await expectTimerToEndAt(page, deadline);
  expect(await getAttempts(teacher, exam.id)).toMatchObject([{ state: 'in_progress' }]);
});

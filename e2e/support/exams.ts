import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { components } from '../../src/generated/api';
import { apiUrl } from './environment';
import type { TestTeacher } from './teacher';

export const MINUTE_MS = 60_000;

export type ExamRequest = components['schemas']['ExamRequest'];
export type TestExam = components['schemas']['TeacherExamResponse'];

export const choiceQuestions: ExamRequest['questions'] = [
  { type: 'single', prompt: 'What is 2 + 2?', points: 1, options: ['3', '4'], correctOptions: [1] },
  {
    type: 'multi',
    prompt: 'Which numbers are even?',
    points: 2,
    options: ['6', '7', '8'],
    correctOptions: [0, 2],
  },
];

/** Of several matches, presses the last: a sheet's button follows the screen's. */
export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export function getInstant(minutesFromNow: number): string {
  return new Date(Date.now() + minutesFromNow * MINUTE_MS).toISOString();
}

/** By default, an open 10-minute exam with `choiceQuestions`. */
export async function createExam(teacher: TestTeacher, overrides: Partial<ExamRequest> = {}) {
  const { data } = await teacher.api.PUT('/teacher/exams/{examId}', {
    params: { path: { examId: randomUUID() } },
    body: {
      groupId: teacher.groupId,
      title: 'Arithmetic',
      opensAt: getInstant(-60),
      closesAt: getInstant(240),
      durationMin: 10,
      questions: choiceQuestions,
      ...overrides,
    },
  });
  if (!data) throw new Error('PUT /teacher/exams returned no body.');
  return data;
}

export async function getAttempts(teacher: TestTeacher, examId: string) {
  const { data } = await teacher.api.GET('/teacher/exams/{examId}/attempts', {
    params: { path: { examId } },
  });
  return data?.items ?? [];
}

/**
 * Ends the app's process and launches it again without a connection. `setOffline` would also stop
 * the page from loading, so only the API is cut off. Resolves to a function that reconnects.
 */
export async function relaunchOffline(page: Page, { minutesClosed }: { minutesClosed: number }) {
  const isApiUrl = (url: URL) => url.origin === apiUrl;
  await page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
  await page.goto('about:blank');
  await page.clock.install({ time: getInstant(minutesClosed) });
  await page.context().setOffline(false);
  await page.goto('/');
  await expect(page.getByTestId('home-screen')).toBeVisible();
  await page.context().setOffline(true);

  return async () => {
    await page.unroute(isApiUrl);
    await page.context().setOffline(false);
  };
}

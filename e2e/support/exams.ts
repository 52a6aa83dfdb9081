import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import createClient from 'openapi-fetch';

import { getData } from '../../dev/teacherClient';
import type { Schemas } from '../../src/api/types';
import type { paths } from '../../src/generated/api';
import { apiUrl } from './environment';
import type { TestTeacher } from './teacher';

export const MINUTE_MS = 60_000;

export type ExamRequest = Schemas['ExamRequest'];
export type TestExam = Schemas['TeacherExamResponse'];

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
export function createExam(teacher: TestTeacher, overrides: Partial<ExamRequest> = {}) {
  return getData(
    teacher.api.PUT('/teacher/exams/{examId}', {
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
    }),
  );
}

export async function getAttempts({ api }: TestTeacher, examId: string) {
  const params = { path: { examId } };
  return (await getData(api.GET('/teacher/exams/{examId}/attempts', { params }))).items;
}

/** Starts `exam` as the student would on another phone, and submits `answers` if they are given. */
export async function takeExam(code: string, exam: TestExam, answers?: string[][]) {
  const api = createClient<paths>({ baseUrl: apiUrl });
  const { token } = await getData(api.POST('/auth/login', { body: { role: 'student', code } }));
  const headers = { Authorization: `Bearer ${token}` };
  const attempt = await getData(
    api.POST('/exams/{examId}/start', { headers, params: { path: { examId: exam.id } } }),
  );
  if (answers) {
    await api.POST('/attempts/{attemptId}/submit', {
      headers,
      params: { path: { attemptId: attempt.id } },
      body: {
        answers: Object.fromEntries(
          attempt.questions.map(({ id }, index) => [id, answers[index] ?? []]),
        ),
        clientTimestamp: attempt.serverTime,
      },
    });
  }
  return attempt;
}

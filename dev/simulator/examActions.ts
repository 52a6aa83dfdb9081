import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { components } from '../../src/generated/api';
import { getData, listAllPages } from '../teacherClient';
import { type Action, type ActionContext, parseNumber } from './action';

const QUESTIONS: components['schemas']['QuestionRequest'][] = [
  {
    type: 'single',
    prompt: 'What is 15% of 200?',
    options: ['15', '30', '45'],
    correctOptions: [1],
    points: 2,
  },
  {
    type: 'multi',
    prompt: 'Which of these numbers are prime?',
    options: ['2', '9', '13', '21'],
    correctOptions: [0, 2],
    points: 3,
  },
  { type: 'text', prompt: 'Why is 1 not a prime number?', points: 5 },
];

export const openExam: Action = {
  parameters: ['durationMin', 'title'],
  description: 'Open an exam for the group until tomorrow, by default of 10 minutes',
  async run({ api, student }, durationMin = '10', title = 'Number quiz') {
    const opensAt = new Date();
    await api.PUT('/teacher/exams/{examId}', {
      params: { path: { examId: randomUUID() } },
      body: {
        groupId: student.groupId,
        title,
        opensAt: opensAt.toISOString(),
        closesAt: addDays(opensAt, 1).toISOString(),
        durationMin: parseNumber('durationMin', durationMin),
        questions: QUESTIONS,
      },
    });
    return `Opened "${title}".`;
  },
};

/** Resolves with false when the student has no attempt at the exam that awaits marking. */
async function markAttempt({ api, student }: ActionContext, examId: string): Promise<boolean> {
  const path = { examId };
  const attempts = await listAllPages((cursor) =>
    api.GET('/teacher/exams/{examId}/attempts', { params: { path, query: { cursor } } }),
  );
  const attempt = attempts.find((item) => item.studentId === student.id && item.isAwaitingMarking);
  if (!attempt) return false;

  const { questions } = await getData(api.GET('/teacher/exams/{examId}', { params: { path } }));
  const scores = questions
    .filter(({ id, type }) => type === 'text' && attempt.answers[id]?.[0]?.trim())
    .map(({ id, points }) => [id, points] as const);
  await api.PUT('/teacher/attempts/{attemptId}/scores', {
    params: { path: { attemptId: attempt.id } },
    body: { scores: Object.fromEntries(scores), revision: attempt.revision },
  });
  return true;
}

export const markAnswers: Action = {
  parameters: [],
  description: "Give full marks to the student's text answers that await marking",
  async run(context) {
    const { groupId } = context.student;
    const exams = await listAllPages((cursor) =>
      context.api.GET('/teacher/exams', { params: { query: { groupId, cursor } } }),
    );
    const markedTitles: string[] = [];
    for (const exam of exams) {
      if (await markAttempt(context, exam.id)) markedTitles.push(`"${exam.title}"`);
    }
    return markedTitles.length ? `Marked ${markedTitles.join(', ')}.` : 'Nothing awaits marking.';
  },
};

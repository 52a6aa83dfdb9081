import type { Attempt, Exam, Question } from '../../api/exams/types';

export const MINUTE_MS = 60_000;

/** 5:00 PM in Cairo. Exam tests set Jest's clock to it, and their attempts start then. */
export const START_TIME = Date.parse('2027-01-11T15:00:00Z');

export function getInstant(minutesAfterStart: number): string {
  return new Date(START_TIME + minutesAfterStart * MINUTE_MS).toISOString();
}

export function createQuestion(order: number, overrides: Partial<Question> = {}): Question {
  return {
    id: `question-${order}`,
    order,
    type: 'single',
    prompt: `Prompt ${order}`,
    options: ['Red', 'Green', 'Blue'],
    points: 1,
    ...overrides,
  };
}

export function createExam(overrides: Partial<Exam> = {}): Exam {
  return {
    id: 'exam-1',
    groupId: 'group-1',
    title: 'Linear functions',
    opensAt: getInstant(-60),
    closesAt: getInstant(300),
    durationMin: 10,
    questionCount: 3,
    maxScore: 3,
    status: 'available',
    attempt: null,
    ...overrides,
  };
}

export function createAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    id: 'attempt-1',
    examId: 'exam-1',
    studentId: 'student-1',
    title: 'Linear functions',
    state: 'in_progress',
    startedAt: getInstant(0),
    deadline: getInstant(10),
    submittedAt: null,
    score: null,
    maxScore: 3,
    percentage: null,
    isAwaitingMarking: false,
    questions: [
      createQuestion(1),
      createQuestion(2, { type: 'multi' }),
      createQuestion(3, { type: 'text', options: [] }),
    ],
    answers: {},
    revision: 0,
    review: null,
    keysReleaseAt: null,
    serverTime: getInstant(0),
    ...overrides,
  };
}

export function createGradedAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return createAttempt({
    state: 'graded',
    submittedAt: getInstant(8),
    score: 2,
    percentage: 67,
    ...overrides,
  });
}

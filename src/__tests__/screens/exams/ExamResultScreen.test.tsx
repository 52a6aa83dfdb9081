import { screen } from '@testing-library/react-native';

import type { Attempt, ReviewItem } from '../../../api/exams/types';
import { ExamResultScreen } from '../../../screens/exams/ExamResultScreen';
import { advanceTime } from '../../support/examActions';
import {
  createGradedAttempt,
  createQuestion,
  getInstant,
  MINUTE_MS,
} from '../../support/examFactories';
import { setUpExamClock } from '../../support/examSyncHarness';
import { serveExams } from '../../support/fakeExamServer';
import { renderWithProviders } from '../../support/renderWithProviders';

const answers = { 'question-2': ['2', '0'] };
const incorrectItem: ReviewItem = {
  questionId: 'question-2',
  outcome: 'incorrect',
  score: 0,
  correctOptions: null,
};

setUpExamClock();

async function renderResult(overrides: Partial<Attempt> = {}) {
  const server = serveExams({ attempt: createGradedAttempt({ answers, ...overrides }) });
  const params = { attemptId: 'attempt-1' };
  await renderWithProviders(<ExamResultScreen />, { role: 'student', params });
  await screen.findByText('Your answers');
  return server;
}

it('shows the score and the maximum', async () => {
  await renderResult({ score: 2.5 });

  expect(screen.getByLabelText('2.5 out of 3')).toBeOnTheScreen();
});

it('shows "Awaiting marking" instead of a score', async () => {
  await renderResult({ state: 'submitted', score: null, isAwaitingMarking: true });

  expect(screen.getByText('Awaiting marking')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/out of/)).toBeNull();
});

it('lists the answers without correctness when the teacher withholds it', async () => {
  await renderResult({ review: null });

  expect(screen.getByText('Red and Blue')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Incorrect')).toBeNull();
});

it('marks an answer as incorrect before the correct options are released', async () => {
  await renderResult({ review: [incorrectItem], keysReleaseAt: getInstant(302) });

  expect(screen.getByLabelText('Incorrect')).toBeOnTheScreen();
});

it('says when the correct options will be released', async () => {
  await renderResult({ review: [incorrectItem], keysReleaseAt: getInstant(302) });

  expect(screen.getByText('Correct answers appear 11 Jan, 10:02 PM.')).toBeOnTheScreen();
});

it("exposes a question's outcome to VoiceOver", async () => {
  await renderResult({ review: [incorrectItem] });

  expect(screen.getByRole('img', { name: 'Incorrect' })).toBeOnTheScreen();
});

it('shows the correct options at their release time', async () => {
  const server = await renderResult({ review: [incorrectItem], keysReleaseAt: getInstant(1) });
  const review = [{ ...incorrectItem, correctOptions: [0, 1] }];
  server.attempt = createGradedAttempt({ answers, review });

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText('Correct: Red and Green')).toBeOnTheScreen();
});

it('lays out the answer to an Arabic question right to left in the English app', async () => {
  await renderResult({ questions: [{ ...createQuestion(1), prompt: 'ما ميل المستقيم؟' }] });

  expect(screen.getByText(/No answer/)).toHaveStyle({ writingDirection: 'rtl' });
});

it('explains that an expired attempt was marked from its saved answers', async () => {
  await renderResult({ state: 'expired', submittedAt: null });

  expect(screen.getByText(/wasn't submitted in time/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import type { Exam } from '../../../api/exams/types';
import { AvailableExamsCard } from '../../../screens/exams/AvailableExamsCard';
import { ExamsListScreen } from '../../../screens/exams/ExamsListScreen';
import { setOnline } from '../../support/appActions';
import { advanceTime, pressControl, startExamInApp } from '../../support/examActions';
import {
  createAttempt,
  createExam,
  createGradedAttempt,
  getInstant,
  MINUTE_MS,
} from '../../support/examFactories';
import { setUpExamClock } from '../../support/examSyncHarness';
import { createSummary } from '../../support/factories';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import { serveExams } from '../../support/fakeExamServer';
import { getLastNavigation, renderWithProviders } from '../../support/renderWithProviders';

setUpExamClock();

function renderList(...exams: Exam[]) {
  serveExams({ exams });
  return renderWithProviders(<ExamsListScreen />, { role: 'student' });
}

it('says when there are no exams', async () => {
  await renderList();

  expect(await screen.findByText('No exams yet')).toBeOnTheScreen();
});

it.each([
  ['Closes today at 10:00 PM', {}],
  ['Opens tomorrow at 10:00 AM', { opensAt: getInstant(1020), closesAt: getInstant(1080) }],
  ['Missed', { closesAt: getInstant(-1) }],
  ['Awaiting marking', { attempt: createGradedAttempt({ score: null, isAwaitingMarking: true }) }],
  ['Resume', { attempt: createAttempt() }],
])('shows "%s" for an exam in that state', async (text, overrides) => {
  await renderList(createExam(overrides));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('offers an upcoming exam at its opening time without a refetch', async () => {
  const { services } = await renderList(createExam({ opensAt: getInstant(1) }));
  await screen.findByText('Upcoming');
  await setOnline(services, false);

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Start exam' })).toBeOnTheScreen();
});

it('opens the result of a completed exam', async () => {
  await renderList(createExam({ attempt: createGradedAttempt() }));

  await pressControl(/Linear functions/);

  expect(getLastNavigation()).toEqual({ name: 'ExamResult', params: { attemptId: 'attempt-1' } });
});

it('resumes an attempt that another phone started', async () => {
  await renderList(createExam({ attempt: createAttempt() }));

  await pressControl('Resume');
  await advanceTime(0);

  expect(getLastNavigation()).toEqual({ name: 'ExamTaking', params: { attemptId: 'attempt-1' } });
});

describe('a 30-minute exam that closes in 5 minutes', () => {
  const exam = createExam({ durationMin: 30, closesAt: getInstant(5) });

  it('offers 5 minutes in the confirmation, whatever the clock of the phone says', async () => {
    const { services, queryClient } = await renderList(exam);
    services.clock.shiftWallTime(60 * MINUTE_MS);
    void queryClient.invalidateQueries();
    await advanceTime(250);

    await pressControl('Start exam');

    expect(screen.getByLabelText('5 Minutes')).toBeOnTheScreen();
  });

  it('starts its timer at 5 minutes', async () => {
    serveExams({ exams: [exam], attempt: createAttempt({ deadline: exam.closesAt }) });

    await startExamInApp();

    expect(screen.getByRole('timer')).toHaveTextContent(/05:00|04:59/);
  });
});

it('cannot start an exam offline', async () => {
  const { services } = await renderList(createExam());
  await pressControl('Start exam');

  await setOnline(services, false);

  expect(screen.getByRole('button', { name: 'Start now' })).toBeDisabled();
  expect(screen.getByText(/You need a connection to start/)).toBeOnTheScreen();
});

it('explains a start that the server refuses', async () => {
  await renderList(createExam());
  fakeApi.on('POST /exams/{examId}/start', createErrorResponse(409, 'exam_closed'));

  await pressControl('Start exam');
  await pressControl('Start now');

  expect(await screen.findByText('This exam is not open now.')).toBeOnTheScreen();
});

it("names only the day on Home's card when the exam closes after today", async () => {
  const nextClosingExam = { id: 'exam-1', title: 'Proofs', closesAt: getInstant(24 * 60) };

  await renderWithProviders(<AvailableExamsCard summary={createSummary({ nextClosingExam })} />, {
    role: 'student',
  });

  expect(screen.getByText('Proofs closes tomorrow')).toBeOnTheScreen();
});

it("opens Exams from Home's card, which names the next exam to close", async () => {
  const nextClosingExam = { id: 'exam-1', title: 'Linear functions', closesAt: getInstant(300) };
  const summary = createSummary({ availableExamCount: 2, nextClosingExam });
  await renderWithProviders(<AvailableExamsCard summary={summary} />, { role: 'student' });

  await pressControl(/Linear functions closes at 10:00 PM/);

  expect(getLastNavigation().name).toBe('Exams');
});

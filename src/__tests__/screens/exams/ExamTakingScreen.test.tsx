import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import * as appText from '../../../components/AppText';
import { setOnline } from '../../support/appActions';
import { advanceTime, pressControl, startExamInApp, submitExam } from '../../support/examActions';
import { createAttempt, createQuestion, getInstant, MINUTE_MS } from '../../support/examFactories';
import { setUpExamClock } from '../../support/examSyncHarness';
import { serveExams } from '../../support/fakeExamServer';

const fiftyQuestions = Array.from({ length: 50 }, (_, index) => createQuestion(index + 1));

setUpExamClock();
afterEach(() => jest.restoreAllMocks());

it('submits the last choice, the checked options and the typed text', async () => {
  const server = serveExams();
  await startExamInApp();

  await pressControl('Red', 'radio');
  await pressControl('Blue', 'radio');
  await pressControl('Next');
  for (const name of ['Red', 'Green', 'Blue', 'Red']) await pressControl(name, 'checkbox');
  await pressControl('Next');
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'The sum is 5');
  await submitExam();

  expect(await screen.findByRole('heading', { name: 'Result' })).toBeOnTheScreen();
  expect(server.attempt.answers).toEqual({
    'question-1': ['2'],
    'question-2': ['1', '2'],
    'question-3': ['The sum is 5'],
  });
});

it('names the unanswered questions, counting blank text as no answer', async () => {
  serveExams();
  await startExamInApp();
  await pressControl('Red', 'radio');
  await pressControl('Question 3, no answer');
  fireEvent.changeText(screen.getByLabelText('Your answer'), '  ');

  await pressControl('Submit');

  expect(screen.getByText('Questions 2 and 3 have no answer.')).toBeOnTheScreen();
});

it('goes from the confirmation to the first unanswered question', async () => {
  serveExams();
  await startExamInApp();
  await pressControl('Red', 'radio');
  await pressControl('Question 3, no answer');
  await pressControl('Submit');

  await pressControl('Go to question 2');

  expect(screen.getByRole('heading', { name: 'Prompt 2' })).toBeOnTheScreen();
});

it('jumps to any of 50 questions from the overview', async () => {
  serveExams({ attempt: createAttempt({ questions: fiftyQuestions }) });
  await startExamInApp();

  await pressControl('All questions');
  await pressControl('Question 43, no answer');

  expect(screen.getByRole('heading', { name: 'Prompt 43' })).toBeOnTheScreen();
});

it('gives the space of the question strip to the keyboard', async () => {
  serveExams();
  await startExamInApp();
  await pressControl('Question 3, no answer');

  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 400 } }));

  expect(screen.queryByRole('button', { name: 'Question 1, no answer' })).toBeNull();
});

it('renders no text but the countdown on a tick', async () => {
  serveExams({ attempt: createAttempt({ questions: fiftyQuestions }) });
  const renderText = jest.spyOn(appText, 'AppText');
  await startExamInApp();
  await advanceTime(5000);
  renderText.mockClear();

  await advanceTime(1000);

  const texts = new Set(renderText.mock.calls.map(([{ children }]) => children));
  expect([...texts]).toEqual([expect.stringMatching(/^09:5\d$/)]);
});

it('says that the answers are saved once the server has them', async () => {
  serveExams();
  await startExamInApp();
  await pressControl('Red', 'radio');
  expect(screen.queryByText('Answers saved')).toBeNull();

  await advanceTime(1000);

  expect(screen.getByText('Answers saved')).toBeOnTheScreen();
});

it('says that offline answers are saved on the phone', async () => {
  serveExams();
  const { services } = await startExamInApp();
  await setOnline(services, false);

  await pressControl('Red', 'radio');

  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

it('warns when the phone cannot store an answer', async () => {
  serveExams();
  const { services } = await startExamInApp();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('No space left on device'));

  await pressControl('Red', 'radio');

  expect(await screen.findByText(/couldn't save your answers/)).toBeOnTheScreen();
});

it('warns in the last minute', async () => {
  serveExams({ attempt: createAttempt({ deadline: getInstant(1.5) }) });
  const { services } = await startExamInApp();
  expect(screen.queryByText(/Less than a minute left/)).toBeNull();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/Less than a minute left/)).toBeOnTheScreen();
  expect(services.haptics.played).toContain('warning');
});

it('shows the result when the time runs out', async () => {
  serveExams({ attempt: createAttempt({ deadline: getInstant(1) }) });
  await startExamInApp();

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText('of 3')).toBeOnTheScreen();
});

it('keeps the screen awake only while the exam is open', async () => {
  serveExams();
  const { services } = await startExamInApp();
  expect(services.keepAwake.isActive).toBe(true);

  await submitExam();

  expect(services.keepAwake.isActive).toBe(false);
});

it('stays in the exam when the student declines to leave', async () => {
  serveExams();
  const { services } = await startExamInApp();
  services.dialogs.confirmsDialogs = false;

  await pressControl('Leave exam');

  expect(screen.getByRole('heading', { name: 'Prompt 1' })).toBeOnTheScreen();
});

it('resumes offline at the first unanswered question', async () => {
  serveExams();
  const { services } = await startExamInApp();
  await pressControl('Red', 'radio');
  await setOnline(services, false);
  await pressControl('Leave exam');

  await pressControl('Resume');

  expect(screen.getByRole('heading', { name: 'Prompt 2' })).toBeOnTheScreen();
});

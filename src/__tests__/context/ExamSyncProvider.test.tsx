import { act, fireEvent, screen } from '@testing-library/react-native';

import { returnToForeground, setOnline } from '../support/appActions';
import {
  advanceTime,
  pressControl,
  renderStudentApp,
  startExamInApp,
  submitExam,
} from '../support/examActions';
import { createAttempt, getInstant, MINUTE_MS } from '../support/examFactories';
import { getRelaunchServices, setUpExamClock } from '../support/examSyncHarness';
import { fakeApi } from '../support/fakeApi';
import { serveExams } from '../support/fakeExamServer';

const answers = { 'question-1': ['0'] };

setUpExamClock();

async function queueSubmission() {
  const server = serveExams();
  const view = await startExamInApp();
  await setOnline(view.services, false);
  await pressControl('Red', 'radio');
  await submitExam();
  await screen.findByRole('heading', { name: 'Will submit when online' });
  return { ...view, server };
}

async function signOut(exitLabel = 'Back to exams') {
  await pressControl(exitLabel);
  fireEvent.press(screen.getByTestId('tab-Home'));
  await pressControl('Settings');
  await pressControl('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

it('submits at the deadline while another screen is open', async () => {
  const server = serveExams({ attempt: createAttempt({ deadline: getInstant(1) }) });
  await startExamInApp();
  await pressControl('Red', 'radio');
  await pressControl('Leave exam');

  await advanceTime(MINUTE_MS);

  expect(server.getSubmissions()).toEqual([{ answers, clientTimestamp: getInstant(1) }]);
});

it('uploads the answers as the app goes to the background', async () => {
  const server = serveExams();
  const { services } = await startExamInApp();
  await pressControl('Red', 'radio');

  act(() => services.appLifecycle.setForeground(false));
  await advanceTime(0);

  expect(server.attempt.answers).toEqual(answers);
});

it('sends a queued submission on reconnect and shows its result', async () => {
  const { services } = await queueSubmission();

  await setOnline(services, true);
  await advanceTime(0);

  expect(screen.getByText('of 3')).toBeOnTheScreen();
});

it('sends a queued submission on return to the foreground', async () => {
  const { server, services } = await queueSubmission();
  server.isUnavailable = true;
  await setOnline(services, true);
  await advanceTime(5000);
  server.isUnavailable = false;

  await returnToForeground(services);
  await advanceTime(0);

  expect(server.attempt).toMatchObject({ state: 'graded', answers });
});

it('sends a queued submission at launch', async () => {
  const { server, services, unmount } = await queueSubmission();
  unmount();
  services.network.setOnline(true);

  await renderStudentApp({ services: getRelaunchServices(services), isSignedIn: false });
  await advanceTime(0);

  expect(server.getSubmissions()).toMatchObject([{ answers }]);
});

it('says that it is still sending while the server is unavailable', async () => {
  const { server, services } = await queueSubmission();
  server.isUnavailable = true;

  await setOnline(services, true);
  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Still sending your answers' })).toBeOnTheScreen();
});

it('warns about an unsent submission at sign-out', async () => {
  const { services } = await queueSubmission();

  await signOut();

  expect(services.dialogs.lastConfirmation?.message).toMatch(/exam/);
});

it('warns at sign-out about unsent answers of a running exam', async () => {
  serveExams();
  const { services } = await startExamInApp();
  await setOnline(services, false);
  await pressControl('Red', 'radio');

  await signOut('Leave exam');

  expect(services.dialogs.lastConfirmation?.message).toMatch(/exam/);
});

it('sends a submission on reconnect after an offline sign-out', async () => {
  const { server, services } = await queueSubmission();
  await signOut();

  await setOnline(services, true);
  await advanceTime(0);

  expect(server.getSubmissions()).toMatchObject([{ answers }]);
});

it('sends a submission at the next sign-in if the old session could not', async () => {
  const { server, services, unmount } = await queueSubmission();
  fakeApi.on('POST /auth/logout');
  server.isUnavailable = true;
  await setOnline(services, true);
  await advanceTime(5000);
  await signOut();
  await advanceTime(0);
  unmount();
  server.isUnavailable = false;

  await renderStudentApp({ services: getRelaunchServices(services) });
  await advanceTime(0);

  expect(server.attempt).toMatchObject({ state: 'graded', answers });
});

import { flushSubmissions } from '../../../api/exams/flushSubmissions';
import { createAttempt, getInstant, MINUTE_MS } from '../../support/examFactories';
import { launchExamSync, setUpExamClock, startExamSync } from '../../support/examSyncHarness';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import { serveExams } from '../../support/fakeExamServer';

const answers = { 'question-1': ['0'] };

setUpExamClock();

async function answerOffline() {
  const server = serveExams();
  const phone = await startExamSync();
  phone.services.network.setOnline(false);
  phone.setAnswer('attempt-1', 'question-1', ['0']);
  return { server, phone, network: phone.services.network };
}

it('submits once at the deadline', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  phone.setAnswer('attempt-1', 'question-1', ['0']);

  await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);

  expect(server.getSubmissions()).toEqual([{ answers, clientTimestamp: getInstant(10) }]);
});

it('sends a submission queued before the app was killed once, with its own time', async () => {
  const { server, phone, network } = await answerOffline();
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  phone.submitAttempt('attempt-1');
  const services = await phone.kill();

  network.setOnline(true);
  await launchExamSync(services);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.getSubmissions()).toEqual([{ answers, clientTimestamp: getInstant(3) }]);
});

it('submits every answer when the app reopens an hour after the deadline', async () => {
  const { server, phone, network } = await answerOffline();
  const services = await phone.kill();
  await jest.advanceTimersByTimeAsync(70 * MINUTE_MS);
  server.attempt = createAttempt({ state: 'expired', score: 0 });

  network.setOnline(true);
  await (await launchExamSync(services)).flush();

  expect(server.getSubmissions()).toEqual([{ answers, clientTimestamp: getInstant(10) }]);
});

it('repeats a submission that got a 503, and stops at the 200', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  server.isUnavailable = true;
  phone.submitAttempt('attempt-1');
  await jest.advanceTimersByTimeAsync(0);

  server.isUnavailable = false;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.getSubmissions()).toHaveLength(2);
  expect(phone.getAttempt()).toBeUndefined();
});

it('doubles the retry delay up to 30 seconds', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  server.isUnavailable = true;

  phone.submitAttempt('attempt-1');
  await jest.advanceTimersByTimeAsync((2 + 4 + 8 + 16 + 30 + 30) * 1000);

  expect(server.getSubmissions()).toHaveLength(7);
});

it.each([
  [401, 'session_expired'],
  [403, 'inactive'],
  [404, 'not_found'],
  [422, 'validation_failed'],
] as const)('keeps a submission that got a %d', async (status, code) => {
  serveExams();
  const phone = await startExamSync();
  fakeApi.on('POST /attempts/{attemptId}/submit', createErrorResponse(status, code));

  phone.submitAttempt('attempt-1');
  await phone.flush();

  expect(phone.getAttempt()?.clientTimestamp).toBe(getInstant(0));
});

it('sends one request for concurrent flushes', async () => {
  const server = serveExams();
  const phone = await startExamSync();

  phone.submitAttempt('attempt-1');
  await Promise.all([phone.flush(), phone.flush()]);

  expect(server.getSubmissions()).toHaveLength(1);
});

it('submits without waiting for a stalled upload', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  fakeApi.on('PUT /attempts/{attemptId}/answers', () => new Promise(() => {}));
  phone.setAnswer('attempt-1', 'question-1', ['0']);
  await jest.advanceTimersByTimeAsync(1000);

  phone.submitAttempt('attempt-1');
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getSubmissions()).toMatchObject([{ answers }]);
});

it('submits when the server refuses an upload because the attempt has ended', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  server.attempt = createAttempt({ state: 'expired', score: 0 });

  phone.setAnswer('attempt-1', 'question-1', ['0']);
  await phone.flush();

  expect(server.getSubmissions()).toMatchObject([{ answers }]);
});

it('never dates a submission before the start', async () => {
  const startedAt = '2027-01-11T15:00:00.000900Z';
  const server = serveExams({ attempt: createAttempt({ startedAt }) });
  const phone = await startExamSync();

  phone.submitAttempt('attempt-1');
  await phone.flush();

  expect(server.getSubmissions()).toMatchObject([{ clientTimestamp: startedAt }]);
});

it('leaves an overdue attempt of another phone for that phone to submit', async () => {
  const server = serveExams({ attempt: createAttempt({ deadline: getInstant(-1) }) });

  await startExamSync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.getSubmissions()).toEqual([]);
});

describe('flushSubmissions', () => {
  it('submits an attempt whose deadline passed after the sign-out', async () => {
    const { server, phone, network } = await answerOffline();
    const services = await phone.kill();
    await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);
    network.setOnline(true);

    await flushSubmissions({ api: phone.api, services, studentId: 'student-1' });

    expect(server.getSubmissions()).toEqual([{ answers, clientTimestamp: getInstant(10) }]);
  });

  it('rejects when a submission cannot be sent', async () => {
    const { phone } = await answerOffline();
    phone.submitAttempt('attempt-1');
    const services = await phone.kill();

    const flush = flushSubmissions({ api: phone.api, services, studentId: 'student-1' });

    await expect(flush).rejects.toMatchObject({ code: 'network' });
  });

  it('uploads the answers of a running attempt and leaves it open', async () => {
    const { server, phone, network } = await answerOffline();
    const services = await phone.kill();
    network.setOnline(true);

    await flushSubmissions({ api: phone.api, services, studentId: 'student-1' });

    expect(server.attempt).toMatchObject({ state: 'in_progress', answers });
  });
});

import { flushSubmissions } from '../../../api/exams/flushSubmissions';
import { setUpExamClock, startExamSync } from '../../support/examSyncHarness';
import { fakeApi } from '../../support/fakeApi';
import { serveExams } from '../../support/fakeExamServer';

setUpExamClock();

it('flushes an answer that changed while an earlier upload was in progress', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  phone.setAnswer('attempt-1', 'question-1', ['0']);
  void phone.flush();
  await Promise.resolve();

  phone.setAnswer('attempt-1', 'question-1', ['2']);
  await phone.flush();

  expect(server.attempt.answers).toEqual({ 'question-1': ['2'] });
});

it("cuts a text answer to the server's limit, which would refuse the whole submission", async () => {
  const server = serveExams();
  const phone = await startExamSync();

  phone.setAnswer('attempt-1', 'question-3', [`${'a'.repeat(1999)}😀b`]);
  phone.submitAttempt('attempt-1');
  await phone.flush();

  expect(server.attempt.answers).toEqual({ 'question-3': ['a'.repeat(1999)] });
});

it('uploads answers while the request for the time fails', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  fakeApi.on('GET /attempts/{attemptId}', new Response(null, { status: 500 }));
  phone.services.clock.shiftWallTime(-60_000);

  phone.setAnswer('attempt-1', 'question-1', ['0']);
  await phone.flush();

  expect(server.attempt.answers).toEqual({ 'question-1': ['0'] });
});

it('reports to a sign-out that the answers of a running attempt were not sent', async () => {
  serveExams();
  const phone = await startExamSync();
  phone.services.network.setOnline(false);
  phone.setAnswer('attempt-1', 'question-1', ['0']);
  const services = await phone.kill();

  const flush = flushSubmissions({ api: phone.api, services, studentId: 'student-1' });

  await expect(flush).rejects.toMatchObject({ code: 'network' });
});

import { createAttempt, MINUTE_MS } from '../../support/examFactories';
import { launchExamSync, setUpExamClock, startExamSync } from '../../support/examSyncHarness';
import { serveExams } from '../../support/fakeExamServer';

setUpExamClock();

it('uploads every answer so far with a rising revision', async () => {
  const server = serveExams();
  const phone = await startExamSync();

  phone.setAnswer('attempt-1', 'question-1', ['0']);
  await jest.advanceTimersByTimeAsync(5000);
  phone.setAnswer('attempt-1', 'question-2', ['1']);
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.getUploads()).toEqual([
    { revision: 1, answers: { 'question-1': ['0'] } },
    { revision: 2, answers: { 'question-1': ['0'], 'question-2': ['1'] } },
  ]);
});

it('sends the keystrokes of one second in one upload', async () => {
  const server = serveExams();
  const phone = await startExamSync();

  for (const text of ['s', 'su', 'sum']) phone.setAnswer('attempt-1', 'question-3', [text]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.getUploads()).toEqual([{ revision: 3, answers: { 'question-3': ['sum'] } }]);
});

it('uploads an answer that changed during an upload', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  phone.setAnswer('attempt-1', 'question-1', ['0']);

  phone.tick();
  await Promise.resolve();
  phone.setAnswer('attempt-1', 'question-1', ['2']);
  await jest.advanceTimersByTimeAsync(2000);

  expect(server.getUploads().map(({ revision }) => revision)).toEqual([1, 2]);
});

it('retries a failed upload', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  server.isUnavailable = true;
  phone.setAnswer('attempt-1', 'question-1', ['0']);
  await jest.advanceTimersByTimeAsync(1000);

  server.isUnavailable = false;
  await jest.advanceTimersByTimeAsync(2000);

  expect(server.attempt.answers).toEqual({ 'question-1': ['0'] });
});

it('has the same answers after the app is killed and reopened offline', async () => {
  serveExams();
  const phone = await startExamSync();
  phone.services.network.setOnline(false);
  phone.setAnswer('attempt-1', 'question-3', ['مجموعهما 5']);

  const relaunchedPhone = await launchExamSync(await phone.kill());

  expect(relaunchedPhone.getAttempt()?.answers).toEqual({ 'question-3': ['مجموعهما 5'] });
});

it('ignores an answer after the deadline', async () => {
  serveExams();
  const phone = await startExamSync();
  phone.services.clock.shiftWallTime(10 * MINUTE_MS);

  phone.setAnswer('attempt-1', 'question-1', ['0']);

  expect(phone.getAttempt()?.answers).toEqual({});
});

it('ignores an answer after the submission', async () => {
  serveExams();
  const phone = await startExamSync();
  phone.submitAttempt('attempt-1');

  phone.setAnswer('attempt-1', 'question-1', ['0']);

  expect(phone.getAttempt()?.answers).toEqual({});
});

it('drops half an emoji and keeps a whole one', async () => {
  serveExams();
  const phone = await startExamSync();

  phone.setAnswer('attempt-1', 'question-3', ['ok 👍👍'.slice(0, -1)]);

  expect(phone.getAttempt()?.answers).toEqual({ 'question-3': ['ok 👍'] });
});

it('continues from the answers and revision that another phone saved', async () => {
  const attempt = createAttempt({ revision: 7, answers: { 'question-1': ['2'] } });
  const server = serveExams({ attempt });
  const phone = await startExamSync();

  phone.setAnswer('attempt-1', 'question-2', ['1']);
  await phone.flush();

  expect(server.getUploads()).toEqual([
    { revision: 8, answers: { 'question-1': ['2'], 'question-2': ['1'] } },
  ]);
});

it('merges its unsent answers over those of a phone with a higher revision', async () => {
  const server = serveExams();
  const phone = await startExamSync();
  const answers = { 'question-1': ['2'], 'question-2': ['0'] };
  server.attempt = createAttempt({ revision: 7, answers });

  phone.setAnswer('attempt-1', 'question-2', ['1']);
  await jest.advanceTimersByTimeAsync(3000);

  expect(server.attempt.answers).toEqual({ 'question-1': ['2'], 'question-2': ['1'] });
});

it('keeps unsent answers when the exam is started again', async () => {
  serveExams();
  const phone = await startExamSync();
  phone.setAnswer('attempt-1', 'question-1', ['0']);

  await phone.startExam('exam-1');

  expect(phone.getAttempt()?.answers).toEqual({ 'question-1': ['0'] });
});

it('makes no request while there is no attempt', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch');
  await launchExamSync();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(fetch).not.toHaveBeenCalled();
});

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { launchExamSync, setUpExamClock, startExamSync } from '../../support/examSyncHarness';
import { serveExams } from '../../support/fakeExamServer';

const STORAGE_KEY = 'hessa.attempts.student-1';
const storageError = new Error('No space left on device');

setUpExamClock();
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('stores attempts under the student with a format version', async () => {
  serveExams();
  const phone = await startExamSync();

  const { storage } = await phone.kill();

  expect(JSON.parse(String(storage.items.get(STORAGE_KEY)))).toMatchObject({
    formatVersion: 1,
    value: [{ id: 'attempt-1' }],
  });
});

it("does not give one student another student's attempt", async () => {
  serveExams();
  const phone = await startExamSync();

  const otherPhone = await launchExamSync(await phone.kill(), 'student-2');

  expect(otherPhone.store.getAttempts()).toEqual([]);
});

it('deletes the questions and answers once the server has the submission', async () => {
  serveExams();
  const phone = await startExamSync();

  phone.submitAttempt('attempt-1');
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.services.storage.items.has(STORAGE_KEY)).toBe(false);
});

it('submits every answer while writes fail', async () => {
  const server = serveExams();
  const services = createFakeServices();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(storageError);
  const phone = await startExamSync(services);

  phone.setAnswer('attempt-1', 'question-1', ['0']);
  phone.submitAttempt('attempt-1');
  await phone.flush();

  expect(server.getSubmissions()).toMatchObject([{ answers: { 'question-1': ['0'] } }]);
});

it('writes the answers once the storage recovers', async () => {
  serveExams();
  const phone = await startExamSync();
  phone.services.network.setOnline(false);
  await jest.advanceTimersByTimeAsync(0);
  jest.spyOn(phone.services.storage, 'setItem').mockRejectedValueOnce(storageError);

  phone.setAnswer('attempt-1', 'question-1', ['0']);
  await jest.advanceTimersByTimeAsync(1000);

  const relaunchedPhone = await launchExamSync(await phone.kill());
  expect(relaunchedPhone.getAttempt()?.answers).toEqual({ 'question-1': ['0'] });
});

it('keeps stored answers that were unreadable when the exam resumed', async () => {
  serveExams();
  const phone = await startExamSync();
  phone.setAnswer('attempt-1', 'question-1', ['0']);
  const services = await phone.kill();
  const getItem = jest.spyOn(services.storage, 'getItem').mockRejectedValue(storageError);
  const relaunchedPhone = await startExamSync(services);
  relaunchedPhone.setAnswer('attempt-1', 'question-2', ['1']);
  await jest.advanceTimersByTimeAsync(1000);

  getItem.mockRestore();
  await jest.advanceTimersByTimeAsync(1000);

  expect(relaunchedPhone.getAttempt()?.answers).toEqual({
    'question-1': ['0'],
    'question-2': ['1'],
  });
});

it('stores a new attempt over text that is not JSON', async () => {
  serveExams();
  const services = createFakeServices();
  services.storage.items.set(STORAGE_KEY, '{"formatVer');

  const phone = await startExamSync(services);

  const relaunchedPhone = await launchExamSync(await phone.kill());
  expect(relaunchedPhone.getAttempt()).toBeDefined();
});

it('never overwrites the attempts that a newer release stored', async () => {
  serveExams();
  const services = createFakeServices();
  const storedText = JSON.stringify({ formatVersion: 999, value: { attemptsById: {} } });
  services.storage.items.set(STORAGE_KEY, storedText);

  const phone = await startExamSync(services);

  expect((await phone.kill()).storage.items.get(STORAGE_KEY)).toBe(storedText);
});

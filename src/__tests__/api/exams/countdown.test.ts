import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createAttempt, getInstant, MINUTE_MS } from '../../support/examFactories';
import { launchExamSync, setUpExamClock, startExamSync } from '../../support/examSyncHarness';
import { fakeApi } from '../../support/fakeApi';
import { serveExams } from '../../support/fakeExamServer';

const HOUR_MS = 60 * MINUTE_MS;

setUpExamClock();

async function runUntilMinuteFour({ isOnline }: { isOnline: boolean }) {
  const server = serveExams();
  const phone = await startExamSync();
  phone.services.network.setOnline(isOnline);
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
  return { server, phone, clock: phone.services.clock };
}

it.each([-HOUR_MS, HOUR_MS])('starts at the full time on a clock off by %d ms', async (offset) => {
  serveExams();
  const services = createFakeServices();
  services.clock.shiftWallTime(offset);

  const phone = await startExamSync(services);

  expect(phone.getCountdown()).toBe('10:00');
});

it('has 6:00 left when the clock goes back an hour at minute 4', async () => {
  const { phone, clock } = await runUntilMinuteFour({ isOnline: false });

  clock.shiftWallTime(-HOUR_MS);

  expect(phone.getCountdown()).toBe('06:00');
});

it('keeps counting after the clock goes back', async () => {
  const { phone, clock } = await runUntilMinuteFour({ isOnline: false });

  clock.shiftWallTime(-HOUR_MS);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(phone.getCountdown()).toBe('05:50');
});

it('has 3:00 left when the phone sleeps for 3 minutes at minute 4', async () => {
  const { phone, clock } = await runUntilMinuteFour({ isOnline: false });

  clock.shiftWallTime(3 * MINUTE_MS);

  expect(phone.getCountdown()).toBe('03:00');
});

it('counts the time for which the app was closed', async () => {
  const { phone } = await runUntilMinuteFour({ isOnline: false });
  const services = await phone.kill();

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  const relaunchedPhone = await launchExamSync(services);

  expect(relaunchedPhone.getCountdown()).toBe('04:00');
});

it('gains no time when the clock goes back while the app is closed', async () => {
  const { phone, clock } = await runUntilMinuteFour({ isOnline: false });
  const services = await phone.kill();

  clock.shiftWallTime(-HOUR_MS);
  const relaunchedPhone = await launchExamSync(services);

  expect(relaunchedPhone.getCountdown()).toBe('06:00');
});

it('asks the server instead of submitting when the clock jumps past the deadline', async () => {
  const { server, phone, clock } = await runUntilMinuteFour({ isOnline: true });

  clock.shiftWallTime(HOUR_MS);
  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.getCountdown()).toBe('05:58');
  expect(server.getSubmissions()).toEqual([]);
});

it('asks for the time again when the first request after a jump fails', async () => {
  const { server, clock } = await runUntilMinuteFour({ isOnline: true });
  const getAttempt = jest.fn(() => createAttempt({ serverTime: getInstant(4) }));
  getAttempt.mockImplementationOnce(() => {
    throw new TypeError('The network connection was lost.');
  });
  fakeApi.on('GET /attempts/{attemptId}', getAttempt);

  clock.shiftWallTime(HOUR_MS);
  await jest.advanceTimersByTimeAsync(2000);

  expect(server.getSubmissions()).toEqual([]);
});

it('queues the submission when the phone wakes offline after the deadline', async () => {
  const { phone, clock } = await runUntilMinuteFour({ isOnline: false });

  clock.shiftWallTime(HOUR_MS);
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.getAttempt()?.clientTimestamp).toBe(getInstant(10));
});

it('ignores the time of a response that waited while the phone slept', async () => {
  const { phone, clock } = await runUntilMinuteFour({ isOnline: true });
  fakeApi.on('GET /attempts/{attemptId}', () => {
    clock.shiftWallTime(3 * MINUTE_MS);
    return createAttempt({ serverTime: getInstant(4) });
  });

  await phone.requests.getAttempt('attempt-1');

  expect(phone.getCountdown()).toBe('03:00');
});

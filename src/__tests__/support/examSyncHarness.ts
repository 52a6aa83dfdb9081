import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { createApiClient } from '../../api/client';
import { createExamSync } from '../../api/exams/examSync';
import { formatCountdown, getRemainingSeconds } from '../../utils/examTime';
import { getInstant, START_TIME } from './examFactories';
import { API_URL, fakeApi } from './fakeApi';

export function setUpExamClock() {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
  afterEach(() => jest.useRealTimers());
}

/** The services of the next launch. A new storage object drops what the last one held in memory. */
export function getRelaunchServices(services: FakeServices): FakeServices {
  return { ...services, storage: { ...services.storage } };
}

/** Runs an `ExamSync` as the app does, without rendering. */
export async function launchExamSync(services = createFakeServices(), studentId = 'student-1') {
  fakeApi.setReachability(services.network.isOnline);
  const api = createApiClient({ apiUrl: API_URL, token: 'token' });
  const examSync = createExamSync({ api, services, studentId });
  await examSync.restore();
  const timer = setInterval(examSync.tick, 1000);

  return {
    ...examSync,
    api,
    services,
    getAttempt: () => examSync.store.findAttempt('attempt-1'),
    getCountdown: () =>
      formatCountdown(getRemainingSeconds(getInstant(10), examSync.serverClock.getTime())),
    /** Resolves to the services for the next launch. */
    async kill() {
      clearInterval(timer);
      await jest.advanceTimersByTimeAsync(0);
      return getRelaunchServices(services);
    },
  };
}

export async function startExamSync(services?: FakeServices) {
  const phone = await launchExamSync(services);
  await phone.startExam('exam-1');
  return phone;
}

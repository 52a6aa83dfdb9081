import { screen, waitFor } from '@testing-library/react-native';

import { getStoredText } from '../support/appActions';
import { advanceTime } from '../support/examActions';
import { createGrade, createStudent, createSummary } from '../support/factories';
import { fakeApi } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function relaunchAfter(delayMs: number) {
  fakeApi.on('GET /students/{studentId}/attendance', { month: 'cached-month' });
  const { services, unmount } = await renderApp();
  await advanceTime(2000);
  await waitFor(() => expect(getStoredText(services.storage)).toContain('cached-month'));
  unmount();
  jest.setSystemTime(Date.now() + delayMs);
  await renderApp({ services, isSignedIn: false });
  await advanceTime(0);
}

function countAttendanceRequests() {
  return fakeApi
    .getRequests('GET /students/{studentId}/attendance')
    .filter(({ query }) => query.month === '2027-01').length;
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.on('GET /students/{studentId}/summary', createSummary());
});
afterEach(() => jest.useRealTimers());

it("refetches the open screen when the teacher's date changes", async () => {
  await renderApp();
  await screen.findByText('Algebra quiz 4');
  const latestGrade = createGrade({ title: 'February quiz' });
  fakeApi.on('GET /students', { items: [createStudent({ today: '2027-02-01' })], inactiveIds: [] });
  fakeApi.on('GET /students/{studentId}/summary', createSummary({ latestGrade }));

  await advanceTime(MINUTE_MS + 1000);

  expect(screen.getByText('February quiz')).toBeOnTheScreen();
});

it('does not refetch the open screen while the date stays the same', async () => {
  await renderApp();
  await screen.findByText('Algebra quiz 4');

  await advanceTime(5 * MINUTE_MS);

  expect(fakeApi.getRequests('GET /students/{studentId}/summary')).toHaveLength(1);
});

it('renews the offline copy of an unopened screen after a day', async () => {
  await relaunchAfter(DAY_MS);

  expect(countAttendanceRequests()).toBe(2);
});

it('does not renew the offline copy of an unopened screen at each launch', async () => {
  await relaunchAfter(MINUTE_MS);

  expect(countAttendanceRequests()).toBe(1);
});

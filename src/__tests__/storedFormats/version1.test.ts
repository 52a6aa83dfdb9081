/**
 * version1.json is what installed phones hold, so it never changes. A release that changes a
 * stored format adds a migration that keeps these tests passing, and a fixture of its own.
 */
import { QueryClient } from '@tanstack/react-query';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createApiClient } from '../../api/client';
import { getDeviceId } from '../../api/deviceId';
import { getPushPreferencesQuery } from '../../api/notifications/pushSettings';
import { createReadReceiptQueue } from '../../api/notifications/readReceipts';
import { createSessionStore } from '../../context/sessionStore';
import { i18n } from '../../i18n';
import { restoreLanguage } from '../../i18n/languagePreference';
import { launchExamSync, setUpExamClock } from '../support/examSyncHarness';
import { API_URL, fakeApi } from '../support/fakeApi';
import { serveExams } from '../support/fakeExamServer';
import fixture from './version1.json';

setUpExamClock();

function createUpdatedServices() {
  const services = createFakeServices();
  for (const storageName of ['storage', 'secureStorage'] as const) {
    for (const [key, entry] of Object.entries(fixture[storageName])) {
      services[storageName].items.set(key, JSON.stringify(entry));
    }
  }
  return services;
}

it('restores the session with its token and its selection', async () => {
  const store = createSessionStore(createUpdatedServices());

  const stored = await store.readCurrentSession();

  expect(stored).toEqual({
    session: {
      id: 'session-2',
      token: 'current-token',
      role: 'student',
      phone: null,
      studentIds: ['student-1'],
      expiresAt: '2027-04-11T10:00:00Z',
    },
    selection: { studentId: 'student-1', isFamily: false },
  });
});

it('restores the token of a sign-out that has not reached the server', async () => {
  const store = createSessionStore(createUpdatedServices());

  const tokens = await store.readEndedTokens();

  expect(tokens).toEqual([
    { sessionId: 'session-1', token: 'ended-token', studentId: 'student-2' },
  ]);
});

it('restores a running attempt whole', async () => {
  const phone = await launchExamSync(createUpdatedServices());

  const attempt = phone.getAttempt();

  const [storedAttempt] = fixture.storage['hessa.attempts.student-1'].value;
  expect(attempt).toEqual(storedAttempt);
});

it("continues the countdown from the stored estimate of the server's time", async () => {
  const phone = await launchExamSync(createUpdatedServices());

  const countdown = phone.getCountdown();

  expect(countdown).toBe('06:00');
});

it('sends a queued submission with its answers and its time', async () => {
  const server = serveExams();
  const phone = await launchExamSync(createUpdatedServices(), 'student-2');

  await phone.flush();

  expect(server.getSubmissions()).toEqual([
    { answers: { 'question-1': ['1'] }, clientTimestamp: '2027-01-10T15:03:00.000Z' },
  ]);
});

it('sends a queued read receipt once', async () => {
  const route = 'POST /notifications/{notificationId}/read';
  fakeApi.on(route);
  const api = createApiClient({ apiUrl: API_URL });
  const queue = createReadReceiptQueue(api, createUpdatedServices().storage, 'session-2');

  await queue.flush();
  await queue.flush();

  expect(fakeApi.getRequests(route)).toMatchObject([
    {
      params: { notificationId: 'notification-1' },
      query: { through: '2027-01-11T14:00:00.123456Z' },
    },
  ]);
});

it('restores the push preferences', async () => {
  const query = getPushPreferencesQuery(createUpdatedServices().storage, 'session-2');

  const preferences = await new QueryClient().fetchQuery(query);

  expect(preferences).toMatchObject({ enabledTypes: ['grade'], isPromptDismissed: true });
});

it('restores the language', async () => {
  const services = createUpdatedServices();

  await restoreLanguage(services);

  expect(i18n.language).toBe('ar');
});

it('restores the device id', async () => {
  const services = createUpdatedServices();

  const deviceId = await getDeviceId(services);

  expect(deviceId).toBe('device-1');
});

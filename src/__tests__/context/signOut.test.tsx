import { screen, waitFor } from '@testing-library/react-native';

import {
  getStoredText,
  returnToForeground,
  setOnline,
  signOutFromHome,
  submitParentLogin,
} from '../support/appActions';
import { createSession, createStudent, createSummary } from '../support/factories';
import { createErrorResponse, fakeApi } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';

async function signOutOffline() {
  const { services, unmount } = await renderApp({
    students: [createStudent({ photoUrl: '/students/student-1/photo?v=1' })],
  });
  await waitFor(() => expect(getStoredText(services.storage)).toContain('Algebra quiz 4'));
  await waitFor(() => expect(services.studentPhotos.photos.size).toBe(1));
  const token = fakeApi.getRequests('GET /students')[0]?.token;
  await setOnline(services, false);
  await signOutFromHome();
  return { services, token, unmount };
}

function getTokens(route: 'DELETE /devices' | 'POST /auth/logout') {
  return [...new Set(fakeApi.getRequests(route).map(({ token }) => token))];
}

beforeEach(() => {
  fakeApi.on('GET /students/{studentId}/summary', createSummary());
  fakeApi.on('DELETE /devices');
  fakeApi.on('POST /auth/logout');
});

it('deletes cached records at once, while offline', async () => {
  const { services } = await signOutOffline();

  expect(getStoredText(services.storage)).not.toMatch(/Omar|Algebra|\+20/);
});

it('deletes photos at once, while offline', async () => {
  const { services } = await signOutOffline();

  expect(services.studentPhotos.photos.size).toBe(0);
});

it('removes the device and ends the session on reconnect', async () => {
  const { services, token } = await signOutOffline();

  await setOnline(services, true);

  await waitFor(() => expect(getTokens('POST /auth/logout')).toEqual([token]));
  expect(getTokens('DELETE /devices')).toEqual([token]);
});

it('ends the session at the next launch if the app was closed offline', async () => {
  const { services, token, unmount } = await signOutOffline();
  unmount();
  await setOnline(services, true);

  await renderApp({ services, isSignedIn: false });

  await waitFor(() => expect(getTokens('POST /auth/logout')).toEqual([token]));
});

it('ends the session although removing the device fails', async () => {
  const { services } = await signOutOffline();
  fakeApi.on('DELETE /devices', createErrorResponse(503, 'unavailable'));

  await setOnline(services, true);

  await waitFor(() => expect(services.secureStorage.items.size).toBe(0));
});

it('retries a logout that failed', async () => {
  const { services } = await signOutOffline();
  fakeApi.on('POST /auth/logout', createErrorResponse(503, 'unavailable'));
  await setOnline(services, true);
  await waitFor(() => expect(fakeApi.getRequests('POST /auth/logout')).toHaveLength(1));

  fakeApi.on('POST /auth/logout');
  await returnToForeground(services);

  await waitFor(() => expect(fakeApi.getRequests('POST /auth/logout')).toHaveLength(2));
});

it("keeps the next user signed in when the earlier user's token has expired", async () => {
  const { services, token } = await signOutOffline();
  fakeApi.on('POST /auth/logout', createErrorResponse(503, 'unavailable'));
  fakeApi.on('POST /auth/login', createSession({ token: 'next-user' }));
  await setOnline(services, true);
  await submitParentLogin();
  await screen.findByText('3 of 4 classes');

  fakeApi.on('POST /auth/logout', createErrorResponse(401, 'session_expired'));
  await returnToForeground(services);

  await waitFor(() => expect(getStoredText(services.secureStorage)).not.toContain(token));
  expect(getStoredText(services.secureStorage)).toContain('next-user');
  expect(screen.getByText('3 of 4 classes')).toBeOnTheScreen();
});

it('sends one logout at a launch with an ended session', async () => {
  const { services, unmount } = await signOutOffline();
  unmount();
  await setOnline(services, true);

  await renderApp({ services, isSignedIn: false });

  await waitFor(() => expect(services.secureStorage.items.size).toBe(0));
  expect(fakeApi.getRequests('POST /auth/logout')).toHaveLength(1);
});

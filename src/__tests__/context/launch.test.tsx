import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { getStoredText, pressButton, setOnline } from '../support/appActions';
import { createStudent, createSummary } from '../support/factories';
import { fakeApi } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';
import { storeSession } from '../support/renderWithProviders';

async function launchAndCacheHome() {
  fakeApi.on('GET /students/{studentId}/summary', createSummary());
  const { services, unmount } = await renderApp();
  await waitFor(() => expect(getStoredText(services.storage)).toContain('Algebra quiz 4'));
  unmount();
  return services;
}

async function createReinstalledServices() {
  const earlierServices = createFakeServices();
  await storeSession(earlierServices, {});
  return createFakeServices({ secureStorage: earlierServices.secureStorage });
}

it('opens Home from the cache before any request answers', async () => {
  const services = await launchAndCacheHome();
  const getPendingResponse = () => new Promise<undefined>(() => undefined);
  fakeApi.on('GET /students', getPendingResponse);
  fakeApi.on('GET /students/{studentId}/summary', getPendingResponse);

  await renderApp({ services, isSignedIn: false });

  expect(screen.getByText('3 of 4 classes')).toBeOnTheScreen();
});

it('stays signed in at an offline launch, and shows when Home was last updated', async () => {
  const services = await launchAndCacheHome();
  await setOnline(services, false);

  await renderApp({ services, isSignedIn: false });

  expect(await screen.findByText(/No connection · Last updated/)).toBeOnTheScreen();
});

it('shows Login after a reinstall, although the keychain still has a token', async () => {
  const services = await createReinstalledServices();

  await renderApp({ services, isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('ends the session that a reinstall left in the keychain', async () => {
  const services = await createReinstalledServices();
  fakeApi.on('POST /auth/logout');

  await renderApp({ services, isSignedIn: false });

  await waitFor(() => expect(services.secureStorage.items.size).toBe(0));
});

it('keeps the session and its cache through a keychain error', async () => {
  const services = await launchAndCacheHome();
  await setOnline(services, false);
  const getItem = jest.spyOn(services.secureStorage, 'getItem');
  getItem.mockRejectedValue(new Error('User interaction is not allowed.'));
  await renderApp({ services, isSignedIn: false });

  getItem.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('3 of 4 classes')).toBeOnTheScreen();
});

it('prefetches this month and last month for every linked student', async () => {
  const students = [createStudent({ id: 'omar' }), createStudent({ id: 'laila' })];
  const getRequestedMonths = () =>
    fakeApi
      .getRequests('GET /students/{studentId}/attendance')
      .map(({ params, query }) => `${params.studentId} ${query.month}`);

  await renderApp({ students });

  await waitFor(() =>
    expect(getRequestedMonths()).toEqual([
      'omar 2027-01',
      'omar 2026-12',
      'laila 2027-01',
      'laila 2026-12',
    ]),
  );
});

it('offers a restart after an error in a screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  fakeApi.on('GET /students/{studentId}/summary', { ...createSummary(), attendance: null });
  const { services } = await renderApp();

  await pressButton('Restart');

  await waitFor(() => expect(services.locale.reloadCount).toBe(1));
  consoleError.mockRestore();
});

it('keeps the session and the token that a newer release stored', async () => {
  const services = await launchAndCacheHome();
  const storedText = JSON.stringify({ formatVersion: 999, value: {} });
  services.storage.items.set('hessa.session', storedText);
  fakeApi.on('POST /auth/logout');

  await renderApp({ services, isSignedIn: false });

  expect(services.storage.items.get('hessa.session')).toBe(storedText);
  expect(fakeApi.getRequests('POST /auth/logout')).toEqual([]);
});

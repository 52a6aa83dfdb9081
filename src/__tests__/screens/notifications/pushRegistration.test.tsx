import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  pressButton,
  returnToForeground,
  setOnline,
  signOutFromHome,
} from '../../support/appActions';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

const ALL_TYPES = ['attendance', 'grade', 'class_cancelled', 'new_exam'];
const TYPES_WITHOUT_GRADES = ['attendance', 'class_cancelled', 'new_exam'];

async function waitForRegistration(expectedBody: object) {
  await waitFor(() =>
    expect(fakeApi.getRequests('PUT /devices').at(-1)?.body).toMatchObject(expectedBody),
  );
}

async function turnOffGrades() {
  await pressButton('Settings');
  fireEvent(await screen.findByRole('switch', { name: 'Grades' }), 'valueChange', false);
}

beforeEach(() => fakeApi.on('PUT /devices'));

describe('before permission is requested', () => {
  const createServices = () => createFakeServices({ pushPermission: 'undetermined' });

  it('gives the reason before the system prompt', async () => {
    const { services } = await renderApp({ services: createServices() });

    expect(await screen.findByText(/when your child arrives/)).toBeVisible();
    expect(services.push.permissionStatus).toBe('undetermined');
  });

  it('registers the device once the user accepts', async () => {
    const { services } = await renderApp({ services: createServices() });

    await pressButton('Turn on notifications');

    await waitForRegistration({
      token: services.push.token,
      language: 'en',
      enabledTypes: ALL_TYPES,
    });
  });

  it('lets the user turn notifications on in Settings after "Not now"', async () => {
    await renderApp({ services: createServices() });
    await pressButton('Not now');

    await pressButton('Settings');
    await pressButton(/Tap to turn them on/);

    expect(await screen.findByText('Notifications are on')).toBeVisible();
  });
});

describe('with permission denied', () => {
  const createServices = () => createFakeServices({ pushPermission: 'denied' });

  it('links to iPhone Settings', async () => {
    const { services } = await renderApp({ services: createServices() });

    await pressButton('Settings');
    await pressButton(/Turn them on in iPhone Settings/);

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('registers on return from granting permission in iPhone Settings', async () => {
    const { services } = await renderApp({ services: createServices() });

    services.push.permissionStatus = 'granted';
    await returnToForeground(services);

    await waitForRegistration({ token: services.push.token });
  });
});

it('registers in the language of the app', async () => {
  await renderApp({ language: 'ar' });

  await waitForRegistration({ language: 'ar' });
});

it('leaves a type out of the registration when its switch is turned off', async () => {
  await renderApp();

  await turnOffGrades();

  await waitForRegistration({ enabledTypes: TYPES_WITHOUT_GRADES });
});

it('says that a switch changed offline is not applied yet', async () => {
  const { services } = await renderApp();
  await setOnline(services, false);

  await turnOffGrades();

  expect(await screen.findByText(/Saved on this phone/)).toBeVisible();
});

it('sends a switch changed offline on reconnect', async () => {
  const { services } = await renderApp();
  await setOnline(services, false);
  await turnOffGrades();
  await screen.findByText(/Saved on this phone/);

  await setOnline(services, true);

  await waitForRegistration({ enabledTypes: TYPES_WITHOUT_GRADES });
});

it('sends a switch changed offline after a relaunch', async () => {
  const { services, unmount } = await renderApp();
  await setOnline(services, false);
  await turnOffGrades();
  await screen.findByText(/Saved on this phone/);
  unmount();

  services.network.setOnline(true);
  await renderApp({ services, isSignedIn: false });

  await waitForRegistration({ enabledTypes: TYPES_WITHOUT_GRADES });
});

it('enables every type for the next user of the phone', async () => {
  const { services, unmount } = await renderApp();
  await turnOffGrades();
  await waitForRegistration({ enabledTypes: TYPES_WITHOUT_GRADES });
  unmount();

  await renderApp({ services });

  await waitForRegistration({ enabledTypes: ALL_TYPES });
});

it('does not register a push token that arrives after sign-out', async () => {
  const services = createFakeServices();
  let resolveToken = (_token: string) => {};
  services.push.register = () => new Promise((resolve) => (resolveToken = resolve));
  await renderApp({ services });
  await signOutFromHome();

  await act(async () => resolveToken(services.push.token));

  expect(fakeApi.getRequests('PUT /devices')).toEqual([]);
});

it("keeps the next user registered when the previous user's queued sign-out is sent", async () => {
  fakeApi.on('POST /auth/logout', createErrorResponse(503, 'unavailable'));
  const { services, unmount } = await renderApp();
  await signOutFromHome();
  await waitFor(() => expect(fakeApi.getRequests('POST /auth/logout')).not.toEqual([]));
  const previousToken = fakeApi.getRequests('POST /auth/logout')[0]?.token;
  unmount();

  await renderApp({ services });

  await waitFor(() =>
    expect(fakeApi.getRequests('PUT /devices').at(-1)?.token).not.toBe(previousToken),
  );
  const deletionTokens = fakeApi.getRequests('DELETE /devices').map(({ token }) => token);
  expect(deletionTokens).toEqual([previousToken, previousToken]);
  expect(services.push.isRegistered).toBe(true);
});

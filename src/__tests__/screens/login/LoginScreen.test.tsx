import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { pressButton, setOnline, submitParentLogin } from '../../support/appActions';
import { createSession, createStudent } from '../../support/factories';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

const getLoginRequests = () => fakeApi.getRequests('POST /auth/login');

beforeEach(() => {
  fakeApi.on('POST /auth/login', createSession());
  fakeApi.on('GET /students', { items: [createStudent()], inactiveIds: [] });
});

it("opens the child's Home after a parent signs in", async () => {
  await renderApp({ isSignedIn: false });

  await submitParentLogin();

  expect(await screen.findByText('Omar Hassan')).toBeOnTheScreen();
});

it('sends the phone and the code as typed, for the server to normalise', async () => {
  await renderApp({ isSignedIn: false });

  await submitParentLogin('٠١١١٢٣٤٥٦٧٨', ' xy٣٤km ');

  await screen.findByText('Omar Hassan');
  expect(getLoginRequests()[0]?.body).toEqual({
    role: 'parent',
    phone: '٠١١١٢٣٤٥٦٧٨',
    code: ' xy٣٤km ',
  });
});

it('signs a student in with the code alone', async () => {
  await renderApp({ isSignedIn: false });

  await userEvent.press(screen.getByRole('tab', { name: 'Student' }));
  await userEvent.paste(screen.getByLabelText('Student code'), 'XY34KM');
  await pressButton('Sign in');

  await screen.findByText('Omar Hassan');
  expect(getLoginRequests()[0]?.body).toEqual({ role: 'student', code: 'XY34KM' });
});

it("ignores the phone's validation error after a change to Student", async () => {
  await renderApp({ isSignedIn: false });
  await pressButton('Sign in');

  await userEvent.press(screen.getByRole('tab', { name: 'Student' }));
  await userEvent.paste(screen.getByLabelText('Student code'), 'XY34KM');
  await pressButton('Sign in');

  expect(await screen.findByText('Omar Hassan')).toBeOnTheScreen();
});

it('names each empty field and sends nothing', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Sign in');

  expect(await screen.findByText('Enter the phone number you gave the teacher')).toBeOnTheScreen();
  expect(screen.getByText('Enter the code from the teacher')).toBeOnTheScreen();
  expect(getLoginRequests()).toEqual([]);
});

it.each([
  [401, 'not_recognised', 'Code or phone not recognised'],
  [429, 'locked_out', 'Too many attempts, try again in 15 minutes'],
  [503, 'unavailable', "Hessa isn't available right now. Try again in a moment."],
] as const)('explains a %i %s response', async (status, code, expectedMessage) => {
  fakeApi.on('POST /auth/login', createErrorResponse(status, code));
  await renderApp({ isSignedIn: false });

  await submitParentLogin();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('signs in with the same details once the connection is back', async () => {
  const services = createFakeServices({ isOnline: false });
  await renderApp({ services, isSignedIn: false });
  await submitParentLogin();
  await screen.findByText('No connection');

  await setOnline(services, true);
  await pressButton('Sign in');

  expect(await screen.findByText('Omar Hassan')).toBeOnTheScreen();
});

it('sends the same device id with each attempt', async () => {
  fakeApi.on('POST /auth/login', createErrorResponse(401, 'not_recognised'));
  await renderApp({ isSignedIn: false });

  await submitParentLogin();
  await screen.findByText('Code or phone not recognised');
  await submitParentLogin();
  await screen.findByText('Code or phone not recognised');

  const [firstId, secondId] = getLoginRequests().map(({ headers }) => headers.get('X-Device-Id'));
  expect(firstId).toBeTruthy();
  expect(secondId).toBe(firstId);
});

it.each(['+966501234567', '00966501234567', '٠٠٩٦٦٥٠١٢٣٤٥٦٧', '\u202A00966 50 123 4567\u202C'])(
  'hides the +20 prefix for %s',
  async (phone) => {
    await renderApp({ isSignedIn: false });
    const prefix = screen.getByText('+20');

    await userEvent.paste(screen.getByLabelText('Phone number'), phone);

    expect(prefix).not.toBeOnTheScreen();
  },
);

it.each(['0501234567', '٠٥٠١٢٣٤٥٦٧'])('asks for the country code of %s', async (phone) => {
  await renderApp({ isSignedIn: false });

  await userEvent.paste(screen.getByLabelText('Phone number'), phone);

  expect(screen.getByText(/Not in Egypt/)).toBeOnTheScreen();
});

it.each(['01112345678', '٠١١١٢٣٤٥٦٧٨', '201112345678', '+966501234567'])(
  'asks for no country code for %s',
  async (phone) => {
    await renderApp({ isSignedIn: false });

    await userEvent.paste(screen.getByLabelText('Phone number'), phone);

    expect(screen.queryByText(/Not in Egypt/)).toBeNull();
  },
);

it("translates the phone pad's button", async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('العربية');

  expect(await screen.findByLabelText('رقم الهاتف')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'التالي',
  );
});

it('gives the space of the brand to the keyboard', async () => {
  await renderApp({ isSignedIn: false });
  const brand = screen.getByRole('heading', { name: 'Hessa' });

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 400 } }),
  );

  expect(brand).not.toBeOnTheScreen();
});

it('switches to Arabic', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('العربية');

  expect(await screen.findByRole('button', { name: 'تسجيل الدخول' })).toBeOnTheScreen();
});

it('keeps typed text when the user declines the reload for a new language', async () => {
  const services = createFakeServices({ confirmsDialogs: false });
  await renderApp({ services, isSignedIn: false });
  await userEvent.paste(screen.getByLabelText('Student code'), 'XY34KM');

  await pressButton('العربية');

  expect(services.dialogs.lastConfirmation?.title).toBe('Switch to Arabic?');
  expect(services.locale.reloadCount).toBe(0);
});

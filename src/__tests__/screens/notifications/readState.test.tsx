import { screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { pressButton, setOnline } from '../../support/appActions';
import { createSummary } from '../../support/factories';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import {
  createInboxItem,
  createInboxPage,
  INBOX_ROUTE,
  READ_ROUTE,
} from '../../support/notificationFactories';
import { renderApp } from '../../support/renderApp';

const absence = createInboxItem();
const grade = createInboxItem({ id: 'notification-2', title: 'Omar got 18 / 20' });

function getReceiptKeys({ storage }: FakeServices) {
  return [...storage.items.keys()].filter((key) => key.startsWith('hessa.readReceipt.'));
}

async function openUnreadAbsence() {
  await pressButton(/^Unread, Omar was absent/);
}

async function renderAndReadOffline() {
  const app = await renderApp();
  await screen.findByText(absence.title);
  await setOnline(app.services, false);
  await openUnreadAbsence();
  await waitFor(() => expect(getReceiptKeys(app.services)).toHaveLength(1));
  return app;
}

beforeEach(() => {
  fakeApi.on('GET /students/{studentId}/summary', createSummary());
  fakeApi.on(INBOX_ROUTE, createInboxPage([absence, grade]));
  fakeApi.on(READ_ROUTE);
});

it('shows the unread count on the bell and the app icon', async () => {
  const { services } = await renderApp();

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
  await waitFor(() => expect(services.push.badgeCount).toBe(2));
});

it('sends the creation time that the user saw, to the microsecond', async () => {
  await renderApp();

  await openUnreadAbsence();

  await waitFor(() =>
    expect(fakeApi.getRequests(READ_ROUTE)).toMatchObject([
      { params: { notificationId: absence.id }, query: { through: '2027-01-11T06:40:00.123456Z' } },
    ]),
  );
});

it('lowers the badge at once while offline', async () => {
  const { services } = await renderAndReadOffline();

  await waitFor(() => expect(services.push.badgeCount).toBe(1));
});

it('sends read state made offline on reconnect', async () => {
  const { services } = await renderAndReadOffline();

  await setOnline(services, true);

  await waitFor(() => expect(getReceiptKeys(services)).toEqual([]));
  expect(fakeApi.getRequests(READ_ROUTE)).toHaveLength(1);
});

it('sends read state made offline after a relaunch', async () => {
  const { services, unmount } = await renderAndReadOffline();
  unmount();
  services.network.setOnline(true);

  await renderApp({ services, isSignedIn: false });

  await waitFor(() => expect(fakeApi.getRequests(READ_ROUTE)).toHaveLength(1));
});

it('keeps an item read across a refetch while the server rejects its receipt', async () => {
  const { services } = await renderAndReadOffline();
  const newItems = ['3', '4'].map((id) => createInboxItem({ id }));
  fakeApi.on(INBOX_ROUTE, createInboxPage([...newItems, absence, grade]));
  fakeApi.on(READ_ROUTE, createErrorResponse(503, 'unavailable'));

  await setOnline(services, true);

  await waitFor(() => expect(services.push.badgeCount).toBe(3));
  expect(getReceiptKeys(services)).toHaveLength(1);
});

it('drops the receipt of a notification that the teacher has deleted', async () => {
  const { services } = await renderAndReadOffline();
  fakeApi.on(READ_ROUTE, createErrorResponse(404, 'not_found'));

  await setOnline(services, true);

  await waitFor(() => expect(getReceiptKeys(services)).toEqual([]));
});

it('keeps an absence unread for the parent after the student read it on the same phone', async () => {
  fakeApi.on(READ_ROUTE, createErrorResponse(503, 'unavailable'));
  const { services, unmount } = await renderApp({ role: 'student' });
  await openUnreadAbsence();
  await waitFor(() => expect(getReceiptKeys(services)).toHaveLength(1));
  unmount();

  await renderApp({ role: 'parent', services });

  expect(await screen.findByRole('button', { name: /^Unread, Omar was absent/ })).toBeVisible();
});

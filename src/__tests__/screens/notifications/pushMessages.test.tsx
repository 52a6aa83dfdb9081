import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { navigationRef } from '../../../navigation/navigationRef';
import { LiveUpdates } from '../../../screens/notifications/LiveUpdates';
import { createStudent } from '../../support/factories';
import { fakeApi } from '../../support/fakeApi';
import {
  createInboxItem,
  createInboxPage,
  createPushMessage,
  INBOX_ROUTE,
  READ_ROUTE,
} from '../../support/notificationFactories';
import { renderApp } from '../../support/renderApp';
import { renderWithProviders } from '../../support/renderWithProviders';

const students = [createStudent(), createStudent({ id: 'student-2', fullName: 'Laila Hassan' })];
const date = '2026-12-30';

async function waitForRoute(name: string, params?: object) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
  expect(navigationRef.getCurrentRoute()?.params).toEqual(params);
}

beforeEach(() => fakeApi.on(INBOX_ROUTE, createInboxPage([])));

it.each([
  ['parent', 'attendance', 'Attendance', { month: '2026-12' }],
  ['parent', 'grade', 'Grades', { kind: 'recitation' }],
  ['parent', 'class_cancelled', 'Schedule', { date }],
  ['parent', 'new_exam', 'Schedule', { date }],
  ['student', 'attendance', 'Report', { month: '2026-12' }],
  ['student', 'grade', 'Report', { month: '2026-12' }],
  ['student', 'class_cancelled', 'Schedule', { date }],
  ['student', 'new_exam', 'Exams', undefined],
] as const)("opens a %s's %s push in %s", async (role, type, routeName, params) => {
  const { services } = await renderApp({ role });

  act(() => services.push.tap(createPushMessage({ type, date, gradeKind: 'recitation' })));

  await waitForRoute(routeName, params);
});

it('opens the right child and month from a push that launched the app', async () => {
  const services = createFakeServices();
  services.push.tap(createPushMessage({ studentId: 'student-2', date }));

  await renderApp({ services, students });

  expect(await screen.findByText('December 2026')).toBeVisible();
  expect(screen.getByText('Laila · Maths')).toBeVisible();
});

it('opens the right child and month from an inbox item', async () => {
  const item = createInboxItem({ studentId: 'student-2', date, title: 'Laila was absent' });
  fakeApi.on(INBOX_ROUTE, createInboxPage([item]));
  await renderApp({ students });

  await userEvent.press(await screen.findByRole('button', { name: 'Notifications, 1 unread' }));
  await userEvent.press(await screen.findByText(item.title));

  expect(await screen.findByText('December 2026')).toBeVisible();
  expect(screen.getByText('Laila · Maths')).toBeVisible();
});

it('marks a tapped push read', async () => {
  const { services } = await renderApp();

  act(() => services.push.tap(createPushMessage({ id: 'notification-7' })));

  await waitFor(() =>
    expect(fakeApi.getRequests(READ_ROUTE)[0]?.params).toEqual({
      notificationId: 'notification-7',
    }),
  );
});

it.each([
  ['an unlinked student', { studentId: 'student-9' }],
  ['an unknown type', { type: 'homework' }],
  ['no date', { date: undefined }],
])('opens the inbox for a push with %s', async (_description, changes) => {
  const { services } = await renderApp();
  const message = createPushMessage();

  act(() => services.push.tap({ ...message, data: { ...message.data, ...changes } }));

  await waitForRoute('Notifications');
});

it('stays in a running exam when a push is tapped', async () => {
  const { services } = await renderWithProviders(<LiveUpdates />, { role: 'student' });
  act(() => navigationRef.navigate('ExamTaking', { attemptId: 'attempt-1' }));

  await act(async () => services.push.tap(createPushMessage()));

  expect(navigationRef.getCurrentRoute()?.name).toBe('ExamTaking');
});

it('refreshes the bell when a push arrives while the socket is down', async () => {
  const { services } = await renderApp();
  await waitFor(() => expect(fakeApi.getRequests(INBOX_ROUTE)).not.toEqual([]));
  fakeApi.on(INBOX_ROUTE, createInboxPage([createInboxItem()]));

  act(() => services.push.receive(createPushMessage()));

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

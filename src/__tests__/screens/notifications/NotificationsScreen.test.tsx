import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { getFontFamily } from '../../../config/typography';
import { NotificationsScreen } from '../../../screens/notifications/NotificationsScreen';
import { createErrorResponse, fakeApi } from '../../support/fakeApi';
import {
  createInboxItem,
  createInboxPage,
  createServicesAt,
  INBOX_ROUTE,
  READ_ALL_ROUTE,
} from '../../support/notificationFactories';
import { renderWithProviders } from '../../support/renderWithProviders';

const absence = createInboxItem();
const readGrade = createInboxItem({
  id: 'notification-2',
  title: 'Omar got 18 / 20',
  createdAt: '2027-01-09T17:12:00Z',
  readAt: '2027-01-09T18:00:00Z',
});

it("groups items by their day in the teacher's time zone", async () => {
  const afterMidnight = createInboxItem({
    id: 'notification-3',
    createdAt: '2027-01-10T22:30:00Z',
  });
  fakeApi.on(INBOX_ROUTE, createInboxPage([absence, afterMidnight, readGrade]));

  await renderWithProviders(<NotificationsScreen />, {
    services: createServicesAt('2027-01-11T07:41:00Z'),
  });

  expect(await screen.findByText(/12:30 AM/)).toBeVisible();
  expect(screen.getAllByRole('heading', { name: /day$/ })).toHaveLength(2);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Saturday' })).toBeVisible();
});

it('shows only unread items in bold', async () => {
  fakeApi.on(INBOX_ROUTE, createInboxPage([absence, readGrade]));

  await renderWithProviders(<NotificationsScreen />);

  expect(await screen.findByText(absence.title)).toHaveStyle({
    fontFamily: getFontFamily('latin', 'semibold'),
  });
  expect(screen.getByText(readGrade.title)).toHaveStyle({
    fontFamily: getFontFamily('latin', 'regular'),
  });
});

it('names the date of attendance only if it was entered on a later day', async () => {
  const lateEntry = createInboxItem({
    id: 'notification-3',
    date: '2027-01-09',
    detail: 'Sat 9 Jan',
  });
  fakeApi.on(INBOX_ROUTE, createInboxPage([absence, lateEntry]));

  await renderWithProviders(<NotificationsScreen />);

  expect(await screen.findByText('Maths · Sat 9 Jan')).toBeVisible();
  expect(screen.queryByText(/Mon 11 Jan/)).toBeNull();
});

it.each([
  ['grade', 'Maths · Algebra quiz 4'],
  ['new_exam', 'Omar · Maths'],
] as const)('identifies the enrolment of a %s item as "%s"', async (type, expectedContext) => {
  fakeApi.on(INBOX_ROUTE, createInboxPage([createInboxItem({ type, detail: 'Algebra quiz 4' })]));

  await renderWithProviders(<NotificationsScreen />);

  expect(await screen.findByText(expectedContext)).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  fakeApi.on(INBOX_ROUTE, ({ query }) =>
    query.cursor === 'page-2'
      ? createInboxPage([readGrade])
      : createInboxPage([absence], { nextCursor: 'page-2' }),
  );
  await renderWithProviders(<NotificationsScreen />);
  await screen.findByText(absence.title);

  fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');

  expect(await screen.findByText(readGrade.title)).toBeVisible();
});

it('marks everything read up to the newest item shown', async () => {
  fakeApi.on(INBOX_ROUTE, createInboxPage([absence, readGrade]));
  await renderWithProviders(<NotificationsScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'Read all' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull());
  expect(fakeApi.getRequests(READ_ALL_ROUTE)[0]?.body).toEqual({ through: absence.createdAt });
});

it('offers no "Read all" when nothing is unread', async () => {
  fakeApi.on(INBOX_ROUTE, createInboxPage([readGrade]));

  await renderWithProviders(<NotificationsScreen />);

  await screen.findByText(readGrade.title);
  expect(screen.queryByRole('button', { name: 'Read all' })).toBeNull();
});

it('explains an empty inbox', async () => {
  fakeApi.on(INBOX_ROUTE, createInboxPage([]));

  await renderWithProviders(<NotificationsScreen />);

  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

it('loads the inbox on a retry after an error', async () => {
  fakeApi.on(INBOX_ROUTE, createErrorResponse(503, 'unavailable'));
  await renderWithProviders(<NotificationsScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  fakeApi.on(INBOX_ROUTE, createInboxPage([absence]));
  await userEvent.press(retryButton);

  expect(await screen.findByText(absence.title)).toBeVisible();
});

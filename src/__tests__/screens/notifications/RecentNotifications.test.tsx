import { screen } from '@testing-library/react-native';

import { RecentNotifications } from '../../../screens/notifications/RecentNotifications';
import { fakeApi } from '../../support/fakeApi';
import {
  createInboxItem,
  createInboxPage,
  createServicesAt,
  INBOX_ROUTE,
} from '../../support/notificationFactories';
import { renderWithProviders } from '../../support/renderWithProviders';

const siblingItem = createInboxItem({
  id: 'sibling',
  studentId: 'student-2',
  title: 'Laila was late',
});

it('lists the three newest items of the given student', async () => {
  const items = ['1', '2', '3', '4'].map((id) => createInboxItem({ id, title: `Item ${id}` }));
  fakeApi.on(INBOX_ROUTE, createInboxPage([siblingItem, ...items]));

  await renderWithProviders(<RecentNotifications studentId="student-1" />);

  expect(await screen.findByText('Item 3')).toBeVisible();
  expect(screen.getAllByTestId('notification')).toHaveLength(3);
  expect(screen.queryByText(siblingItem.title)).toBeNull();
});

it("finds a student's items when a sibling's fill the first page", async () => {
  fakeApi.on(INBOX_ROUTE, ({ query }) =>
    query.studentId === 'student-1'
      ? createInboxPage([createInboxItem()])
      : createInboxPage([siblingItem], { nextCursor: 'page-2' }),
  );

  await renderWithProviders(<RecentNotifications studentId="student-1" />);

  expect(await screen.findByText('Omar was absent')).toBeVisible();
});

it.each([
  ['2027-01-11T06:39:00Z', 'Just now'],
  ['2027-01-11T06:52:30Z', '12 min ago'],
  ['2027-01-11T08:59:00Z', '2 h ago'],
  ['2027-01-11T22:30:00Z', 'Yesterday'],
])('at %s, labels an item from 06:40 UTC "%s"', async (currentTime, expectedLabel) => {
  fakeApi.on(INBOX_ROUTE, createInboxPage([createInboxItem()]));

  await renderWithProviders(<RecentNotifications studentId="student-1" />, {
    services: createServicesAt(currentTime),
  });

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

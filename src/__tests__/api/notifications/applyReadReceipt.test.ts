import { applyReadReceipt } from '../../../api/notifications/applyReadReceipt';
import { createInboxItem, createInboxPage } from '../../support/notificationFactories';

const item = createInboxItem();
const newerItem = createInboxItem({ id: 'newer', createdAt: '2027-01-11T07:00:00Z' });
const receipt = { notificationId: item.id, through: item.createdAt };

it("lowers only the count of the item's student", () => {
  const page = createInboxPage([createInboxItem({ id: 'other', studentId: 'student-2' }), item]);

  const [result] = applyReadReceipt([page], receipt);

  expect(result?.unreadCounts).toEqual({ 'student-1': 0, 'student-2': 1 });
});

it('counts an item once when its receipt is applied twice', () => {
  const page = createInboxPage([newerItem, item]);

  const [result] = [receipt, receipt].reduce(applyReadReceipt, [page]);

  expect(result?.unreadCount).toBe(1);
});

it('leaves an item unread if it was corrected after the user saw it', () => {
  const page = createInboxPage([{ ...item, createdAt: newerItem.createdAt }]);

  expect(applyReadReceipt([page], receipt)).toEqual([page]);
});

it('lowers the count on the first page for an item on the second', () => {
  const counts = { unreadCount: 2, unreadCounts: { 'student-1': 2 } };
  const pages = [createInboxPage([newerItem], counts), createInboxPage([item], counts)];

  const [firstPage] = applyReadReceipt(pages, receipt);

  expect(firstPage?.unreadCount).toBe(1);
});

it('counts only newer items as unread after "Read all", whatever is not loaded', () => {
  const page = createInboxPage([newerItem, item], { unreadCounts: { 'student-1': 45 } });

  const [result] = applyReadReceipt([page], { notificationId: null, through: item.createdAt });

  expect(result?.unreadCount).toBe(1);
});

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { InboxItem, InboxPage } from '../../api/notifications/types';
import type { PushMessage } from '../../services/types';

export const INBOX_ROUTE = 'GET /notifications';
export const READ_ROUTE = 'POST /notifications/{notificationId}/read';
export const READ_ALL_ROUTE = 'POST /notifications/read-all';

/** By default, an unread absence from Monday 11 January at 8:40 AM in Cairo. */
export function createInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  return {
    id: 'notification-1',
    studentId: 'student-1',
    type: 'attendance',
    targetId: 'attendance-1',
    date: '2027-01-11',
    gradeKind: null,
    createdAt: '2027-01-11T06:40:00.123456Z',
    title: 'Omar was absent',
    body: 'Maths · Mon 11 Jan',
    detail: 'Mon 11 Jan',
    attendanceStatus: 'absent',
    isReinstated: false,
    readAt: null,
    ...overrides,
  };
}

export function createInboxPage(items: InboxItem[], overrides: Partial<InboxPage> = {}): InboxPage {
  const unreadItems = items.filter((item) => item.readAt === null);
  const unreadCounts: Record<string, number> = {};
  for (const { studentId } of unreadItems) {
    unreadCounts[studentId] = (unreadCounts[studentId] ?? 0) + 1;
  }
  return { items, nextCursor: null, unreadCount: unreadItems.length, unreadCounts, ...overrides };
}

export function createPushMessage(overrides: Partial<InboxItem> = {}): PushMessage {
  const { title, body, id, studentId, type, targetId, date, gradeKind, createdAt } =
    createInboxItem(overrides);
  return { title, body, data: { id, studentId, type, targetId, date, gradeKind, createdAt } };
}

export function createServicesAt(instant: string) {
  const services = createFakeServices();
  services.clock.shiftWallTime(Date.parse(instant) - Date.now());
  return services;
}

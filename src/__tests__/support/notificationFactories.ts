import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { InboxItem, InboxPage } from '../../api/notifications/types';
import type { Schemas } from '../../api/types';
import type { PushMessage } from '../../services/types';
import { TODAY } from './factories';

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

export function createCancellation(): Schemas['ClassExceptionResponse'] {
  return {
    id: 'exception-1',
    type: 'cancelled',
    groupId: 'group-1',
    slotId: 'slot-1',
    date: TODAY,
    startTime: null,
    endTime: null,
    reason: 'Travelling',
  };
}

export function createExamEvent(): Schemas['ExamResponse'] {
  return {
    id: 'exam-1',
    groupId: 'group-1',
    title: 'Linear functions',
    opensAt: '2027-01-11T08:00:00Z',
    closesAt: '2027-01-12T08:00:00Z',
    durationMin: 10,
    questionCount: 8,
    maxScore: 20,
  };
}

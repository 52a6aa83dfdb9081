import type { Schemas } from '../types';

export type InboxPage = Schemas['InboxResponse'];
export type InboxItem = Schemas['NotificationResponse'];
/** The part of a notification that an inbox item and a push payload share. */
export type NotificationTarget = Schemas['NotificationTarget'];
export type NotificationType = NotificationTarget['type'];

export const NOTIFICATION_TYPES: NotificationType[] = [
  'attendance',
  'grade',
  'class_cancelled',
  'new_exam',
];

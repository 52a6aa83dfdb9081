import type { PushMessage } from '../../services/types';
import { NOTIFICATION_TYPES, type NotificationTarget } from './types';

const STRING_FIELDS = ['id', 'studentId', 'targetId', 'date', 'createdAt'] as const;

/** Returns null for a payload that this release does not know, such as one of a newer type. */
export function parsePushTarget({ data }: PushMessage): NotificationTarget | null {
  const isKnown =
    NOTIFICATION_TYPES.some((type) => type === data.type) &&
    STRING_FIELDS.every((field) => typeof data[field] === 'string');
  return isKnown ? (data as NotificationTarget) : null;
}

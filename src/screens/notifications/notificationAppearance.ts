import type { InboxItem, NotificationType } from '../../api/notifications/types';
import type { IconName } from '../../components/Icon';
import { attendanceAppearance } from '../../config/attendance';
import type { Tone } from '../../config/colors';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const typeAppearance: Record<NotificationType, Appearance> = {
  attendance: attendanceAppearance.present,
  grade: { icon: 'ribbon', tone: 'success' },
  class_cancelled: { icon: 'close-circle', tone: 'danger' },
  new_exam: { icon: 'document-text', tone: 'primary' },
};

export function getItemAppearance(item: InboxItem): Appearance {
  if (item.attendanceStatus) return attendanceAppearance[item.attendanceStatus];
  if (item.isReinstated) return { icon: 'calendar', tone: 'success' };
  return typeAppearance[item.type];
}

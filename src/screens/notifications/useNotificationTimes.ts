import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesToHours } from 'date-fns/minutesToHours';
import { useTranslation } from 'react-i18next';

import type { InboxItem } from '../../api/notifications/types';
import { useLinkedStudents, useSelectedStudent } from '../../context/StudentsContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormat } from '../../hooks/useFormat';
import { getZonedDateTime, type Instant } from '../../utils/dates';

/** Formats when a notification arrived, in the time zone of its student's teacher. */
export function useNotificationTimes() {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormat();
  const students = useLinkedStudents();
  const selectedStudent = useSelectedStudent();
  const currentTime = useCurrentTime();

  function getTeacherTime(item: InboxItem, instant: Instant) {
    // A removed student's items remain until the inbox has been refetched.
    const student = students.find(({ id }) => id === item.studentId) ?? selectedStudent;
    return getZonedDateTime(instant, student.teacher.timeZone);
  }

  const getDate = (item: InboxItem) => getTeacherTime(item, item.createdAt).date;
  // `currentTime` can lag behind an item that has just arrived, which must not show "Tomorrow".
  const getToday = (item: InboxItem) =>
    getTeacherTime(item, Math.max(currentTime, Date.parse(item.createdAt))).date;
  const formatDay = (item: InboxItem) => formatRelativeDay(getDate(item), getToday(item));

  function formatAge(item: InboxItem): string {
    if (getDate(item) !== getToday(item)) return formatDay(item);
    const minuteCount = differenceInMinutes(currentTime, item.createdAt);
    const hourCount = minutesToHours(minuteCount);
    if (hourCount > 0) return t('notifications.hoursAgo', { count: hourCount });
    if (minuteCount > 0) return t('notifications.minutesAgo', { count: minuteCount });
    return t('notifications.justNow');
  }

  return {
    getDate,
    formatDay,
    formatAge,
    formatClockTime: (item: InboxItem) => formatTime(getTeacherTime(item, item.createdAt).time),
  };
}

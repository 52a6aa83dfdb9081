import { useExamSync } from '../context/ExamSyncContext';
import { useSelectedStudent } from '../context/StudentsContext';
import { getZonedDateTime } from '../utils/dates';
import { useFormat } from './useFormat';

/** The words for an opening or closing time, such as `tomorrow` and `10:00 AM`. */
export function useExamTimeParts(instant: string) {
  const { timeZone } = useSelectedStudent().teacher;
  const { formatRelativeDay, formatTime } = useFormat();
  const { serverClock } = useExamSync();
  // The student's cached `today` is stale after a night offline.
  const today = getZonedDateTime(serverClock.getTime(), timeZone).date;
  const { date, time } = getZonedDateTime(instant, timeZone);
  return {
    day: formatRelativeDay(date, today, { isMidSentence: true }),
    time: formatTime(time),
    isToday: date === today,
  };
}

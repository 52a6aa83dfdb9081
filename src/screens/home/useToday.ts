import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { useSelectedStudent } from '../../context/StudentsContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getZonedDateTime, shiftDate } from '../../utils/dates';

/**
 * Advances `responseDate`, the server's date at `fetchedAt`, by the days since then. Otherwise a
 * response that was cached yesterday would label yesterday's attendance "Present today".
 */
export function useToday(responseDate: string, fetchedAt: number): string {
  const { timeZone } = useSelectedStudent().teacher;
  const currentTime = Math.max(useCurrentTime(), fetchedAt);
  const getDate = (instant: number) => parseISO(getZonedDateTime(instant, timeZone).date);
  const elapsedDayCount = differenceInCalendarDays(getDate(currentTime), getDate(fetchedAt));
  return shiftDate(responseDate, elapsedDayCount);
}

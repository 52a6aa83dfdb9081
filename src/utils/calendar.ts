import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

import { DAYS_PER_WEEK, shiftDate, toIsoDate, WEEK_STARTS_ON } from './dates';

/** The seven dates of each week that overlaps `month`, adjacent months' dates included. */
export function getCalendarWeeks(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval(
    { start, end: endOfMonth(start) },
    { weekStartsOn: WEEK_STARTS_ON },
  ).map((weekStart) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      shiftDate(toIsoDate(weekStart), dayIndex),
    ),
  );
}

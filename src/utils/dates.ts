import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** Saturday, where Sunday is 0. */
export const WEEK_STARTS_ON = 6;
export const DAYS_PER_WEEK = 7;

/** An ISO 8601 timestamp with an offset, or milliseconds since the Unix epoch. */
export type Instant = string | number;

const zonedFormats = new Map<string, Intl.DateTimeFormat>();

/** The `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function toIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toIsoDate(addMonths(parseISO(month), monthCount)));
}

export function shiftDate(date: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function getWeekStart(date: string): string {
  return toIsoDate(startOfWeek(parseISO(date), { weekStartsOn: WEEK_STARTS_ON }));
}

/** The `YYYY-MM-DD` date and `HH:mm` time of `instant` in `timeZone`. */
export function getZonedDateTime(instant: Instant, timeZone: string) {
  // Hermes implements only part of Intl.DateTimeFormat, so this relies on `format` alone.
  const text = getZonedFormat(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

// Constructing a format costs far more than using one, and lists format an instant per row.
function getZonedFormat(timeZone: string): Intl.DateTimeFormat {
  const zonedFormat =
    zonedFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  zonedFormats.set(timeZone, zonedFormat);
  return zonedFormat;
}

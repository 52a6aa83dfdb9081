import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { Language } from '../i18n';
import { DAYS_PER_WEEK, getMonth, getZonedDateTime, type Instant } from './dates';

const ENGLISH_PATTERNS = {
  day: 'd',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayDayMonth: 'EEE d MMM',
  full: 'EEEE d MMMM',
};
// Only the full name of an Arabic weekday has the article that a date needs.
const ARABIC_PATTERNS = { ...ENGLISH_PATTERNS, weekdayDayMonth: 'EEEE d MMM' };
const NO_BREAK_SPACE = '\u00A0';

export type DateStyle = keyof typeof ENGLISH_PATTERNS;
export type InstantStyle = 'time' | 'date' | 'dateTime' | 'full';

/** A date is `YYYY-MM-DD`, a month is `YYYY-MM` and a time is `HH:mm`. Digits are Western. */
export function createDateFormatters(language: Language, t: TFunction) {
  const locale = language === 'ar' ? ar : enUS;
  const patterns = language === 'ar' ? ARABIC_PATTERNS : ENGLISH_PATTERNS;

  function formatPattern(isoText: string, pattern: string): string {
    return format(parseISO(isoText), pattern, { locale });
  }

  function formatDate(date: string, style: DateStyle = 'dayMonth'): string {
    return formatPattern(date, patterns[style]);
  }

  function formatMonth(month: string): string {
    return formatPattern(month, 'MMMM yyyy');
  }

  function formatMonthName(month: string): string {
    return formatPattern(month, 'MMMM');
  }

  function formatDateRange(startDate: string, endDate: string): string {
    return getMonth(startDate) === getMonth(endDate)
      ? `${formatDate(startDate, 'day')} – ${formatPattern(endDate, 'd MMMM')}`
      : `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  function formatRelativeDay(date: string, today: string, { isMidSentence = false } = {}): string {
    const dayOffset = differenceInCalendarDays(parseISO(date), parseISO(today));
    const name = [t('common.yesterday'), t('common.today'), t('common.tomorrow')][dayOffset + 1];
    if (name) return isMidSentence ? name.toLowerCase() : name;
    if (Math.abs(dayOffset) < DAYS_PER_WEEK) return formatDate(date, 'weekday');
    return formatDate(date);
  }

  function formatTimeParts(time: string) {
    // No time zone changes its clocks on this date, so every time of day exists on it.
    const dateTime = `2001-01-10T${time}`;
    return { clock: formatPattern(dateTime, 'h:mm'), period: formatPattern(dateTime, 'a') };
  }

  function formatTime(time: string): string {
    const { clock, period } = formatTimeParts(time);
    // The Arabic period is one letter, which is unreadable alone on a new line.
    return [clock, period].join(language === 'ar' ? NO_BREAK_SPACE : ' ');
  }

  function formatTimeRange(startTime: string, endTime: string): string {
    const start = formatTimeParts(startTime);
    const isSamePeriod = start.period === formatTimeParts(endTime).period;
    return `${isSamePeriod ? start.clock : formatTime(startTime)} – ${formatTime(endTime)}`;
  }

  function formatInstant(instant: Instant, timeZone: string, style: InstantStyle): string {
    const { date, time } = getZonedDateTime(instant, timeZone);
    if (style === 'time') return formatTime(time);
    if (style === 'date') return formatDate(date);
    return t('common.dateTime', {
      date: formatDate(date, style === 'full' ? 'dayMonthYear' : 'dayMonth'),
      time: formatTime(time),
    });
  }

  return {
    formatDate,
    formatMonth,
    formatMonthName,
    formatDateRange,
    formatRelativeDay,
    formatTimeParts,
    formatTime,
    formatTimeRange,
    formatInstant,
  };
}

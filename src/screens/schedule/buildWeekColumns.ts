import { DAYS_PER_WEEK, shiftDate } from '../../utils/dates';
import type { ScheduledClass, ScheduledExam, WeekSchedule } from './types';

export interface WeekColumn {
  date: string;
  exams: ScheduledExam[];
  /** One cell per grid row. Every column has the same length, so equal start times align. */
  cells: (ScheduledClass | null)[];
}

export function buildWeekColumns({ weekStart, classes, exams }: WeekSchedule): WeekColumn[] {
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(weekStart, index));
  const startTimes = [...new Set(classes.map(({ startTime }) => startTime))].sort();

  function findClasses(date: string, startTime: string): ScheduledClass[] {
    return classes.filter((item) => item.date === date && item.startTime === startTime);
  }

  // A start time takes several rows when one day has several classes at that time.
  const rows = startTimes.flatMap((startTime) => {
    const rowCount = Math.max(...dates.map((date) => findClasses(date, startTime).length));
    return Array.from({ length: rowCount }, (_, index) => ({ startTime, index }));
  });

  return dates.map((date) => ({
    date,
    exams: exams.filter((exam) => exam.date === date),
    cells: rows.map(({ startTime, index }) => findClasses(date, startTime)[index] ?? null),
  }));
}

import type { QueryClient } from '@tanstack/react-query';

import { getMonth, getWeekStart, shiftDate, shiftMonth } from '../utils/dates';
import type { ApiClient } from './client';
import {
  getAttendanceQuery,
  getFeesQuery,
  getGradesQuery,
  getScheduleQuery,
  getSummaryQuery,
} from './studentQueries';
import type { GradeKind, LinkedStudent } from './types';

const GRADE_KINDS: GradeKind[] = ['test', 'online_exam', 'recitation', 'overall'];

/**
 * Caches what the student's screens first show, and last month, for use offline.
 * A response that is already cached is not requested: its screen refetches it.
 */
export async function prefetchStudent(
  queryClient: QueryClient,
  api: ApiClient,
  { id, today }: LinkedStudent,
): Promise<void> {
  const months = [getMonth(today), shiftMonth(getMonth(today), -1)];
  const weekStarts = [getWeekStart(today), getWeekStart(shiftDate(today, 7))];
  const gradeFilters = [
    ...GRADE_KINDS.map((kind) => ({ kind })),
    ...months.map((month) => ({ month })),
  ];

  await Promise.allSettled([
    queryClient.ensureQueryData(getSummaryQuery(api, id)),
    ...months.map((month) => queryClient.ensureQueryData(getAttendanceQuery(api, id, { month }))),
    ...months.map((month) => queryClient.ensureQueryData(getFeesQuery(api, id, { month }))),
    ...weekStarts.map((weekStart) =>
      queryClient.ensureQueryData(getScheduleQuery(api, id, { weekStart })),
    ),
    ...gradeFilters.map((filter) =>
      queryClient.ensureInfiniteQueryData(getGradesQuery(api, id, filter)),
    ),
  ]);
}

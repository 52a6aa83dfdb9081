import type { FetchQueryOptions, QueryClient, QueryKey } from '@tanstack/react-query';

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
const MAX_AGE_MS = 12 * 60 * 60 * 1000;

/**
 * Caches what the student's screens first show, and last month, for use offline.
 * A cached response is requested again only after `MAX_AGE_MS`: its screen refetches it on opening.
 */
export async function prefetchStudent(
  queryClient: QueryClient,
  api: ApiClient,
  { id, today }: LinkedStudent,
): Promise<void> {
  const months = [getMonth(today), shiftMonth(getMonth(today), -1)];
  const weekStarts = [getWeekStart(today), getWeekStart(shiftDate(today, 7))];
  const gradeQueries = [
    ...GRADE_KINDS.map((kind) => getGradesQuery(api, id, { kind })),
    // Monthly Report needs every page of its month.
    ...months.map((month) => ({ ...getGradesQuery(api, id, { month }), pages: Infinity })),
  ];

  // `staleTime` cannot express the age limit, because each launch invalidates every query.
  function isOutdated({ queryKey }: { queryKey: QueryKey }): boolean {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return Date.now() - updatedAt > MAX_AGE_MS;
  }

  async function prefetchIfOutdated<Data, Key extends QueryKey>(
    query: FetchQueryOptions<Data, Error, Data, Key>,
  ): Promise<void> {
    if (isOutdated(query)) await queryClient.prefetchQuery(query);
  }

  await Promise.all([
    prefetchIfOutdated(getSummaryQuery(api, id)),
    ...months.map((month) => prefetchIfOutdated(getAttendanceQuery(api, id, { month }))),
    ...months.map((month) => prefetchIfOutdated(getFeesQuery(api, id, { month }))),
    ...weekStarts.map((weekStart) => prefetchIfOutdated(getScheduleQuery(api, id, { weekStart }))),
    ...gradeQueries.filter(isOutdated).map((query) => queryClient.prefetchInfiniteQuery(query)),
  ]);
}

import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { type ApiClient, getResponseData } from './client';
import { queryKeys } from './queryKeys';
import type { FeesPeriod, GradesFilter } from './types';

export function getSummaryQuery(api: ApiClient, studentId: string) {
  return queryOptions({
    queryKey: queryKeys.studentResource(studentId, 'summary'),
    queryFn: () =>
      getResponseData(
        api.GET('/students/{studentId}/summary', { params: { path: { studentId } } }),
      ),
  });
}

export function getAttendanceQuery(api: ApiClient, studentId: string, query: { month: string }) {
  return queryOptions({
    queryKey: [...queryKeys.studentResource(studentId, 'attendance'), query],
    queryFn: () =>
      getResponseData(
        api.GET('/students/{studentId}/attendance', { params: { path: { studentId }, query } }),
      ),
  });
}

export function getGradesQuery(api: ApiClient, studentId: string, filter: GradesFilter) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.studentResource(studentId, 'grades'), filter],
    queryFn: ({ pageParam }) =>
      getResponseData(
        api.GET('/students/{studentId}/grades', {
          params: { path: { studentId }, query: { ...filter, cursor: pageParam ?? undefined } },
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getFeesQuery(api: ApiClient, studentId: string, query: FeesPeriod) {
  return queryOptions({
    queryKey: [...queryKeys.studentResource(studentId, 'fees'), query],
    queryFn: () =>
      getResponseData(
        api.GET('/students/{studentId}/fees', { params: { path: { studentId }, query } }),
      ),
  });
}

export function getScheduleQuery(api: ApiClient, studentId: string, query: { weekStart: string }) {
  return queryOptions({
    queryKey: [...queryKeys.studentResource(studentId, 'schedule'), query],
    queryFn: () =>
      getResponseData(
        api.GET('/students/{studentId}/schedule', { params: { path: { studentId }, query } }),
      ),
  });
}

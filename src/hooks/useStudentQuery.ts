import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { useApi } from '../context/SessionContext';
import { useSelectedStudent } from '../context/StudentsContext';

/** Runs the query that `getQuery` builds for the selected student. */
export function useStudentQuery<Params extends unknown[], Data, Key extends QueryKey>(
  getQuery: (
    api: ApiClient,
    studentId: string,
    ...params: Params
  ) => UseQueryOptions<Data, Error, Data, Key>,
  ...params: Params
) {
  return useQuery(getQuery(useApi(), useSelectedStudent().id, ...params));
}

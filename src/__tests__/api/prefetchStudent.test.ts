import { createFakeStorage } from '../../../dev/fakes/storage';
import { createApiClient } from '../../api/client';
import { prefetchStudent } from '../../api/prefetchStudent';
import { createQueryCache } from '../../api/queryCache';
import { getGradesQuery } from '../../api/studentQueries';
import type { GradesFilter } from '../../api/types';
import { createStudent } from '../support/factories';
import { API_URL, fakeApi } from '../support/fakeApi';

it.each<[GradesFilter, number]>([
  [{ month: '2026-12' }, 2],
  [{ kind: 'test' }, 1],
])('caches, of two pages of grades with filter %j, %d', async (filter, expectedPageCount) => {
  fakeApi.on('GET /students/{studentId}/grades', ({ query }) => ({
    items: [],
    nextCursor: query.cursor ? null : 'page-2',
  }));
  const api = createApiClient({ apiUrl: API_URL });
  const { queryClient } = createQueryCache(createFakeStorage(), 'session-1');

  await prefetchStudent(queryClient, api, createStudent());

  const grades = queryClient.getQueryData(getGradesQuery(api, 'student-1', filter).queryKey);
  expect(grades?.pages).toHaveLength(expectedPageCount);
});

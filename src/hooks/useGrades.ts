import { useInfiniteQuery } from '@tanstack/react-query';

import { getGradesQuery } from '../api/studentQueries';
import type { GradesFilter } from '../api/types';
import { useApi } from '../context/SessionContext';
import { useSelectedStudent } from '../context/StudentsContext';

/** The selected student's grades, newest first, with the figures of the whole filter. */
export function useGrades(filter: GradesFilter) {
  return useInfiniteQuery({
    ...getGradesQuery(useApi(), useSelectedStudent().id, filter),
    select: ({ pages }) => ({ summary: pages[0], grades: pages.flatMap((page) => page.items) }),
  });
}

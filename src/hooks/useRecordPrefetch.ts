import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFamilyOverviewQuery } from '../api/familyQueries';
import { prefetchStudent } from '../api/prefetchStudent';
import { useApi } from '../context/SessionContext';
import { useLinkedStudents } from '../context/StudentsContext';
import { useIsOnline } from './useIsOnline';

export function useRecordPrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const students = useLinkedStudents();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    if (students.length > 1) {
      void queryClient.prefetchQuery(getFamilyOverviewQuery(api));
    }

    let isCancelled = false;
    // One student at a time, so that a large family does not delay the open screen's request.
    async function prefetchStudents() {
      for (const student of students) {
        if (isCancelled) return;
        await prefetchStudent(queryClient, api, student);
      }
    }
    void prefetchStudents();
    return () => {
      isCancelled = true;
    };
  }, [api, queryClient, students, isOnline]);
}

import { useQuery } from '@tanstack/react-query';

import { getResponseData } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import { useApi, useSession, useSessionActions } from '../context/SessionContext';

/** Loads the linked students, and drops from the session each one that the server omits. */
export function useLinkedStudentsQuery() {
  const api = useApi();
  const { studentIds } = useSession();
  const { deactivateStudent, removeStudent } = useSessionActions();

  return useQuery({
    queryKey: queryKeys.students,
    queryFn: async () => {
      const list = await getResponseData(api.GET('/students'));
      for (const studentId of studentIds) {
        if (list.inactiveIds.includes(studentId)) deactivateStudent(studentId);
        else if (!list.items.some(({ id }) => id === studentId)) removeStudent(studentId);
      }
      return list;
    },
  });
}

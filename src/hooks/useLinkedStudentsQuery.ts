import { useQuery } from '@tanstack/react-query';

import { getResponseData } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import { invalidateAfterDateChange } from '../api/studentCache';
import { useApi, useSession, useSessionActions } from '../context/SessionContext';

/** No event marks midnight in a teacher's time zone, so the app polls for each `today`. */
const POLL_INTERVAL_MS = 60_000;

/** Loads the linked students, and makes the session's students equal to the server's. */
export function useLinkedStudentsQuery() {
  const api = useApi();
  const { studentIds } = useSession();
  const { addStudent, deactivateStudent, removeStudent } = useSessionActions();

  return useQuery({
    queryKey: queryKeys.students,
    refetchInterval: POLL_INTERVAL_MS,
    // `studentIds` is as of the request, so a late response undoes no "Add child" or "Remove".
    queryFn: async ({ client }) => {
      const list = await getResponseData(api.GET('/students'));
      const linkedIds = list.items.map(({ id }) => id);
      // The server can have linked a child whose "Add child" response was lost.
      for (const studentId of linkedIds) {
        if (!studentIds.includes(studentId)) addStudent(studentId);
      }
      for (const studentId of studentIds) {
        if (list.inactiveIds.includes(studentId)) deactivateStudent(studentId);
        else if (!linkedIds.includes(studentId)) removeStudent(studentId);
      }
      invalidateAfterDateChange(client, list.items);
      return list;
    },
  });
}

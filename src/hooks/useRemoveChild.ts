import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '../api/errors';
import { useApi, useSessionActions } from '../context/SessionContext';

export function useRemoveChild() {
  const api = useApi();
  const { removeStudent } = useSessionActions();

  return useMutation({
    mutationFn: async (studentId: string) => {
      try {
        await api.DELETE('/auth/children/{studentId}', { params: { path: { studentId } } });
      } catch (error) {
        // An earlier request unlinked the student, but its response was lost.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
      removeStudent(studentId);
    },
  });
}

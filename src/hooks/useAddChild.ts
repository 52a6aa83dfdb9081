import { useQueryClient } from '@tanstack/react-query';

import { getResponseData } from '../api/client';
import { getDeviceId } from '../api/deviceId';
import { addStudentToCache } from '../api/studentCache';
import { useServices } from '../context/ServicesContext';
import { useApi, useSessionActions } from '../context/SessionContext';

/** Returns a function that links the student with `code` to this session and selects them. */
export function useAddChild(): (code: string) => Promise<void> {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const { addStudent, selectStudent } = useSessionActions();

  return async (code) => {
    const student = await getResponseData(
      api.POST('/auth/children', {
        body: { code },
        headers: { 'X-Device-Id': await getDeviceId(services) },
      }),
    );
    await addStudentToCache(queryClient, student);
    addStudent(student.id);
    selectStudent(student.id);
  };
}

import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import type { LinkedStudent, LinkedStudents } from './types';

export async function addStudentToCache(queryClient: QueryClient, student: LinkedStudent) {
  // A list that was requested before the student was linked would overwrite this one.
  await queryClient.cancelQueries({ queryKey: queryKeys.students });
  updateStudentList(queryClient, (items) => [
    ...items.filter(({ id }) => id !== student.id),
    student,
  ]);
  void queryClient.invalidateQueries({ queryKey: queryKeys.familyOverview });
  void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
}

export function removeStudentFromCache(queryClient: QueryClient, studentId: string) {
  updateStudentList(queryClient, (items) => items.filter(({ id }) => id !== studentId));
  queryClient.removeQueries({ queryKey: queryKeys.student(studentId) });
  // These responses mix the records of every linked student.
  void queryClient.resetQueries({ queryKey: queryKeys.familyOverview });
  void queryClient.resetQueries({ queryKey: queryKeys.notifications });
}

/** Figures such as this month's attendance and the next class depend on the student's `today`. */
export function invalidateAfterDateChange(queryClient: QueryClient, students: LinkedStudent[]) {
  const cachedStudents = queryClient.getQueryData<LinkedStudents>(queryKeys.students)?.items ?? [];
  const changedStudents = students.filter(({ id, today }) =>
    cachedStudents.some((cached) => cached.id === id && cached.today !== today),
  );
  if (changedStudents.length === 0) return;

  for (const { id } of changedStudents) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.student(id) });
  }
  void queryClient.invalidateQueries({ queryKey: queryKeys.familyOverview });
}

function updateStudentList(
  queryClient: QueryClient,
  update: (items: LinkedStudent[]) => LinkedStudent[],
) {
  queryClient.setQueryData<LinkedStudents>(
    queryKeys.students,
    (list) => list && { ...list, items: update(list.items) },
  );
}

import { type ReactNode, useMemo } from 'react';

import type { LinkedStudent } from '../api/types';
import { useLinkedStudentsQuery } from '../hooks/useLinkedStudentsQuery';
import { useRemovedStudentCleanup } from '../hooks/useRemovedStudentCleanup';
import { useSignedInState } from './SessionContext';
import { StudentsContext } from './StudentsContext';

interface StudentsProviderProps {
  /** Rendered instead of `children` until a linked student has loaded. */
  fallback: ReactNode;
  children: ReactNode;
}

export function StudentsProvider({ fallback, children }: StudentsProviderProps) {
  const { session, selection } = useSignedInState();
  const { data } = useLinkedStudentsQuery();

  const students = useMemo(
    () => groupByChild(data?.items.filter(({ id }) => session.studentIds.includes(id)) ?? []),
    [data, session.studentIds],
  );
  const value = useMemo(() => {
    const selectedStudent = students.find(({ id }) => id === selection.studentId) ?? students[0];
    const isFamilySelected = selection.isFamily && students.length > 1;
    return selectedStudent && { students, selectedStudent, isFamilySelected };
  }, [students, selection]);

  useRemovedStudentCleanup(students, data?.items ?? []);

  return value ? <StudentsContext value={value}>{children}</StudentsContext> : fallback;
}

/** Makes each child's enrolments adjacent, and otherwise keeps the order of `students`. */
function groupByChild(students: LinkedStudent[]): LinkedStudent[] {
  const childIds = new Set(students.map(({ childId }) => childId));
  return [...childIds].flatMap((id) => students.filter(({ childId }) => childId === id));
}

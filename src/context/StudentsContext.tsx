import { createContext } from 'react';

import type { LinkedStudent } from '../api/types';
import { useRequiredContext } from './useRequiredContext';

interface StudentsContextValue {
  students: LinkedStudent[];
  selectedStudent: LinkedStudent;
  isFamilySelected: boolean;
}

export const StudentsContext = createContext<StudentsContextValue | null>(null);

export function useLinkedStudents(): LinkedStudent[] {
  return useRequiredContext(StudentsContext, 'StudentsProvider').students;
}

export function useSelectedStudent(): LinkedStudent {
  return useRequiredContext(StudentsContext, 'StudentsProvider').selectedStudent;
}

export function useIsFamilySelected(): boolean {
  return useRequiredContext(StudentsContext, 'StudentsProvider').isFamilySelected;
}

import { createContext } from 'react';

import type { ExamSync } from '../api/exams/examSync';
import { useRequiredContext } from './useRequiredContext';

/** Null unless a student is signed in. */
export const ExamSyncContext = createContext<ExamSync | null>(null);

export function useExamSync(): ExamSync {
  return useRequiredContext(ExamSyncContext, 'ExamSyncProvider of a student session');
}

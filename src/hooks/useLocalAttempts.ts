import { useSyncExternalStore } from 'react';

import type { AttemptStoreState } from '../api/exams/attemptStore';
import { useExamSync } from '../context/ExamSyncContext';

/** The signed-in student's attempts that are open or queued on this phone. */
export function useLocalAttempts(): AttemptStoreState {
  const { store } = useExamSync();
  return useSyncExternalStore(store.subscribe, store.getState);
}

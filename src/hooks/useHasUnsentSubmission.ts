import { use, useSyncExternalStore } from 'react';

import { isQueued } from '../api/exams/localAttempt';
import { ExamSyncContext } from '../context/ExamSyncContext';

const subscribeToNothing = () => () => {};

/** Always false for a parent. */
export function useHasUnsentSubmission(): boolean {
  const store = use(ExamSyncContext)?.store;
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store?.getAttempts().some(isQueued) ?? false,
  );
}

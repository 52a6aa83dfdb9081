import { use, useSyncExternalStore } from 'react';

import { hasUnsentAnswers, isQueued } from '../api/exams/localAttempt';
import { ExamSyncContext } from '../context/ExamSyncContext';

const subscribeToNothing = () => () => {};

/** True while the server lacks a submission or an answer. Always false for a parent. */
export function useHasUnsentExam(): boolean {
  const store = use(ExamSyncContext)?.store;
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () =>
      store?.getAttempts().some((attempt) => isQueued(attempt) || hasUnsentAnswers(attempt)) ??
      false,
  );
}

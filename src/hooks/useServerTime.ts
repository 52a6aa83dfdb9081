import { useSyncExternalStore } from 'react';

import { useExamSync } from '../context/ExamSyncContext';

const POLL_INTERVAL_MS = 250;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the estimated server time, and re-renders only when that value changes. */
export function useServerTime<Value extends number | boolean | string>(
  select: (serverTime: number) => Value,
): Value {
  const { serverClock } = useExamSync();
  return useSyncExternalStore(subscribeToTime, () => select(serverClock.getTime()));
}

import { useEffect, useEffectEvent } from 'react';

import { useSyncTrigger } from './useSyncTrigger';

const SYNC_INTERVAL_MS = 30_000;

/** `useSyncTrigger` with an interval, for a server outage that the device gets no event for. */
export function usePeriodicSync(callback: () => unknown): void {
  const runCallback = useEffectEvent(callback);
  useSyncTrigger(callback);

  useEffect(() => {
    const timer = setInterval(() => runCallback(), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}

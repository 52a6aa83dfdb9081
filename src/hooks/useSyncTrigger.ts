import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';

/** Calls `callback` on mount, on reconnect and on return to the foreground. */
export function useSyncTrigger(callback: () => unknown): void {
  const { network, appLifecycle } = useServices();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    runCallback();
    const unsubscribeNetwork = network.subscribe((isOnline) => {
      if (isOnline) runCallback();
    });
    const unsubscribeLifecycle = appLifecycle.subscribe((isForeground) => {
      if (isForeground) runCallback();
    });
    return () => {
      unsubscribeNetwork();
      unsubscribeLifecycle();
    };
  }, [network, appLifecycle]);
}

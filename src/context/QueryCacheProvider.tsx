import {
  focusManager,
  onlineManager,
  QueryClientProvider,
  useIsRestoring,
} from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { createQueryCache } from '../api/queryCache';
import { useServices } from './ServicesContext';

interface QueryCacheProviderProps {
  /** Null while signed out. The caller keys the provider by it, for one cache per session. */
  sessionId: string | null;
  children: ReactNode;
}

export function QueryCacheProvider({ sessionId, children }: QueryCacheProviderProps) {
  const { storage, network, appLifecycle } = useServices();
  const [{ queryClient, persistOptions, enableWrites }] = useState(() =>
    createQueryCache(storage, sessionId),
  );

  useEffect(() => enableWrites(), [enableWrites]);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(network.isOnline());
      return network.subscribe(setOnline);
    });
    focusManager.setEventListener((setFocused) => {
      setFocused(appLifecycle.isForeground());
      return appLifecycle.subscribe(setFocused);
    });
  }, [network, appLifecycle]);

  // A restore discards the cache of any other session, which an unreadable keychain must not do.
  if (sessionId === null) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Events were missed while the app was closed, however briefly.
      onSuccess={() => queryClient.invalidateQueries()}
    >
      <RestoredCacheGate>{children}</RestoredCacheGate>
    </PersistQueryClientProvider>
  );
}

/** Without this gate, a screen would show its skeleton for a frame before its cached data. */
function RestoredCacheGate({ children }: { children: ReactNode }) {
  return useIsRestoring() ? null : children;
}

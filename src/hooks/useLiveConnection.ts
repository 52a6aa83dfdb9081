import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { type LiveConnection, openLiveConnection } from '../api/live/liveConnection';
import { createRecordEventHandlers } from '../api/live/recordEventHandlers';
import { createRefetchScheduler } from '../api/live/refetchScheduler';
import { useApiUrl } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useSyncTrigger } from './useSyncTrigger';

/** The empty prefix matches every query. */
const ALL_QUERIES_KEY = [] as const;

/** Holds the session's one socket, and applies its events to the query cache. */
export function useLiveConnection(): void {
  const apiUrl = useApiUrl();
  const queryClient = useQueryClient();
  const { token, studentIds } = useSession();
  const connection = useRef<LiveConnection>(null);

  // On mount, these two run before the connection exists. Its handshake makes the first join.
  useSyncTrigger(() => connection.current?.rejoin());
  useEffect(() => void connection.current?.rejoin(), [studentIds]);

  useEffect(() => {
    const scheduler = createRefetchScheduler(queryClient);
    connection.current = openLiveConnection({
      apiUrl,
      token,
      handlers: createRecordEventHandlers(queryClient, scheduler),
      onRefetchNeeded: () => scheduler.schedule(ALL_QUERIES_KEY),
    });
    return () => {
      connection.current?.close();
      connection.current = null;
      scheduler.cancel();
    };
  }, [apiUrl, token, queryClient]);
}

import { useCallback, useEffect, useRef } from 'react';

import { endServerSession } from '../api/endServerSession';
import { clearReadReceipts } from '../api/notifications/readReceipts';
import { clearStoredQueryCache } from '../api/queryCache';
import { useApiUrl, useServices } from '../context/ServicesContext';
import type { SessionStore } from '../context/sessionStore';
import type { Services } from '../services/types';
import { useSyncTrigger } from './useSyncTrigger';

const RETRY_DELAY_MS = 60_000;

/**
 * Deletes a session's data from the device at sign-out, and ends the session on the server as
 * soon as the server answers. A signed-out launch repeats both, in case they were interrupted.
 */
export function useSignOutCleanup(store: SessionStore, isSignedOut: boolean): void {
  const services = useServices();
  const apiUrl = useApiUrl();
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const endServerSessions = useCallback(
    async function attempt(): Promise<void> {
      const isComplete = await endStoredSessions(store, services, apiUrl).catch(() => false);
      clearTimeout(retryTimer.current);
      if (!isComplete) retryTimer.current = setTimeout(attempt, RETRY_DELAY_MS);
    },
    [store, services, apiUrl],
  );

  useEffect(() => {
    if (!isSignedOut) return;
    void Promise.allSettled([
      store.endCurrentSession().then(endServerSessions),
      clearStoredQueryCache(services.storage),
      clearReadReceipts(services.storage),
      services.studentPhotos.clear(),
      services.temporaryFiles.clear(),
      services.push.unregister(),
    ]);
  }, [isSignedOut, store, services, endServerSessions]);

  useSyncTrigger(endServerSessions);

  useEffect(() => () => clearTimeout(retryTimer.current), []);
}

/** Resolves to true if the server has ended every session that has ended on the device. */
async function endStoredSessions(
  store: SessionStore,
  services: Services,
  apiUrl: string,
): Promise<boolean> {
  const endedTokens = await store.readEndedTokens();
  const results = await Promise.allSettled(
    endedTokens.map(async ({ sessionId, token, studentId }) => {
      await endServerSession({ apiUrl, services, token, studentId });
      await store.removeToken(sessionId);
    }),
  );
  return results.every(({ status }) => status === 'fulfilled');
}

import { useEffect, useMemo } from 'react';

import { endServerSession } from '../api/endServerSession';
import { clearReadReceipts } from '../api/notifications/readReceipts';
import { clearStoredQueryCache } from '../api/queryCache';
import { createRetryingTask, runAll } from '../api/retryingTask';
import { useApiUrl, useServices } from '../context/ServicesContext';
import type { SessionStore } from '../context/sessionStore';
import type { Services } from '../services/types';
import { usePeriodicSync } from './usePeriodicSync';

/**
 * Deletes a session's data from the device at sign-out, and ends the session on the server as
 * soon as the server answers. A signed-out launch repeats both, in case they were interrupted.
 */
export function useSignOutCleanup(store: SessionStore, isSignedOut: boolean): void {
  const services = useServices();
  const apiUrl = useApiUrl();
  const logoutTask = useMemo(
    () => createRetryingTask(services.clock, () => endServerSessions(store, services, apiUrl)),
    [store, services, apiUrl],
  );

  useEffect(() => {
    if (!isSignedOut) return;
    void Promise.allSettled([
      store.endCurrentSession().then(logoutTask.run),
      clearStoredQueryCache(services.storage),
      clearReadReceipts(services.storage),
      services.studentPhotos.clear(),
      services.temporaryFiles.clear(),
      services.push.unregister(),
    ]);
  }, [isSignedOut, store, services, logoutTask]);

  usePeriodicSync(logoutTask.run);
}

/** Ends on the server every session that has ended on the device. */
async function endServerSessions(store: SessionStore, services: Services, apiUrl: string) {
  const endedTokens = await store.readEndedTokens();
  await runAll(
    endedTokens.map(async ({ sessionId, token, studentId }) => {
      await endServerSession({ apiUrl, services, token, studentId });
      await store.removeToken(sessionId);
    }),
  );
}

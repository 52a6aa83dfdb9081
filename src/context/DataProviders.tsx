import type { ReactNode } from 'react';

import { ExamSyncProvider } from './ExamSyncProvider';
import { QueryCacheProvider } from './QueryCacheProvider';
import { useSessionState } from './SessionContext';
import { SessionProvider } from './SessionProvider';

/** Renders `children` once the stored session and its cache have been read. */
export function DataProviders({ children }: { children: ReactNode }) {
  return (
    <SessionProvider>
      <SessionScope>{children}</SessionScope>
    </SessionProvider>
  );
}

/** Remounts for each session, so that no state passes from one user to the next. */
function SessionScope({ children }: { children: ReactNode }) {
  const state = useSessionState();
  if (state.status === 'loading') return null;

  const sessionId = state.status === 'signedIn' ? state.session.id : null;
  return (
    <QueryCacheProvider key={sessionId} sessionId={sessionId}>
      <ExamSyncProvider>{children}</ExamSyncProvider>
    </QueryCacheProvider>
  );
}

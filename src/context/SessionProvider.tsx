import { type Dispatch, type ReactNode, useEffect, useMemo, useReducer } from 'react';

import { createApiClient } from '../api/client';
import { useSignOutCleanup } from '../hooks/useSignOutCleanup';
import type { IdGenerator } from '../services/types';
import { useApiUrl, useServices } from './ServicesContext';
import {
  ApiContext,
  type SessionActions,
  SessionActionsContext,
  SessionStateContext,
} from './SessionContext';
import { reduceSession, type SessionAction } from './sessionReducer';
import { createSessionStore, type SessionStore } from './sessionStore';

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const apiUrl = useApiUrl();
  const [state, dispatch] = useReducer(reduceSession, { status: 'loading' });
  const { id: sessionId, token } = state.status === 'signedIn' ? state.session : {};

  const store = useMemo(() => createSessionStore(services), [services]);
  const actions = useMemo(
    () => createSessionActions(dispatch, store, services.ids, sessionId),
    [store, services, sessionId],
  );
  const api = useMemo(
    () =>
      createApiClient({
        apiUrl,
        token,
        onErrorResponse({ code, details }) {
          if (code === 'session_expired') actions.signOut('sessionExpired');
          if (code === 'inactive' && details.studentId)
            actions.deactivateStudent(details.studentId);
        },
      }),
    [apiUrl, token, actions],
  );

  useEffect(() => {
    if (state.status === 'loading') void actions.restoreSession();
  }, [state.status, actions]);

  useEffect(() => {
    if (state.status !== 'signedIn') return;
    store.updateCurrentSession(state.session, state.selection).catch(console.warn);
  }, [state, store]);

  useSignOutCleanup(store, state.status === 'signedOut');

  return (
    <SessionStateContext value={state}>
      <SessionActionsContext value={actions}>
        <ApiContext value={api}>{children}</ApiContext>
      </SessionActionsContext>
    </SessionStateContext>
  );
}

function createSessionActions(
  dispatch: Dispatch<SessionAction>,
  store: SessionStore,
  ids: IdGenerator,
  sessionId: string | undefined,
): SessionActions {
  return {
    async restoreSession() {
      try {
        const stored = await store.readCurrentSession();
        dispatch(stored ? { type: 'signedIn', ...stored } : { type: 'noSessionStored' });
      } catch {
        dispatch({ type: 'storageFailed' });
      }
    },
    async signIn(issuedSession) {
      const session = { ...issuedSession, id: ids.generateUuid() };
      await store.startSession(session);
      dispatch({ type: 'signedIn', session });
    },
    signOut: (notice) => dispatch({ type: 'signedOut', sessionId, notice }),
    addStudent: (studentId) => dispatch({ type: 'studentAdded', sessionId, studentId }),
    removeStudent: (studentId) => dispatch({ type: 'studentRemoved', sessionId, studentId }),
    deactivateStudent: (studentId) =>
      dispatch({ type: 'studentDeactivated', sessionId, studentId }),
    selectStudent: (studentId) => dispatch({ type: 'studentSelected', sessionId, studentId }),
    selectFamily: () => dispatch({ type: 'familySelected', sessionId }),
  };
}

import { createContext } from 'react';

import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type { Session, SessionState, SignedInState, SignOutNotice } from './sessionReducer';
import { useRequiredContext } from './useRequiredContext';

export type { Session } from './sessionReducer';

export interface SessionActions {
  /** Reads the stored session again, after the state was `unreadable`. */
  restoreSession(): Promise<void>;
  /** Stores the session that the server issued and makes it current. */
  signIn(session: Schemas['SessionResponse']): Promise<void>;
  signOut(notice?: SignOutNotice): void;
  addStudent(studentId: string): void;
  removeStudent(studentId: string): void;
  deactivateStudent(studentId: string): void;
  selectStudent(studentId: string): void;
  selectFamily(): void;
}

export const SessionStateContext = createContext<SessionState | null>(null);
export const SessionActionsContext = createContext<SessionActions | null>(null);
export const ApiContext = createContext<ApiClient | null>(null);

export function useSessionState(): SessionState {
  return useRequiredContext(SessionStateContext, 'SessionProvider');
}

export function useSignedInState(): SignedInState {
  const state = useSessionState();
  if (state.status !== 'signedIn') {
    throw new Error(`Expected session status "signedIn", found "${state.status}".`);
  }
  return state;
}

export function useSession(): Session {
  return useSignedInState().session;
}

export function useOptionalSession(): Session | null {
  const state = useSessionState();
  return state.status === 'signedIn' ? state.session : null;
}

export function useSessionActions(): SessionActions {
  return useRequiredContext(SessionActionsContext, 'SessionProvider');
}

/** The client sends the current session's token, if there is one. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'SessionProvider');
}

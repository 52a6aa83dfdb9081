import { createSerialQueue } from '../services/serialQueue';
import { createStoredValue } from '../services/storedValue';
import type { Services } from '../services/types';
import type { Selection, Session } from './sessionReducer';

interface CurrentSessionRecord {
  session: Omit<Session, 'token'>;
  selection?: Selection;
}

interface StoredToken {
  sessionId: string;
  token: string;
  /** The signed-in student, whose queued submissions the token can send. Null for a parent. */
  studentId: string | null;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/**
 * The keychain holds tokens, and ordinary storage holds the record of the current session.
 * A token that the record does not name belongs to a session that has ended on this device and
 * must still be ended on the server. That covers a sign-out while offline, and a reinstall, which
 * deletes the record and keeps the keychain.
 */
export function createSessionStore({
  storage,
  secureStorage,
}: Pick<Services, 'storage' | 'secureStorage'>) {
  const record = createStoredValue<CurrentSessionRecord>(storage, 'hessa.session');
  const tokens = createStoredValue<StoredToken[]>(secureStorage, 'hessa.tokens');
  const readTokens = async () => (await tokens.read()) ?? [];

  // Operations span both stores and rewrite the token list, so they run one at a time.
  const enqueueOperation = createSerialQueue();

  return {
    readCurrentSession: () =>
      enqueueOperation(async () => {
        const current = await record.read();
        if (!current) return null;
        const stored = (await readTokens()).find((item) => item.sessionId === current.session.id);
        if (!stored) return null;
        return { ...current, session: { ...current.session, token: stored.token } };
      }),

    startSession: ({ token, ...session }: Session) =>
      enqueueOperation(async () => {
        const studentId = session.role === 'student' ? (session.studentIds[0] ?? null) : null;
        await tokens.write([...(await readTokens()), { sessionId: session.id, token, studentId }]);
        await record.write({ session });
      }),

    updateCurrentSession: ({ token: _token, ...session }: Session, selection: Selection) =>
      enqueueOperation(() => record.write({ session, selection })),

    endCurrentSession: () => enqueueOperation(() => record.remove()),

    readEndedTokens: () =>
      enqueueOperation(async () => {
        const currentSessionId = (await record.read())?.session.id;
        return (await readTokens()).filter(({ sessionId }) => sessionId !== currentSessionId);
      }),

    removeToken: (sessionId: string) =>
      enqueueOperation(async () => {
        const remaining = (await readTokens()).filter((item) => item.sessionId !== sessionId);
        await (remaining.length > 0 ? tokens.write(remaining) : tokens.remove());
      }),
  };
}

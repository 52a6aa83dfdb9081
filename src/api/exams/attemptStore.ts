import { createObservableValue } from '../../services/observableValue';
import { createSerialQueue } from '../../services/serialQueue';
import { createStoredValue } from '../../services/storedValue';
import type { KeyValueStorage } from '../../services/types';
import { type LocalAttempt, mergeAttemptLists } from './localAttempt';

export interface AttemptStoreState {
  attempts: LocalAttempt[];
  /** True while the attempts in memory could not be read from storage or written to it. */
  hasStorageFailed: boolean;
}

export type AttemptStore = ReturnType<typeof createAttemptStore>;

const storesByStorage = new WeakMap<KeyValueStorage, Map<string, AttemptStore>>();

/**
 * Returns the student's only store. An ended session can still be sending its submissions when
 * the student signs in again, and two stores would overwrite each other's changes.
 */
export function getAttemptStore(storage: KeyValueStorage, studentId: string): AttemptStore {
  const stores = storesByStorage.get(storage) ?? new Map<string, AttemptStore>();
  const store = stores.get(studentId) ?? createAttemptStore(storage, studentId);
  storesByStorage.set(storage, stores.set(studentId, store));
  return store;
}

/** Changes apply in memory at once, so an exam continues when the storage fails. */
function createAttemptStore(storage: KeyValueStorage, studentId: string) {
  const key = `hessa.attempts.${studentId}`;
  const stored = createStoredValue<LocalAttempt[]>(storage, key);
  const state = createObservableValue<AttemptStoreState>({ attempts: [], hasStorageFailed: false });
  const getAttempts = () => state.get().attempts;

  /** What the storage holds, or null until it has been read. */
  let storedAttempts: LocalAttempt[] | null = null;
  const enqueueOperation = createSerialQueue();

  async function readAttempts(): Promise<void> {
    storedAttempts = (await stored.read()) ?? [];
    state.set({ ...state.get(), attempts: mergeAttemptLists(storedAttempts, getAttempts()) });
  }

  async function writeAttempts(): Promise<void> {
    // A write before a successful read would erase the attempts of an earlier launch.
    if (storedAttempts === null) await readAttempts();
    const attempts = getAttempts();
    if (attempts === storedAttempts) return;
    await (attempts.length > 0 ? stored.write(attempts) : stored.remove());
    storedAttempts = attempts;
  }

  function setStorageFailed(hasStorageFailed: boolean): void {
    if (hasStorageFailed === state.get().hasStorageFailed) return;
    state.set({ ...state.get(), hasStorageFailed });
  }

  /** Reads the storage if it has not been read, and writes any change. Never rejects. */
  function syncStorage(): Promise<void> {
    return enqueueOperation(writeAttempts).then(
      () => setStorageFailed(false),
      () => setStorageFailed(true),
    );
  }

  function setAttempts(attempts: LocalAttempt[]): void {
    state.set({ ...state.get(), attempts });
    void syncStorage();
  }

  return {
    getState: state.get,
    subscribe: state.subscribe,
    syncStorage,
    getAttempts,
    findAttempt: (attemptId: string) => getAttempts().find(({ id }) => id === attemptId),
    addAttempt: (attempt: LocalAttempt) => setAttempts([...getAttempts(), attempt]),
    updateAttempt: (attemptId: string, update: (attempt: LocalAttempt) => LocalAttempt) =>
      setAttempts(getAttempts().map((item) => (item.id === attemptId ? update(item) : item))),
    removeAttempt: (attemptId: string) =>
      setAttempts(getAttempts().filter(({ id }) => id !== attemptId)),
  };
}

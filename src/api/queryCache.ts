import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../services/types';
import { hasErrorCode } from './errors';
import { isStudentKey } from './queryKeys';

const STORAGE_KEY = 'hessa.queryCache';
/**
 * Raise this when a cached response changes shape. A cache of another version is discarded
 * instead of migrated, because it holds only copies of what the server has.
 */
const FORMAT_VERSION = 1;
const STALE_TIME_MS = 30_000;
/** About twice what is prefetched for 12 enrolments. Each browsed week or month adds a response. */
const MAX_STORED_STUDENT_QUERIES = 400;

export interface QueryCache {
  queryClient: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Allows writes to storage until the returned function is called. */
  enableWrites(): () => void;
}

/** Creates the cache of one session. It restores only what the same session stored. */
export function createQueryCache(storage: KeyValueStorage, sessionId: string | null): QueryCache {
  let isWritable = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can be due after a sign-out has cleared the storage.
      setItem: (key, value) => (isWritable ? storage.setItem(key, value) : undefined),
    },
  });

  return {
    queryClient: createQueryClient(),
    persistOptions: {
      persister,
      buster: `${FORMAT_VERSION}:${sessionId}`,
      maxAge: Infinity,
      dehydrateOptions: {
        // The default drops a query whose last refetch failed, although it still has data.
        shouldDehydrateQuery: (query) => query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    },
    enableWrites() {
      isWritable = true;
      return () => {
        isWritable = false;
      };
    },
  };
}

export function clearStoredQueryCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

function serializeCache({ clientState, ...client }: PersistedClient): string {
  const sharedQueries = clientState.queries.filter(({ queryKey }) => !isStudentKey(queryKey));
  const studentQueries = clientState.queries
    .filter(({ queryKey }) => isStudentKey(queryKey))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_STORED_STUDENT_QUERIES);
  // A stored error would make the next launch report a failure before it has sent a request.
  const queries = [...sharedQueries, ...studentQueries].map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...clientState, queries } });
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        // An offline request fails instead of pausing, so that pull to refresh ends.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        // iOS fails the first request on a connection that closed while the app was suspended.
        retry: (failureCount, error) =>
          failureCount === 0 && hasErrorCode(error, 'network') && onlineManager.isOnline(),
        retryDelay: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

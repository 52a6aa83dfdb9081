import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

/** One write by a teacher can emit several events. Those within this window share a refetch. */
const BATCH_WINDOW_MS = 200;

export interface RefetchScheduler {
  /** Refetches the open screens' queries under each key prefix, and marks the others stale. */
  schedule(...queryKeys: QueryKey[]): void;
  cancel(): void;
}

export function createRefetchScheduler(queryClient: QueryClient): RefetchScheduler {
  const pendingKeys = new Map<string, QueryKey>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refetchPendingKeys(): void {
    timer = undefined;
    pendingKeys.forEach((queryKey) => refetchQueries(queryClient, queryKey));
    pendingKeys.clear();
  }

  return {
    schedule(...queryKeys) {
      for (const queryKey of queryKeys) pendingKeys.set(hashKey(queryKey), queryKey);
      timer ??= setTimeout(refetchPendingKeys, BATCH_WINDOW_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}

function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  const runningQueries = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  // Invalidation does not restart a first load, whose response can predate the change.
  for (const query of runningQueries.filter(({ state }) => state.data === undefined)) {
    query.promise
      ?.then(() => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }))
      .catch(() => undefined);
  }
  void queryClient.invalidateQueries({ queryKey });
}

import { type InfiniteData, infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';

import { type ApiClient, getResponseData } from '../client';
import { queryKeys } from '../queryKeys';
import { applyReadReceipt } from './applyReadReceipt';
import type { ReadReceipt, ReadReceiptQueue } from './readReceipts';
import type { InboxPage } from './types';

type CachedInbox = InfiniteData<InboxPage>;

/** The notifications of `studentId`, or of every linked student, newest first. */
export function getInboxQuery(api: ApiClient, receipts: ReadReceiptQueue, studentId?: string) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.notifications, studentId ?? 'all'],
    queryFn: async ({ pageParam }) => {
      const query = { studentId, cursor: pageParam ?? undefined };
      const page = await getResponseData(api.GET('/notifications', { params: { query } }));
      // Without the unsent receipts, a refetch would turn a read item unread again.
      const [readPage = page] = (await receipts.getPending()).reduce(applyReadReceipt, [page]);
      return readPage;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function markReadInCache(queryClient: QueryClient, receipt: ReadReceipt): void {
  updateInboxes(queryClient, (inbox) => ({
    ...inbox,
    pages: applyReadReceipt(inbox.pages, receipt),
  }));
}

/** A refetch requests every cached page in turn, so only the first outlives the inbox screen. */
export function dropOlderInboxPages(queryClient: QueryClient): void {
  updateInboxes(queryClient, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

function updateInboxes(queryClient: QueryClient, update: (inbox: CachedInbox) => CachedInbox) {
  const queries = queryClient.getQueryCache().findAll({ queryKey: queryKeys.notifications });
  for (const { queryKey, state } of queries) {
    // A local change is not a refresh, so "Last updated" keeps its time.
    queryClient.setQueryData<CachedInbox>(queryKey, (inbox) => inbox && update(inbox), {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

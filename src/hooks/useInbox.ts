import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { getInboxQuery } from '../api/notifications/inboxQuery';
import type { InboxPage } from '../api/notifications/types';
import { useApi } from '../context/SessionContext';
import { useReadReceipts } from './useReadReceipts';

interface InboxOptions {
  /** By default, the inbox holds the notifications of every linked student. */
  studentId?: string;
  isEnabled?: boolean;
}

export function useInbox({ studentId, isEnabled = true }: InboxOptions = {}) {
  return useInfiniteQuery({
    ...getInboxQuery(useApi(), useReadReceipts().queue, studentId),
    enabled: isEnabled,
    select: joinPages,
  });
}

function joinPages({ pages }: InfiniteData<InboxPage>) {
  return {
    items: pages.flatMap((page) => page.items),
    unreadCount: pages[0]?.unreadCount ?? 0,
    unreadCounts: pages[0]?.unreadCounts ?? {},
  };
}

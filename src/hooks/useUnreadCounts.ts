import { useInbox } from './useInbox';

/** The number of unread notifications, by student id. */
export function useUnreadCounts(): Record<string, number> {
  return useInbox().data?.unreadCounts ?? {};
}

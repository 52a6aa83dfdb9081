import type { InboxItem } from '../api/notifications/types';
import { useInbox } from './useInbox';

const RECENT_ITEM_COUNT = 3;

/** The newest notifications of `studentId`, or of every linked student. */
export function useRecentNotifications(studentId?: string): InboxItem[] {
  const inbox = useInbox();
  const items = (inbox.data?.items ?? []).filter(
    (item) => studentId === undefined || item.studentId === studentId,
  );
  // The siblings' notifications can fill the first page. Only then is a second request needed.
  const isIncomplete = items.length < RECENT_ITEM_COUNT && inbox.hasNextPage;
  const studentItems = useInbox({ studentId, isEnabled: isIncomplete }).data?.items;

  return (isIncomplete && studentItems ? studentItems : items).slice(0, RECENT_ITEM_COUNT);
}

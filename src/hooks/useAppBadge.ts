import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useInbox } from './useInbox';
import { usePushPermission } from './usePushPermission';

/** Keeps the app icon's badge equal to the unread count. */
export function useAppBadge(): void {
  const { push } = useServices();
  const { data, dataUpdatedAt } = useInbox();
  const isPermitted = usePushPermission().status === 'granted';
  const unreadCount = data?.unreadCount;

  // A background push also sets the badge, so each refetch sets it even if the count is the same.
  useEffect(() => {
    if (isPermitted && unreadCount !== undefined) {
      push.setBadgeCount(unreadCount).catch(console.warn);
    }
  }, [push, isPermitted, unreadCount, dataUpdatedAt]);
}

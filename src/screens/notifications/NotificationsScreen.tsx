import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { dropOlderInboxPages } from '../../api/notifications/inboxQuery';
import type { InboxItem } from '../../api/notifications/types';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { useInbox } from '../../hooks/useInbox';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { NotificationRow } from './NotificationRow';
import { useNotificationTimes } from './useNotificationTimes';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useInbox();
  const { getDate, formatDay, formatClockTime } = useNotificationTimes();

  useEffect(() => () => dropOlderInboxPages(queryClient), [queryClient]);

  function groupByDay(items: InboxItem[]) {
    const sections = new Map<string, { key: string; title: string; data: InboxItem[] }>();
    for (const item of items) {
      const key = getDate(item);
      const section = sections.get(key) ?? { key, title: formatDay(item), data: [] };
      section.data.push(item);
      sections.set(key, section);
    }
    return [...sections.values()];
  }

  async function loadNextPage() {
    // Requesting a page cancels a refetch in progress, which would lose the newest items.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <Screen
      header={<StackHeader title={t('notifications.title')} trailing={<ReadAllButton />} />}
      isScrollable={false}
      testID="notifications-screen"
    >
      <QueryState
        query={query}
        skeleton={<InboxSkeleton />}
        offlineMessage={t('notifications.notCached')}
      >
        {({ items }) => (
          <GroupedList
            sections={groupByDay(items)}
            getItemKey={(item) => item.id}
            renderItem={(item) => (
              <NotificationRow item={item} timeLabel={formatClockTime(item)} hasEnrolmentLabel />
            )}
            emptyState={
              <EmptyState
                icon="notifications-outline"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
            onEndReached={loadNextPage}
            isLoadingMore={query.isFetchingNextPage}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ReadAllButton() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { markRead } = useReadReceipts();
  const inbox = useInbox().data;
  const newestItem = inbox?.items[0];
  if (!newestItem || inbox.unreadCount === 0) return null;

  const markAllRead = () => {
    haptics.playSuccess();
    markRead({ notificationId: null, through: newestItem.createdAt });
  };
  return <TextButton label={t('notifications.readAll')} onPress={markAllRead} />;
}

function InboxSkeleton() {
  return (
    <>
      <Skeleton width={72} height={20} />
      <ListSkeleton rowCount={2} hasLeading />
      <Skeleton width={96} height={20} />
      <ListSkeleton rowCount={4} hasLeading />
    </>
  );
}

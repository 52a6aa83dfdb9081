import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isConnectionError } from '../api/errors';
import { spacing } from '../config/spacing';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { LastUpdatedBanner, type StaleReason } from './LastUpdatedBanner';

const SLOW_READ_MS = 3000;

/** The part of a query result that decides what a screen shows. */
export interface QueryResult<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders each state of a read. Cached data is never replaced by a skeleton or an error. */
export function QueryState<Data>({
  query,
  skeleton,
  offlineMessage,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || isConnectionError(query.error);
  const isSlow = useDelayedFlag(query.isFetching, SLOW_READ_MS);
  const retryAction = { label: t('common.tryAgain'), onPress: () => void query.refetch() };

  if (query.data !== undefined) {
    const reason = getStaleReason({ isOffline, hasFailed: Boolean(query.error), isSlow });
    return (
      <>
        {reason && (
          <LastUpdatedBanner
            reason={reason}
            updatedAt={query.dataUpdatedAt}
            onRetry={retryAction.onPress}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (isOffline || query.error) {
    // With large text, the button would be out of reach in a `Screen` that does not scroll.
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.failure}>
        {isOffline ? (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={t('common.noConnection')}
            message={offlineMessage ?? t('common.nothingCached')}
            action={retryAction}
          />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('common.loadFailedTitle')}
            message={t('common.loadFailedMessage')}
            action={retryAction}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

function getStaleReason(state: {
  isOffline: boolean;
  hasFailed: boolean;
  isSlow: boolean;
}): StaleReason | null {
  if (state.isOffline) return 'noConnection';
  if (state.hasFailed) return 'refreshFailed';
  return state.isSlow ? 'slowConnection' : null;
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1 },
  skeleton: { gap: spacing.md },
});

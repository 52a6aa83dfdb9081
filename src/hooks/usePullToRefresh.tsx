import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from './useTheme';

export type RefreshHandler = () => Promise<unknown>;

/** The `refreshControl` of a scroll view. It spins for a pull only, not for background refetches. */
export function usePullToRefresh(onRefresh?: RefreshHandler) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
    />
  );
}

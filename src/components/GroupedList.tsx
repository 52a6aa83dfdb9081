import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';

import { spacing } from '../config/spacing';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh, type RefreshHandler } from '../hooks/usePullToRefresh';
import { useTheme } from '../hooks/useTheme';
import { GroupedCell } from './GroupedCell';
import { SectionTitle } from './SectionTitle';

export interface GroupedListSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

interface GroupedListProps<Item> {
  sections: readonly GroupedListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  getItemKey: (item: Item) => string;
  header?: ReactNode;
  emptyState?: ReactElement;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

/** A virtualised list of cards, for use in a `Screen` with `isScrollable={false}`. */
export function GroupedList<Item>({
  sections,
  renderItem,
  getItemKey,
  header,
  emptyState,
  onRefresh,
  onEndReached,
  isLoadingMore = false,
}: GroupedListProps<Item>) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <View style={styles.container}>
      <SectionList<Item, GroupedListSection<Item>>
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={getItemKey}
        renderItem={({ item, index, section }) => (
          <GroupedCell index={index} rowCount={section.data.length}>
            {renderItem(item)}
          </GroupedCell>
        )}
        renderSectionHeader={({ section }) =>
          section.title ? <SectionTitle title={section.title} /> : null
        }
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        // The default renders 10 screens of rows in each direction.
        windowSize={5}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          isLoadingMore ? <ActivityIndicator color={colors.textSecondary} /> : null
        }
        refreshControl={refreshControl}
        onEndReached={onEndReached}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xs }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's padding, which puts the scroll indicator at the screen edge.
  container: { flex: 1, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  sectionFooter: { height: spacing.md },
});

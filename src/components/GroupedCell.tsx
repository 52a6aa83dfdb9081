import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';

interface GroupedCellProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row's part of a card, so that a virtualised list can mount the rows independently. */
export function GroupedCell({ index, rowCount, children }: GroupedCellProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.card },
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
  separator: { height: 1, marginHorizontal: spacing.lg },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/spacing';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** With large text, `trailing` moves below the title instead of being truncated beside it. */
export function TabHeader({ title, trailing }: TabHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <HeaderBar>
      <View style={[styles.row, isLargeText && styles.wrapped]}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
  title: { maxWidth: '80%' },
  trailing: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

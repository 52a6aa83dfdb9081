import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/spacing';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps) {
  return (
    <HeaderBar>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '80%' },
  trailing: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/spacing';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <View style={[styles.row, !action && styles.withoutAction]}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  withoutAction: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { flex: 1 },
});

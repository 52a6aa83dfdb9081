import { StyleSheet } from 'react-native';

import { spacing } from '../config/spacing';
import { AppText } from './AppText';

/** The only row of a `ListSection` that has no items. */
export function EmptyRow({ message }: { message: string }) {
  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.row}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
});

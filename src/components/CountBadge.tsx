import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.badge }]}>
      <AppText variant="label" weight="semibold" color="onBadge" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});

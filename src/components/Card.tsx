import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { shadows } from '../config/colors';
import { radii, spacing } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { Touchable } from './Touchable';

export interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, accessibilityLabel, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const props = {
    ...viewProps,
    'aria-label': accessibilityLabel,
    style: [styles.card, { backgroundColor: colors.card }, style],
  };
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} />
  ) : (
    <View {...props} accessible={accessibilityLabel !== undefined} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, boxShadow: shadows.card },
});

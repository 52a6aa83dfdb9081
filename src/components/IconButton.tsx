import { StyleSheet, View } from 'react-native';

import { shadows, type ForegroundColor } from '../config/colors';
import { radii, sizes } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { DISABLED_OPACITY, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'card' | 'plain';
  color?: ForegroundColor;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'card',
  color = 'text',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'card' && { backgroundColor: colors.card, boxShadow: shadows.card },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: -2, end: -2 },
  disabled: { opacity: DISABLED_OPACITY },
});

import { StyleSheet } from 'react-native';

import type { ForegroundColor } from '../config/colors';
import { sizes, spacing } from '../config/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { DISABLED_OPACITY, Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ForegroundColor;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isDisabled = false,
  accessibilityLabel = label,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});

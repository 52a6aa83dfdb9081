import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getToneColors, type Tone } from '../config/colors';
import { radii, sizes, spacing } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'warning', icon = 'alert-circle', action }: BannerProps) {
  const { colors } = useTheme();

  // iOS does not announce the `alert` role.
  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View style={[styles.banner, { backgroundColor: getToneColors(colors, tone).background }]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText role="alert" variant="caption" weight="medium" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="caption" weight="semibold" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: sizes.touchTarget, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});

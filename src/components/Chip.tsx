import { StyleSheet, View } from 'react-native';

import { getToneColors, heroColors, type Tone } from '../config/colors';
import { radii, spacing } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone | 'hero';
  icon?: IconName;
}

export function Chip({ label, tone = 'primary', icon }: ChipProps) {
  const { colors } = useTheme();
  const foreground = tone === 'hero' ? 'onHero' : tone;
  const backgroundColor =
    tone === 'hero' ? heroColors.chip : getToneColors(colors, tone).background;

  // The outer row keeps the chip at its content's width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="label" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});

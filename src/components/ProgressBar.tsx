import { StyleSheet, View } from 'react-native';

import { heroColors, type Tone } from '../config/colors';
import { radii } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';

interface ProgressBarProps {
  percentage: number;
  accessibilityLabel: string;
  tone?: Tone;
  isOnHero?: boolean;
}

export function ProgressBar({
  percentage,
  accessibilityLabel,
  tone = 'primary',
  isOnHero = false,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const value = Math.round(Math.min(100, Math.max(0, percentage)));
  const fillColor = isOnHero ? heroColors.progress : colors[tone];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: isOnHero ? heroColors.track : colors.fill }]}
    >
      <View style={[styles.bar, { width: `${value}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});

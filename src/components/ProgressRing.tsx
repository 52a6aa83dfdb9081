import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { heroColors } from '../config/colors';
import { useFormat } from '../hooks/useFormat';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

interface ProgressRingProps extends PropsWithChildren {
  percentage: number | null;
  size?: number;
  isOnHero?: boolean;
  accessibilityLabel?: string;
}

export function ProgressRing({
  percentage,
  size = 76,
  isOnHero = false,
  accessibilityLabel,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const { formatPercentage } = useFormat();
  const strokeWidth = Math.round(size * 0.09);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const fontSize = Math.round(size * 0.235);

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={isOnHero ? heroColors.track : colors.fill} />
        {percentage ? (
          <Circle
            {...circleProps}
            stroke={isOnHero ? heroColors.progress : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percentage) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      {children ?? (
        <AppText
          weight="semibold"
          color={isOnHero ? 'onHero' : 'text'}
          maxFontSizeMultiplier={1.1}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.5) }}
        >
          {formatPercentage(percentage)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});

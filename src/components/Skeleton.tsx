import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { ListSection } from './ListSection';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = 8 }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.fill },
        !isMotionReduced && pulseAnimation,
      ]}
    />
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  hasLeading?: boolean;
}

export function ListSkeleton({ rowCount = 3, hasLeading = false }: ListSkeletonProps) {
  return (
    <ListSection>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasLeading && <Skeleton width={40} height={40} radius={radii.tile} />}
          <View style={styles.lines}>
            <Skeleton width="65%" height={16} />
            <Skeleton width="35%" height={12} />
          </View>
          <Skeleton width={52} height={20} />
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});

import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../config/spacing';
import { DAYS_PER_WEEK } from '../../utils/dates';

export function ScheduleSkeleton() {
  return (
    <>
      <Card style={styles.grid}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <View key={index} style={styles.column}>
            <Skeleton width={26} height={12} />
            <Skeleton width={28} height={28} radius={radii.pill} />
            <Skeleton width="100%" height={96} radius={radii.tile} />
          </View>
        ))}
      </Card>
      <ListSkeleton hasLeading />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.xs, padding: spacing.md },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
});

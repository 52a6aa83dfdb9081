import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../config/spacing';

export function SummarySkeleton() {
  return (
    <>
      <Skeleton height={124} radius={radii.hero} />
      <View style={styles.figures}>
        <FigureSkeleton />
        <FigureSkeleton />
      </View>
      <ListSkeleton rowCount={1} hasLeading />
    </>
  );
}

function FigureSkeleton() {
  return (
    <Card style={styles.figure}>
      <Skeleton width="80%" height={24} />
      <Skeleton width="55%" height={28} />
      <Skeleton width="70%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.md },
  figure: { flex: 1, gap: spacing.md },
});

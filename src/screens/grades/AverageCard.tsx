import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GradePage } from '../../api/recordTypes';
import type { GradeKind } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { TrendChart } from './TrendChart';

const trendAppearance = {
  improving: { tone: 'success', icon: 'trending-up' },
  steady: { tone: 'primary', icon: 'remove' },
  declining: { tone: 'warning', icon: 'trending-down' },
} as const;

interface AverageCardProps {
  kind: Exclude<GradeKind, 'overall'>;
  summary: GradePage;
}

export function AverageCard({ kind, summary }: AverageCardProps) {
  const { t } = useTranslation();
  const { formatPercentage } = useFormat();
  const { trendDirection } = summary;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <View style={styles.average}>
          <AppText variant="caption" color="textSecondary">
            {t(`grades.average.${kind}`, { count: summary.gradeCount })}
          </AppText>
          <AppText variant="display">{formatPercentage(summary.averagePercentage)}</AppText>
        </View>
        {trendDirection && (
          <Chip label={t(`grades.trend.${trendDirection}`)} {...trendAppearance[trendDirection]} />
        )}
      </View>
      <TrendChart trend={summary.trend} />
    </Card>
  );
}

export function AverageCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width="40%" height={14} />
      <Skeleton width="28%" height={40} />
      <Skeleton height={132} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  average: { maxWidth: '100%' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FamilyOverview } from '../../api/types';
import { HeroCard } from '../../components/HeroCard';
import { StatRow } from '../../components/StatRow';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';

const MAX_STATS_IN_ONE_ROW = 3;

export function FamilyTotals({ overview }: { overview: FamilyOverview }) {
  const { t } = useTranslation();
  const { formatAmount, formatCurrency } = useFormat();
  const { classCount, weekAbsenceCount, balances } = overview;

  const stats = [
    { value: classCount, label: t('family.classesToday', { count: classCount }) },
    { value: weekAbsenceCount, label: t('family.absencesThisWeek', { count: weekAbsenceCount }) },
    ...balances.map(({ currency, remaining }) => ({
      value: formatAmount(remaining),
      label: t('family.currencyRemaining', { currency: formatCurrency(currency) }),
    })),
  ];

  if (stats.length <= MAX_STATS_IN_ONE_ROW) {
    return (
      <HeroCard>
        <StatRow stats={stats} isOnHero />
      </HeroCard>
    );
  }
  return (
    <HeroCard style={styles.grid}>
      {stats.map((stat) => (
        <View key={stat.label} style={styles.cell}>
          <StatRow stats={[stat]} isOnHero />
        </View>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { flexGrow: 1, minWidth: '50%' },
});

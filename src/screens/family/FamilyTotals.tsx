import { useTranslation } from 'react-i18next';

import type { FamilyOverview } from '../../api/types';
import { HeroCard } from '../../components/HeroCard';
import { StatRow } from '../../components/StatRow';
import { useFormat } from '../../hooks/useFormat';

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

  return (
    <HeroCard>
      <StatRow stats={stats} isOnHero />
    </HeroCard>
  );
}

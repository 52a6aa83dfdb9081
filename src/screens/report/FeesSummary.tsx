import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeeStatement } from '../../api/recordTypes';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EmptyRow } from '../../components/EmptyRow';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { getPaidPercentage, isPositiveAmount } from '../../utils/money';

interface FeesSummaryProps {
  fees: FeeStatement;
}

export function FeesSummary({ fees }: FeesSummaryProps) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormat();
  if (fees.charges.length === 0 && fees.payments.length === 0) {
    return <EmptyRow message={t('fees.emptyMonthTitle')} />;
  }

  return (
    <View style={styles.summary}>
      <View accessible>
        <View style={styles.row}>
          <AppText variant="caption" color="textSecondary">
            {t('fees.totalPaid')}
          </AppText>
          <BalanceChip fees={fees} />
        </View>
        <AppText weight="medium">
          {t('fees.paidOfDue', {
            paid: formatAmount(fees.totalPaid),
            due: formatMoney(fees.totalDue, fees.currency),
          })}
        </AppText>
      </View>
      <ProgressBar
        percentage={getPaidPercentage(fees.totalPaid, fees.totalDue)}
        tone={isPositiveAmount(fees.remaining) ? 'primary' : 'success'}
        accessibilityLabel={t('common.paid')}
      />
    </View>
  );
}

function BalanceChip({ fees }: FeesSummaryProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  if (isPositiveAmount(fees.remaining)) {
    return (
      <Chip tone="warning" label={`${t('common.remaining')} ${formatAmount(fees.remaining)}`} />
    );
  }
  const label = isPositiveAmount(fees.credit)
    ? `${t('common.credit')} ${formatAmount(fees.credit)}`
    : t('common.paid');
  return <Chip tone="success" icon="checkmark-circle" label={label} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

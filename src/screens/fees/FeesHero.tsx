import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeeStatement } from '../../api/recordTypes';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { HeroCard } from '../../components/HeroCard';
import { MoneyText } from '../../components/MoneyText';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getPaidPercentage, isPositiveAmount } from '../../utils/money';

export function FeesHero({ fees }: { fees: FeeStatement }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const hasCredit = isPositiveAmount(fees.credit);

  return (
    <HeroCard style={styles.hero}>
      <View accessible testID="fees-balance">
        <View style={styles.row}>
          <AppText variant="caption" color="onHeroSecondary">
            {t(hasCredit ? 'common.credit' : 'common.remaining')}
          </AppText>
          {!isPositiveAmount(fees.remaining) && (
            <Chip tone="hero" icon="checkmark-circle" label={t('fees.paidInFull')} />
          )}
        </View>
        <MoneyText
          isOnHero
          variant="display"
          amount={hasCredit ? fees.credit : fees.remaining}
          currency={fees.currency}
        />
      </View>
      <ProgressBar
        isOnHero
        percentage={getPaidPercentage(fees.totalPaid, fees.totalDue)}
        accessibilityLabel={t('common.paid')}
      />
      <View style={styles.row}>
        <Total label={t('fees.totalPaid')} value={formatMoney(fees.totalPaid, fees.currency)} />
        <Total
          label={t('fees.totalDue')}
          value={formatMoney(fees.totalDue, fees.currency)}
          isAtEnd={!isLargeText}
        />
      </View>
    </HeroCard>
  );
}

function Total({ label, value, isAtEnd }: { label: string; value: string; isAtEnd?: boolean }) {
  return (
    <View accessible style={isAtEnd && styles.endAligned}>
      <AppText variant="label" color="onHeroSecondary">
        {label}
      </AppText>
      <AppText weight="medium" color="onHero">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
  row: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  endAligned: { flexGrow: 1, alignItems: 'flex-end' },
});

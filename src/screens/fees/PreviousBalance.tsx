import { useTranslation } from 'react-i18next';

import type { FeeStatement } from '../../api/recordTypes';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useFormat } from '../../hooks/useFormat';
import { getAbsoluteAmount, isPositiveAmount } from '../../utils/money';

/** Reconciles the period with Home, which shows the balance of all periods. */
export function PreviousBalance({ fees }: { fees: FeeStatement }) {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormat();
  const previousAmount = getAbsoluteAmount(fees.previousBalance);
  if (!isPositiveAmount(previousAmount)) return null;

  const isPreviousDebt = isPositiveAmount(fees.previousBalance);
  const hasTotalCredit = isPositiveAmount(fees.balance.credit);

  return (
    <ListSection>
      <ListRow
        title={t('fees.previousBalance')}
        subtitle={t(isPreviousDebt ? 'fees.previousDebt' : 'fees.previousCredit')}
        trailing={
          <AppText weight="medium" color={isPreviousDebt ? 'warning' : 'success'}>
            {formatAmount(previousAmount)}
          </AppText>
        }
      />
      <ListRow
        title={t(hasTotalCredit ? 'fees.totalCredit' : 'fees.totalRemaining')}
        subtitle={t('fees.upToMonth', { month: formatMonth(fees.endMonth) })}
        trailing={
          <AppText variant="heading">
            {formatAmount(hasTotalCredit ? fees.balance.credit : fees.balance.remaining)}
          </AppText>
        }
      />
    </ListSection>
  );
}

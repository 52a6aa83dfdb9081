import { useTranslation } from 'react-i18next';

import type { FeeCharge } from '../../api/recordTypes';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { isNegativeAmount } from '../../utils/money';

interface ChargeRowProps {
  charge: FeeCharge;
  showsMonth: boolean;
}

export function ChargeRow({ charge, showsMonth }: ChargeRowProps) {
  const { t } = useTranslation();
  const { formatAmount, formatMonth, joinDetails } = useFormat();
  const isDiscount = isNegativeAmount(charge.amount);

  return (
    <ListRow
      title={charge.description}
      subtitle={joinDetails([
        isDiscount && t('fees.discount'),
        showsMonth && formatMonth(charge.period),
      ])}
      trailing={
        <AppText weight="medium" color={isDiscount ? 'success' : 'text'}>
          {formatAmount(charge.amount)}
        </AppText>
      }
    />
  );
}

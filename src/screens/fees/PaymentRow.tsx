import { useTranslation } from 'react-i18next';

import type { Payment } from '../../api/recordTypes';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';

interface PaymentRowProps {
  payment: Payment;
  currency: string;
  onPress: () => void;
}

export function PaymentRow({ payment, currency, onPress }: PaymentRowProps) {
  const { t } = useTranslation();
  const { formatInstant, formatMoney, joinDetails } = useFormat();
  const { timeZone } = useSelectedStudent().teacher;

  return (
    <ListRow
      leading={<IconTile icon="receipt" tone={payment.isVoid ? 'neutral' : 'success'} />}
      title={formatMoney(payment.amount, currency)}
      subtitle={joinDetails([
        formatInstant(payment.paidAt, timeZone, 'date'),
        t(`fees.method.${payment.method}`),
        t('fees.receiptNumber', { number: payment.receiptNo }),
      ])}
      isStruckThrough={payment.isVoid}
      trailing={payment.isVoid && <Chip tone="danger" label={t('fees.void')} />}
      hasChevron
      onPress={onPress}
      testID="payment-row"
    />
  );
}

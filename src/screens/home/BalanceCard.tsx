import { useTranslation } from 'react-i18next';

import type { StudentSummary } from '../../api/types';
import { MoneyText } from '../../components/MoneyText';
import { useSelectedStudent } from '../../context/StudentsContext';
import { isPositiveAmount } from '../../utils/money';
import { FigureCard } from './FigureCard';

interface BalanceCardProps {
  balance: StudentSummary['balance'];
  onPress: () => void;
}

export function BalanceCard({ balance, onPress }: BalanceCardProps) {
  const { t } = useTranslation();
  const { currency } = useSelectedStudent().teacher;
  const isOwing = isPositiveAmount(balance.remaining);
  const hasCredit = isPositiveAmount(balance.credit);

  return (
    <FigureCard
      icon="wallet"
      tone={isOwing ? 'warning' : 'success'}
      title={t(hasCredit ? 'common.credit' : 'common.remaining')}
      caption={t(isOwing ? 'home.balanceToDate' : 'home.nothingDue')}
      onPress={onPress}
    >
      <MoneyText amount={hasCredit ? balance.credit : balance.remaining} currency={currency} />
    </FigureCard>
  );
}

import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { AppText } from './AppText';

interface MoneyTextProps {
  amount: string;
  currency: string;
  variant?: 'title' | 'display';
  isOnHero?: boolean;
  isStruckThrough?: boolean;
}

export function MoneyText({
  amount,
  currency,
  variant = 'title',
  isOnHero = false,
  isStruckThrough = false,
}: MoneyTextProps) {
  const { formatAmount, formatCurrency, formatMoney } = useFormat();
  return (
    <View accessible aria-label={formatMoney(amount, currency)} style={styles.row}>
      <AppText
        variant={variant}
        color={isOnHero ? 'onHero' : 'text'}
        isStruckThrough={isStruckThrough}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatAmount(amount)}
      </AppText>
      <AppText
        variant={variant === 'display' ? 'caption' : 'label'}
        weight="medium"
        color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}
      >
        {formatCurrency(currency)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});

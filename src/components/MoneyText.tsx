import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { lineHeightRatios, textVariants } from '../config/typography';
import { useFormat } from '../hooks/useFormat';
import { useLocale } from '../hooks/useLocale';
import { AppText } from './AppText';

/** An upper bound, in both fonts, of an amount's width per character over its font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

interface MoneyTextProps {
  amount: string;
  currency: string;
  variant?: 'title' | 'display';
  align?: 'start' | 'center';
  isOnHero?: boolean;
  isStruckThrough?: boolean;
}

/** Fills its parent's width. A wider amount gets a smaller font, and is never truncated. */
export function MoneyText({
  amount,
  currency,
  variant = 'title',
  align = 'start',
  isOnHero = false,
  isStruckThrough = false,
}: MoneyTextProps) {
  const { formatAmount, formatCurrency, formatMoney } = useFormat();
  const { script } = useLocale();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const text = formatAmount(amount);
  const preferredSize =
    textVariants[variant].fontSize * Math.min(fontScale, textVariants[variant].maxScale);
  // The width is 0 before the first layout and on a hidden screen.
  const maxSize = width > 0 ? width / (text.length * CHARACTER_WIDTH_RATIO) : Infinity;

  return (
    <View
      accessible
      aria-label={formatMoney(amount, currency)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.row, align === 'center' && styles.centered]}
    >
      <AppText
        variant={variant}
        color={isOnHero ? 'onHero' : 'text'}
        isStruckThrough={isStruckThrough}
        allowFontScaling={false}
        style={{
          fontSize: Math.floor(Math.min(preferredSize, maxSize)),
          lineHeight: Math.round(preferredSize * lineHeightRatios[script]),
        }}
      >
        {text}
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
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  centered: { justifyContent: 'center' },
});

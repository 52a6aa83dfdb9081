import { StyleSheet, View } from 'react-native';

import { sizes } from '../config/spacing';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText, type AppTextProps } from './AppText';

const emphasizedProps: AppTextProps = { variant: 'heading' };
const secondaryProps: AppTextProps = { variant: 'label', color: 'textSecondary' };

interface RowLabelProps {
  top: string;
  bottom: string;
  emphasis?: 'top' | 'bottom';
}

/** Two short lines at the start of a list row, such as a weekday above its day number. */
export function RowLabel({ top, bottom, emphasis = 'bottom' }: RowLabelProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.label, isLargeText && styles.wide]}>
      <AppText {...(emphasis === 'top' ? emphasizedProps : secondaryProps)}>{top}</AppText>
      <AppText {...(emphasis === 'top' ? secondaryProps : emphasizedProps)} style={styles.bottom}>
        {bottom}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: sizes.touchTarget, alignItems: 'center' },
  wide: { minWidth: 64 },
  bottom: { marginTop: -2 },
});

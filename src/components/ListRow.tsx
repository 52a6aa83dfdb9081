import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityState } from 'react-native';

import { sizes, spacing } from '../config/spacing';
import type { FontWeight } from '../config/typography';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  titleWeight?: FontWeight;
  isStruckThrough?: boolean;
  /** True when `trailing` or a child is a control, which VoiceOver must reach separately. */
  hasControl?: boolean;
  accessibilityLabel?: string;
  accessibilityState?: AccessibilityState;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = false,
  titleWeight = 'medium',
  isStruckThrough = false,
  hasControl = false,
  accessibilityLabel,
  accessibilityState,
  testID,
  children,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      {...(onPress && { onPress: () => onPress() })}
      accessible={!hasControl}
      aria-label={accessibilityLabel}
      accessibilityState={accessibilityState}
      testID={testID}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText
          align="script"
          weight={titleWeight}
          color={isStruckThrough ? 'textSecondary' : 'text'}
          isStruckThrough={isStruckThrough}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" align="script">
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
});

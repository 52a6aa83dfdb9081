import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../config/spacing';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh, type RefreshHandler } from '../hooks/usePullToRefresh';
import { useTheme } from '../hooks/useTheme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The buttons of the bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  testID?: string;
}

export function Screen({
  header,
  footer,
  onRefresh,
  isScrollable = true,
  testID,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already reserves.
      keyboardVerticalOffset={-bottomInset}
      testID={testID}
      style={[styles.screen, { paddingTop: topInset, backgroundColor: colors.background }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: spacing.md + bottomInset,
              backgroundColor: colors.card,
              borderTopColor: colors.border,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  fixedContent: { flex: 1, overflow: 'hidden' },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});

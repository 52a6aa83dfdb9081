import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '../config/colors';
import { radii, spacing } from '../config/spacing';
import { useServices } from '../context/ServicesContext';
import { useRequiredContext } from '../context/useRequiredContext';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 3500;

type ToastTone = 'success' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

interface ToastProps {
  message: string;
  tone: ToastTone;
}

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren) {
  const { haptics } = useServices();
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      if (tone === 'success') haptics.playSuccess();
      else haptics.playError();
      AccessibilityInfo.announceForAccessibility(message);
      setToast({ message, tone });
    },
    [haptics],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, tone }: ToastProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <View style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
        <AppText role="alert" variant="caption" weight="medium" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});

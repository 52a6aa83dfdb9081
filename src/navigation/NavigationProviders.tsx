import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { ToastProvider } from '../components/Toast';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../hooks/useTheme';
import { navigationRef } from './navigationRef';

interface NavigationProvidersProps {
  onReady?: () => void;
  children: ReactNode;
}

/** A sheet renders at `BottomSheetModalProvider`, so that one is inside every other provider. */
export function NavigationProviders({ onReady, children }: NavigationProvidersProps) {
  const { direction } = useLocale();
  const { isDark, colors } = useTheme();

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, card, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card, text, border },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} direction={direction} onReady={onReady}>
      <ToastProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

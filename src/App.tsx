import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { fontAssets } from './config/typography';
import { DataProviders } from './context/DataProviders';
import { type AppEnvironment, ServicesProvider } from './context/ServicesContext';
import { useIsLanguageRestored } from './hooks/useIsLanguageRestored';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';

// The first screen hides the splash image, with useHideSplashScreen.
void preventAutoHideAsync();

export function App({ services, apiUrl }: AppEnvironment) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLanguageRestored = useIsLanguageRestored(services);
  // After a font error, text falls back to the system font.
  const isReady = isLanguageRestored && (areFontsLoaded || fontError !== null);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ServicesProvider services={services} apiUrl={apiUrl}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            {isReady && (
              <DataProviders>
                <RootNavigator />
              </DataProviders>
            )}
          </ErrorBoundary>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

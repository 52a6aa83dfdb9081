import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

/** For each component that can be the first one on screen after a launch. */
export function useHideSplashScreen(): void {
  useEffect(() => {
    void hideAsync();
  }, []);
}

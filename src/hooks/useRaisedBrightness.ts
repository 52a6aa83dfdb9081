import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';

/** Raises the brightness while the calling screen has focus and the app is in the foreground. */
export function useRaisedBrightness(): void {
  const { appLifecycle, brightness } = useServices();

  useFocusEffect(
    useCallback(() => {
      function updateBrightness(isVisible: boolean): void {
        void (isVisible ? brightness.raise() : brightness.restore());
      }

      updateBrightness(appLifecycle.isForeground());
      const unsubscribe = appLifecycle.subscribe(updateBrightness);
      return () => {
        unsubscribe();
        updateBrightness(false);
      };
    }, [appLifecycle, brightness]),
  );
}

import { AppState } from 'react-native';

import { createObservableValue } from './observableValue';
import type { AppLifecycle } from './types';

export function createAppLifecycle(): AppLifecycle {
  const isForeground = createObservableValue(AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => isForeground.set(state === 'active'));

  return { isForeground: isForeground.get, subscribe: isForeground.subscribe };
}

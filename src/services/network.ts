import NetInfo from '@react-native-community/netinfo';

import { createObservableValue } from './observableValue';
import type { AppLifecycle, NetworkStatus } from './types';

export function createNetworkStatus(apiUrl: string, appLifecycle: AppLifecycle): NetworkStatus {
  // The default probe goes to a third party, and says nothing about this app's server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityTest: async (response) => response.ok,
  });

  // Both fields are null while unknown, which must not delay the first requests.
  const isOnline = createObservableValue(true);
  NetInfo.addEventListener((state) =>
    isOnline.set(state.isConnected !== false && state.isInternetReachable !== false),
  );

  // iOS reports no change of connection to a suspended app, and fails the probe that was running.
  appLifecycle.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });

  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}

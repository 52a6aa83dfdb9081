/**
 * Stand-ins for the Swift side of each library. The libraries' JavaScript runs unchanged on top.
 * A library looks its native module up when it loads, so a test imports this file first.
 */
import { NativeModules } from 'react-native';

class NativeAsset {
  static create = jest.fn();
  // jest-expo treats a class with no method as a plain function, and drops its static members.
  getUri() {}
}

const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

export const expoModules = {
  ExpoBadgeModule: { setBadgeCountAsync: jest.fn() },
  ExpoBrightness: { getBrightnessAsync: jest.fn(), setBrightnessAsync: jest.fn() },
  ExpoHaptics: { notificationAsync: jest.fn(), selectionAsync: jest.fn() },
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ExpoMediaLibraryNext: {
    Album: NativeAsset,
    Asset: NativeAsset,
    Query: NativeAsset,
    requestPermissionsAsync: jest.fn(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: jest.fn() },
  ExpoNotificationsEmitter: {
    ...eventEmitterMethods,
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
  },
  ExpoNotificationsHandlerModule: { ...eventEmitterMethods, handleNotificationAsync: jest.fn() },
  ExpoPushTokenManager: {
    getDevicePushTokenAsync: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    deleteValueWithKeyAsync: jest.fn(),
    getValueWithKeyAsync: jest.fn(),
    setValueWithKeyAsync: jest.fn(),
  },
  ExpoSharing: { shareAsync: jest.fn() },
};

export const reactNativeModules = {
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure: jest.fn(),
    getCurrentState: jest.fn(),
  },
  RNViewShot: { captureRef: jest.fn() },
};

Object.assign(globalThis.expo.modules, expoModules);
for (const [name, value] of Object.entries(reactNativeModules)) {
  Object.defineProperty(NativeModules, name, { value });
}

beforeEach(() => jest.clearAllMocks());

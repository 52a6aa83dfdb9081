import '@testing-library/react-native/dont-cleanup-after-each';

import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '../../i18n';
import { fakeApi } from './fakeApi';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => jest.requireActual('./fakeSocket'));

setUpTests();
// The cache is written to storage at most once a second, and some tests wait for that write.
configure({ asyncUtilTimeout: 10_000 });
// A throttled cache write can be due after a file's last test, and must not keep its worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // React Native's own mock reports 200% text, at which screens use their stacked layouts.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  fakeApi.reset();
  globalThis.fetch = fakeApi.fetch;
  await i18n.changeLanguage('en');
});

// The library's own cleanup waits before it unmounts, so the app's timers would fire outside `act`.
afterEach(cleanupAsync);
afterAll(fakeApi.shutDown);

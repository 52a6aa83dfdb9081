import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanupAsync, configure } from '@testing-library/react-native';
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

beforeEach(async () => {
  fakeApi.reset();
  globalThis.fetch = fakeApi.fetch;
  await i18n.changeLanguage('en');
});

// The library's own cleanup waits before it unmounts, so the app's timers would fire outside `act`.
afterEach(cleanupAsync);

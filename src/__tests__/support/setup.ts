import { configure } from '@testing-library/react-native';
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
jest.mock('socket.io-client', () => {
  const actual = jest.requireActual('socket.io-client');
  return {
    io(url: string, options: object) {
      const socket = actual.io(url, { ...options, autoConnect: false });
      socket.connect = () => socket;
      return socket;
    },
  };
});

setUpTests();
// The cache is written to storage at most once a second, and some tests wait for that write.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  fakeApi.reset();
  globalThis.fetch = fakeApi.fetch;
  await i18n.changeLanguage('en');
});

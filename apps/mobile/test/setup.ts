/** Mocks of the libraries that every screen uses. Phone-only libraries are mocked per test. */
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en' }],
  getLocales: () => [{ languageCode: 'en' }],
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'daohang', version: '1.0.0', extra: { apiUrl: 'http://127.0.0.1' } },
  },
}));

// This is fake time, which passes at once.
configure({ asyncUtilTimeout: 5000 });
jest.useFakeTimers();

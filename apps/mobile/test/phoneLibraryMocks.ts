/** The phone-only libraries that jest-expo does not mock, for booting the production entry. */
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

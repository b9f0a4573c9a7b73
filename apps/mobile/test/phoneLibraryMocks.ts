/** The phone-only libraries that jest-expo does not mock, for booting the production entry. */
import './libraryMocks/booking';
import './libraryMocks/map';
import './libraryMocks/tracking';
import './libraryMocks/freeway';
import './libraryMocks/premium';
import './libraryMocks/system';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

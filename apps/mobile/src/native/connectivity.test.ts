import NetInfo from '@react-native-community/netinfo';

import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockImplementation((notify) => notify({ isConnected }));

  createNativeConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

import * as Location from 'expo-location';

import { nativeLocation } from './location';

jest.mock('expo-location');

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('permission %j is %s', async (response, expected) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await nativeLocation.getPermission()).toBe(expected);
});

test('a recent fix is used without waiting for a new one', async () => {
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockResolvedValue({ coords: { latitude: 25, longitude: 121 } });

  expect(await nativeLocation.getPosition()).toEqual({ lat: 25, lon: 121 });
});

test('a new fix is requested when there is no recent one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 22, longitude: 120 } });

  expect(await nativeLocation.getPosition()).toEqual({ lat: 22, lon: 120 });
});

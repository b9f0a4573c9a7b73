import { getApplicationIconAsync, openApplication } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createNativeBookingServices } from './bookingServices';

jest.mock('expo-intent-launcher', () => ({
  getApplicationIconAsync: jest.fn(),
  openApplication: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const APP = { androidPackage: 'tw.example', appStoreId: '42' };
const { appLauncher } = createNativeBookingServices();

test("the store page is that of the phone's own store", async () => {
  await appLauncher.openStorePage(APP);

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      android: 'https://play.google.com/store/apps/details?id=tw.example',
      ios: 'https://apps.apple.com/tw/app/id42',
    }),
  );
});

test('only Android can tell that an app is missing', async () => {
  jest.mocked(getApplicationIconAsync).mockRejectedValue(new Error('package not found'));

  expect(await appLauncher.checkIsInstalled(APP)).toBe(Platform.select({ android: false }));
});

test('an app is launched by its package name', async () => {
  await appLauncher.openApp(APP);

  expect(openApplication).toHaveBeenCalledWith('tw.example');
});

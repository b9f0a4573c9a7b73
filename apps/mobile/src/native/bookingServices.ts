import { getApplicationIconAsync, openApplication } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { BookingServices, StoreApp } from '../services/booking';

/** Android needs the package in the manifest's `<queries>`; see plugins/withBooking.ts. */
async function checkIsInstalled({ androidPackage }: StoreApp): Promise<boolean | undefined> {
  if (Platform.OS !== 'android') return undefined;
  // The icon lookup is the library's only query that does not launch the app.
  return getApplicationIconAsync(androidPackage).then(
    () => true,
    () => false,
  );
}

function getStoreUrl({ androidPackage, appStoreId }: StoreApp): string {
  return Platform.OS === 'android'
    ? `https://play.google.com/store/apps/details?id=${androidPackage}`
    : `https://apps.apple.com/tw/app/id${appStoreId}`;
}

async function openUrl(url: string): Promise<void> {
  await openURL(url);
}

export function createNativeBookingServices(): BookingServices {
  return {
    appLauncher: {
      checkIsInstalled,
      openApp: async (app) => openApplication(app.androidPackage),
      openStorePage: (app) => openUrl(getStoreUrl(app)),
      openUrl,
    },
  };
}

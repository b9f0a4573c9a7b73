import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import bookingApps from '../src/features/booking/bookingApps.json' with { type: 'json' };

/** Android 11 and later hide every app that the manifest does not name. */
export const withBooking: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const queries = manifest.queries ?? [];
    const listedNames = queries.flatMap((query) =>
      (query.package ?? []).map((item) => item.$['android:name']),
    );
    const packages = Object.values(bookingApps)
      .filter(({ androidPackage }) => !listedNames.includes(androidPackage))
      .map(({ androidPackage }) => ({ $: { 'android:name': androidPackage } }));
    if (packages.length > 0) manifest.queries = [...queries, { package: packages }];
    return modConfig;
  });

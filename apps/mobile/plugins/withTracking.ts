import type { ConfigPlugin } from 'expo/config-plugins';

export const withTracking: ConfigPlugin = (config) => ({
  ...config,
  plugins: [
    ...(config.plugins ?? []),
    [
      'expo-location',
      { locationWhenInUsePermission: 'Daohang uses your location to show stops near you.' },
    ],
  ],
});

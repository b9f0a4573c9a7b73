import type { ConfigPlugin } from 'expo/config-plugins';

export const withSystemFeatures: ConfigPlugin = (config) => ({
  ...config,
  // The plugin always enables Live Activities.
  plugins: [...(config.plugins ?? []), ['expo-widgets', { enableAndroid: true, widgets: [] }]],
});

import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withBooking } from './plugins/withBooking';
import { withMaps } from './plugins/withMaps';
import { withSystemFeatures } from './plugins/withSystemFeatures';
import { withTracking } from './plugins/withTracking';

const APPLICATION_ID = 'tw.daohang.app';
const BRAND_COLOR = '#0E5A9E';

const config: ExpoConfig = {
  name: 'Daohang',
  slug: 'daohang',
  scheme: 'daohang',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { 'zh-Hant': './locales/zh-Hant.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    useCocoaPods: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['zh-Hant', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F5F1E8',
        dark: { backgroundColor: '#16191C' },
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL || 'http://localhost:8000' },
};

export default [withMaps, withBooking, withTracking, withSystemFeatures].reduce(
  (result, applyPlugin) => applyPlugin(result),
  config,
);

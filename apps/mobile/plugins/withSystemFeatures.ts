import type { ConfigPlugin } from 'expo/config-plugins';

import { WIDGET_NAME } from '../src/native/widgetProps';
import { withAndroidShortcuts } from './withAndroidShortcuts';
import { withSiriPhrases } from './withSiriPhrases';

// expo-widgets cannot localize the widget gallery, so its texts are in both languages.
const DEPARTURE_WIDGET = {
  name: WIDGET_NAME,
  displayName: '下一班 Next departure',
  description: '常用站點的發車時間 Departure times at a favourite',
  ios: {
    supportedFamilies: ['systemSmall', 'systemMedium'],
    initialLayout: './src/native/departureWidget.tsx',
    configuration: {
      title: '下一班 Next departure',
      parameters: {
        favorite: {
          title: '常用 Favourite',
          type: 'enum',
          dynamic: true,
          values: [{ name: '第一個 First', value: 'first' }],
          default: 'first',
        },
      },
    },
  },
  android: {
    minWidth: 110,
    minHeight: 110,
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal',
    initialLayout: './src/native/departureWidget.android.tsx',
  },
};

export const withSystemFeatures: ConfigPlugin = (config) =>
  withAndroidShortcuts(
    withSiriPhrases({
      ...config,
      experiments: {
        ...config.experiments,
        inlineModules: { watchedDirectories: ['app-intents'] },
      },
      plugins: [
        ...(config.plugins ?? []),
        'expo-app-intents',
        'expo-background-task',
        'expo-iap',
        // It also enables Live Activities.
        ['expo-widgets', { enableAndroid: true, widgets: [DEPARTURE_WIDGET] }],
      ],
      extra: {
        ...config.extra,
        monthlyProductId: process.env.PREMIUM_MONTHLY_PRODUCT_ID || undefined,
        yearlyProductId: process.env.PREMIUM_YEARLY_PRODUCT_ID || undefined,
        rewardedVideoUrl: process.env.REWARDED_VIDEO_URL || undefined,
      },
    }),
  );

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { shortcuts as englishTexts } from '../src/i18n/en/shortcuts';
import { shortcuts as chineseTexts } from '../src/i18n/zh-Hant/shortcuts';

// src/native/shortcuts.ts leaves room for this many beside the rider's own.
const SHORTCUTS = [
  { id: 'station', linkPath: 'search' },
  { id: 'departures', linkPath: 'favorites' },
  { id: 'nearbyBus', linkPath: 'nearby' },
  { id: 'nearbyBikes', linkPath: 'bikes' },
] as const;
const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const META_DATA_NAME = 'android.app.shortcuts';

function buildShortcutsXml(packageName: string, scheme: string): string {
  const shortcuts = SHORTCUTS.map(
    ({ id, linkPath }) => `
  <shortcut android:shortcutId="${id}" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_${id}">
    <intent android:action="android.intent.action.VIEW" android:data="${scheme}://${linkPath}" android:targetPackage="${packageName}" android:targetClass="${packageName}.MainActivity" />
    <capability-binding android:key="${CAPABILITY}">
      <parameter-binding android:key="feature" android:value="@string/shortcut_${id}" />
    </capability-binding>
  </shortcut>`,
  );
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="${CAPABILITY}" />${shortcuts.join('')}
</shortcuts>
`;
}

function buildStringsXml({ builtIn }: typeof chineseTexts): string {
  const lines = SHORTCUTS.map(
    ({ id }) => `  <string name="shortcut_${id}">${builtIn[id]}</string>`,
  );
  return `<resources>\n${lines.join('\n')}\n</resources>\n`;
}

const withShortcutResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const resources = {
        'xml/shortcuts.xml': buildShortcutsXml(
          String(config.android?.package),
          String(config.scheme),
        ),
        'values/shortcuts.xml': buildStringsXml(englishTexts),
        'values-b+zh+Hant/shortcuts.xml': buildStringsXml(chineseTexts),
      };
      for (const [name, content] of Object.entries(resources)) {
        const filePath = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src/main/res',
          name,
        );
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, content);
      }
      return modConfig;
    },
  ]);

/** Declares the built-in launcher shortcuts, and binds each to Google Assistant by its label. */
export const withAndroidShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(withShortcutResources(config), (modConfig) => {
    const activity: { $: object; 'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[] } =
      AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA_NAME),
      { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });

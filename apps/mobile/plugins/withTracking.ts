import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withProjectBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

// The default of 6 MB would hold only a few hundred history records.
const DATABASE_SIZE_MB = '512';
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = BACKUP_DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`);

const ANDROID_RESOURCES = {
  // From Android 12, `allowBackup: false` no longer stops a device-to-device transfer.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS.join('')}</cloud-backup>
  <device-transfer>${EXCLUSIONS.join('')}</device-transfer>
</data-extraction-rules>
`,
  'drawable/notification_icon.xml': `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M3,11L22,2L13,21L11,13Z" />
</vector>
`,
  // Only JavaScript names the icon, so resource shrinking would remove it.
  'raw/tracking_keep.xml': `<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@drawable/notification_icon" />
`,
};

// notifee's core library is in its npm package, not in a public repository.
const NOTIFEE_REPOSITORY = `
def notifeePackagePath = providers.exec {
  workingDir(rootDir)
  commandLine("node", "--print", "require.resolve('@notifee/react-native/package.json')")
}.standardOutput.asText.get().trim()
allprojects {
  repositories {
    maven { url = new File(new File(notifeePackagePath).parentFile, "android/libs").toURI() }
  }
}
`;

const withAndroidResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, contents] of Object.entries(ANDROID_RESOURCES)) {
        const filePath = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, contents);
      }
      return mod;
    },
  ]);

const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return mod;
  });

const withNotifeeRepository: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(NOTIFEE_REPOSITORY)) {
      mod.modResults.contents += NOTIFEE_REPOSITORY;
    }
    return mod;
  });

const withTrackingCapabilities: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      RCTAsyncStorageExcludeFromBackup: true,
      // For spoken alerts on a locked phone.
      UIBackgroundModes: [...(config.ios?.infoPlist?.UIBackgroundModes ?? []), 'audio'],
    },
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    ...config.android,
    permissions: [
      ...(config.android?.permissions ?? []),
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      // expo-task-manager delivers fixes through a persisted job, which needs it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      ...(config.android?.blockedPermissions ?? []),
      'android.permission.RECORD_AUDIO',
    ],
  },
  plugins: [
    ...(config.plugins ?? []),
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Daohang uses your location to show stops near you, and to alert you during a trip or a drive.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
});

export const withTracking: ConfigPlugin = (config) =>
  [
    withTrackingCapabilities,
    withAndroidResources,
    withDataExtractionRules,
    withDatabaseSize,
    withNotifeeRepository,
  ].reduce((result, applyPlugin) => applyPlugin(result), config);

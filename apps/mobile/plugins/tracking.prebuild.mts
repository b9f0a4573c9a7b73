/** Runs after `expo prebuild`, against the generated projects. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readText = (path: string): string => readFileSync(path, 'utf8');
const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = readText('ios/Daohang/Info.plist');

await test('iOS follows a trip and speaks in the background', () => {
  const modes = /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(infoPlist)?.[1] ?? '';
  assert.match(modes, /<string>location<\/string>/);
  assert.match(modes, /<string>audio<\/string>/);
});

await test('iOS asks for location only while the app is in use', () => {
  assert.match(infoPlist, /NSLocationWhenInUseUsageDescription/);
  assert.doesNotMatch(infoPlist, /NSLocationAlways/);
});

await test('iOS alerts may break through a Focus', () => {
  assert.match(readText('ios/Daohang/Daohang.entitlements'), /usernotifications\.time-sensitive/);
});

await test('iOS has Live Activities and the extension that draws them', () => {
  assert.match(infoPlist, /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/);
  assert.match(readText('ios/ExpoWidgetsTarget/index.swift'), /WidgetLiveActivity/);
  assert.match(readText('ios/Daohang.xcodeproj/project.pbxproj'), /ExpoWidgetsTarget\.appex/);
});

await test('iOS excludes the history from backups', () => {
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
});

await test('Android excludes the history from backups and from transfers', () => {
  const rules = readText('android/app/src/main/res/xml/data_extraction_rules.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(rules, /<cloud-backup>.*<exclude domain="database"/);
  assert.match(rules, /<device-transfer>.*<exclude domain="database"/);
});

await test('Android tracks in a foreground service, without background location', () => {
  assert.match(manifest, /android\.permission\.FOREGROUND_SERVICE_LOCATION/);
  assert.doesNotMatch(manifest, /ACCESS_BACKGROUND_LOCATION/);
});

await test('Android may post notifications at exact times, with their icon', () => {
  assert.match(manifest, /android\.permission\.POST_NOTIFICATIONS/);
  assert.match(manifest, /android\.permission\.SCHEDULE_EXACT_ALARM/);
  assert.match(readText('android/app/src/main/res/drawable/notification_icon.xml'), /<vector/);
});

await test('Android removes the microphone permission', () => {
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
});

await test('Android has room for the history', () => {
  assert.match(readText('android/gradle.properties'), /AsyncStorage_db_size_in_MB=512/);
});

await test('Gradle looks for notifee in its npm package', () => {
  assert.match(readText('android/build.gradle'), /@notifee\/react-native\/package\.json/);
});

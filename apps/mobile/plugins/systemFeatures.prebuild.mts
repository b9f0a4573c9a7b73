/** Runs after `expo prebuild`, against the generated projects. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}

const xcodeProject = readText('ios/Daohang.xcodeproj/project.pbxproj');
const chinesePhrases = readText('ios/Daohang/Supporting/zh-Hant.lproj/AppShortcuts.strings');
const provider = readText('app-intents/AppShortcuts.swift');
const manifest = readText('android/app/src/main/AndroidManifest.xml');
const RESOURCES = 'android/app/src/main/res';

await test('the app target compiles the intents', () => {
  assert.match(xcodeProject, /path = \.\.\/app-intents;/);
});

await test('Siri is offered the five intents', () => {
  const expected = [
    'OpenStationIntent',
    'ShowDeparturesIntent',
    'ShowNearbyBusStopsIntent',
    'ShowNearbyBikesIntent',
    'OpenCommuteIntent',
  ];

  assert.deepEqual(listMatches(provider, /intent: (\w+)/g), expected);
  assert.deepEqual(listMatches(readText('app-intents/Intents.swift'), /struct (\w+)/g), expected);
});

await test('every Siri phrase has a Chinese translation', () => {
  const phrases = listMatches(provider, /"(.*applicationName.*)"/g).map((phrase) =>
    phrase.replace(/\\\((?:\\\.\$|\.)(\w+)\)/g, '$${$1}'),
  );

  assert.equal(phrases.length, 8);
  assert.deepEqual(listMatches(chinesePhrases, /^"(.*)" = ".*\p{Script=Han}.*";$/gmu), phrases);
});

await test('every Chinese phrase names the app, as Siri requires', () => {
  assert.equal(listMatches(chinesePhrases, /= "(.*\$\{applicationName\}.*)"/g).length, 8);
});

await test('the Chinese phrases are in the Xcode project', () => {
  assert.match(xcodeProject, /path = "zh-Hant\.lproj\/AppShortcuts\.strings"/);
});

await test('the Android launcher activity declares its shortcuts', () => {
  assert.match(manifest, /android\.app\.shortcuts" android:resource="@xml\/shortcuts"/);
});

await test('each Android shortcut opens its deep link', () => {
  assert.deepEqual(
    listMatches(readText(`${RESOURCES}/xml/shortcuts.xml`), /android:data="(.*?)"/g),
    ['daohang://search', 'daohang://favorites', 'daohang://nearby', 'daohang://bikes'],
  );
});

await test('the Android shortcuts have Chinese labels', () => {
  assert.deepEqual(
    listMatches(readText(`${RESOURCES}/values-b+zh+Hant/shortcuts.xml`), />(.+)<\/string>/g),
    ['車站', '發車時刻', '附近公車站', '附近單車'],
  );
});

await test('iOS has a small and a medium widget', () => {
  assert.match(
    readText('ios/ExpoWidgetsTarget/NextDepartures.swift'),
    /\.systemSmall, \.systemMedium/,
  );
});

await test('Android has the widget', () => {
  assert.match(manifest, /NextDeparturesProvider/);
});

await test('iOS allows Live Activities', () => {
  assert.match(readText('ios/Daohang/Info.plist'), /NSSupportsLiveActivities<\/key>\s*<true\/>/);
});

await test('Android may use Play billing', () => {
  assert.match(manifest, /com\.android\.vending\.BILLING/);
});

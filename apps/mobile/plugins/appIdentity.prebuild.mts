/** Runs after `expo prebuild`, against the generated projects. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const infoPlist = readFileSync('ios/Daohang/Info.plist', 'utf8');

await test('Android opens daohang:// links', () => {
  assert.match(manifest, /android:scheme="daohang"/);
});

await test('iOS opens daohang:// links', () => {
  assert.match(infoPlist, /<string>daohang<\/string>/);
});

await test('iOS shows the Chinese name in Chinese', () => {
  assert.match(
    readFileSync('ios/Daohang/Supporting/zh-Hant.lproj/InfoPlist.strings', 'utf8'),
    /島航/,
  );
});

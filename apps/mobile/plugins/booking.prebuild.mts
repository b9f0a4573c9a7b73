/** Runs after `expo prebuild`, against the generated projects. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

for (const packageName of ['tw.gov.tra.twtraffic', 'tw.com.thsrc.texpress']) {
  await test(`Android can tell whether ${packageName} is installed`, () => {
    assert.ok(manifest.includes(`<package android:name="${packageName}"/>`));
  });
}

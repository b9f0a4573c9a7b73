/** Generates both native projects and production bundles, and checks what they hold. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, rmSync, statSync } from 'node:fs';

const APP_DIRECTORY = 'apps/mobile';

function runInApp(command: string, ...commandArguments: string[]): void {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(command, commandArguments, { cwd: APP_DIRECTORY, env, stdio: 'inherit' });
}

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(`${APP_DIRECTORY}/dist/_expo/static/js/${platform}/*.js`);
  assert(bundlePath, `expo export wrote no ${platform} bundle`);
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  const sources = sections.flatMap(({ map }) => map.sources);
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  assert(
    ownSources.some((source) => source.includes('src/native/')),
    `the ${platform} bundle lacks src/native`,
  );
  assert.deepEqual(
    ownSources.filter((source) => /\/(dev|test)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, nothing from dev/`);
}

const packageJson = readFileSync(`${APP_DIRECTORY}/package.json`, 'utf8');
try {
  runInApp('expo', 'prebuild', '--clean', '--no-install');
  runInApp('node', '--test', 'plugins/*.prebuild.mts');
  assert.equal(
    readFileSync(`${APP_DIRECTORY}/package.json`, 'utf8'),
    packageJson,
    'prebuild changed package.json',
  );
  runInApp(
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    'external',
  );
  checkBundle('ios');
  checkBundle('android');
} finally {
  for (const directory of ['ios', 'android', 'dist']) {
    rmSync(`${APP_DIRECTORY}/${directory}`, { recursive: true, force: true });
  }
}

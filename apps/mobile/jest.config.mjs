import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// Packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
  'supercluster',
  'kdbush',
  'fast-check',
  'pure-rand',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Transit times must not depend on the phone's zone, so the tests run in a distant one.
process.env.TZ = 'America/Los_Angeles';

export default {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  // Each screen suite loads the whole app, and a worker never frees it.
  workerIdleMemoryLimit: '1500MB',
};

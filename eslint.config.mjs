import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'e2e/**'];
const SHARED_LAYERS = [
  'api',
  'components',
  'geo',
  'i18n',
  'navigation',
  'services',
  'storage',
  'theme',
  'time',
];

// These have no browser implementation, or need a stand-in. Only src/native imports them.
const PHONE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-app-intents',
  'expo-audio',
  'expo-background-task',
  'expo-haptics',
  'expo-iap',
  'expo-intent-launcher',
  'expo-key-event',
  'expo-location',
  'expo-quick-actions',
  'expo-speech',
  'expo-task-manager',
  'expo-video',
  'expo-widgets',
  'react-native-maps',
  'react-native-webview',
];

const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root import bundles every icon.',
};

const toSourcePaths = (layers) => layers.map((layer) => `${SOURCE}/${layer}`);

export default defineConfig(
  globalIgnores(['apps/server', '**/dist', '**/.expo', '**/ios', '**/android', '**/schema.d.ts']),
  expoConfig,
  typescriptEslint.configs.recommended,
  {
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [`${SOURCE}/**`, 'apps/mobile/index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            {
              target: [SOURCE, 'apps/mobile/index.ts'],
              from: ['apps/mobile/dev', 'apps/mobile/test'],
            },
            {
              target: toSourcePaths(['app', 'features', ...SHARED_LAYERS]),
              from: `${SOURCE}/native`,
            },
            {
              target: toSourcePaths(['features', 'native', ...SHARED_LAYERS]),
              from: `${SOURCE}/app`,
            },
            { target: toSourcePaths(SHARED_LAYERS), from: `${SOURCE}/features` },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_ROOT_IMPORT] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: [`${SOURCE}/**`],
    ignores: [...TEST_FILES, `${SOURCE}/native/**`],
    rules: {
      'no-restricted-imports': ['error', ...PHONE_ONLY_LIBRARIES],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the clock service.' },
      ],
    },
  },
  {
    files: toSourcePaths(['app/**', 'components/**', 'features/**']),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Colours belong in src/theme.',
        },
        { selector: "BinaryExpression[right.value='web']", message: 'Hand in a service instead.' },
      ],
    },
  },
);

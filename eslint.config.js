const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@rnmapbox/*',
    '@sentry/*',
    'expo-alternate-app-icons',
    'expo-audio',
    'expo-background-task',
    'expo-clipboard',
    'expo-constants',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-linking',
    'expo-localization',
    'expo-location',
    'expo-secure-store',
    'expo-sharing',
    'expo-task-manager',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera',
  ],
  message: 'Only src/adapters imports device libraries. Call useServices().',
};
const ADAPTERS = {
  regex: '(^@|\\.)/adapters(/|$)',
  message: 'Only index.tsx imports adapters. Call useServices().',
};
const STAND_INS = {
  regex: '(^|/)dev/|^@test/',
  message: 'Stand-ins enter only through dev/index.tsx and tests.',
};
const REACT = {
  regex: '^(react|react-native)$|^@/(components|hooks|screens)/',
  allowTypeImports: true,
  message: 'The background task runs src/queue without a React tree.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.local',
    'server',
    'src/api/schema.d.ts',
    'playwright-report',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript checks these faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // Playwright names the callback of a fixture `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['src/**', 'guest/**'], [DEVICE_LIBRARIES, ADAPTERS, STAND_INS]),
  restrictImports(['src/queue/**'], [DEVICE_LIBRARIES, ADAPTERS, STAND_INS, REACT]),
  restrictImports(['src/adapters/**', 'index.tsx'], [STAND_INS]),
  restrictImports(['dev/**'], [ADAPTERS]),
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
          message: 'src/ has no development or browser branch. Inject a service instead.',
        },
      ],
    },
  },
]);

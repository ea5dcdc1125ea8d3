const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const APP_FILES = [
  'index.ts',
  '{app,components,constants,context,hooks,services,utils}/**/*.{ts,tsx}',
];

const toolingImports = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|publisher|bench)/|^node:',
  message: 'App code must not import dev, test, publisher, bench or Node modules.',
};
const deviceModuleImports = {
  regex:
    '^(expo-(camera|file-system|haptics|image-picker|keep-awake|location|mail-composer|media-library|network|sharing|sqlite|task-manager)|@maplibre/maplibre-react-native|@react-native-async-storage|react-native-view-shot|axios)(/|$)',
  message: 'Only services/device imports device-capability modules. Use the interface in services.',
};
const adapterImports = {
  regex: '/services/device/',
  message: 'Only an entry point imports adapters. Use the interface in services.',
};
const uiImports = {
  regex: '^(react|expo|@expo/|@react-)|^@/(app|components|context|hooks)/',
  message: 'utils and services/database must not import React, Expo or UI code.',
};
const deviceApiImports = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'BackHandler', 'Linking', 'Share', 'Vibration'],
  message: 'Use the interface in services, or Dialog in place of Alert.',
};

const restrictImports = (options) => ({ 'no-restricted-imports': ['error', options] });

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '**/.expo/', 'dev/generated/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['*.js', 'plugins/**/*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports({
        paths: [deviceApiImports],
        patterns: [toolingImports, deviceModuleImports, adapterImports],
      }),
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['{utils,services/database}/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports({
      patterns: [toolingImports, deviceModuleImports, adapterImports, uiImports],
    }),
  },
  {
    files: ['index.ts', 'services/device/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports({ patterns: [toolingImports] }),
  },
]);

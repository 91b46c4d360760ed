const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'services',
  'domain',
  'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports point one way: ${LAYERS.join(' > ')}.`,
}));

const productionZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './test-utils'],
  message: 'Production code must not import development code.',
};

const nativeModuleImports = {
  group: [
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'expo-camera',
    'expo-clipboard',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-keep-awake',
    'expo-localization',
    'expo-media-library',
    'expo-print',
    'expo-secure-store',
    'expo-sharing',
    'expo-splash-screen',
    'expo-sqlite',
    'react-native-quick-crypto',
  ],
  message: 'Use the adapter from the services object; only src/services/device imports this.',
};

const frameworkImports = {
  regex: '^@?(react|redux|expo)',
  message: 'src/domain holds pure rules and imports no React, Redux or Expo.',
};

module.exports = defineConfig([
  globalIgnores(['build/', 'coverage/', 'server/', '**/.expo/', '**/*.d.ts']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, productionZone] },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [nativeModuleImports] }] },
  },
  {
    files: ['src/domain/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [frameworkImports] }] },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', '{__tests__,benchmarks,e2e,test-utils}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{__tests__,benchmarks,test-utils}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['__tests__/**/*.test.{js,jsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
  {
    // Playwright fixtures call a function named `use`, which is not the React hook.
    files: ['e2e/**/*.js'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);

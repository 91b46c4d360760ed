const expoPreset = require('jest-expo/jest-preset');

// A time zone with daylight saving and a negative UTC offset exposes dates parsed as UTC.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  '@noble',
  '@reduxjs',
  '@shopify/flash-list',
  'async-mutex',
  'fast-check',
  'immer',
  'pure-rand',
  'react-error-boundary',
  'react-redux',
];

const [expoAllowlist, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/server/'],
  transformIgnorePatterns: [
    expoAllowlist.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test-utils/setUpJest.js'],
    testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
    testPathIgnorePatterns: ['<rootDir>/__tests__/contract/'],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedOptions,
      displayName: 'contract',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/contract/**/*.test.js'],
    },
  ],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = '@reduxjs/toolkit|immer|react-redux|cheap-ruler';
const ENTRY_TEST = '<rootDir>/index.test.tsx';

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Unlike Metro, Jest does not resolve an image's density variants.
    '/assets/pins/(.*)\\.png$': '<rootDir>/assets/pins/$1@2x.png',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      preset: 'jest-expo',
      testPathIgnorePatterns: ['/node_modules/', ENTRY_TEST],
    },
    { ...sharedOptions, preset: 'jest-expo/ios', testMatch: [ENTRY_TEST] },
    { ...sharedOptions, preset: 'jest-expo/android', testMatch: [ENTRY_TEST] },
  ],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = '@reduxjs/toolkit|immer|react-redux|cheap-ruler';

module.exports = {
  preset: 'jest-expo',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Unlike Metro, Jest does not resolve an image's density variants.
    '/assets/pins/(.*)\\.png$': '<rootDir>/assets/pins/$1@2x.png',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
  ),
};

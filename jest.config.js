const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // d3 ships as ES modules only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(d3-|internmap|'),
  ),
};

const screens = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{components,contexts,lib/platform}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      transform,
      testMatch: ['<rootDir>/{lib,bench}/**/*.test.ts'],
      testPathIgnorePatterns: ['/lib/platform/'],
    },
    screens('ios'),
    screens('android'),
  ],
};

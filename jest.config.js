const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro takes it; the compiled copy's gesture callbacks are not worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

const screens = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/components/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
});

module.exports = {
  testTimeout: 90_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/lib/**/*.test.ts'],
    },
    screens('ios'),
    screens('android'),
  ],
};

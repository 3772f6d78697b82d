module.exports = {
  displayName: 'app',
  preset: 'jest-expo/android',
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/app/setUpMocks.js'],
  moduleNameMapper: {
    // The preset selects axios's ES module build, which it does not transform.
    '^axios$': require.resolve('axios'),
    // Metro follows this module's `react-native` field; Jest would follow `main`.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

module.exports = {
  displayName: 'app',
  preset: 'jest-expo/android',
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
};

module.exports = {
  displayName: 'web',
  rootDir: '..',
  testEnvironment: 'jsdom',
  testMatch: ['<rootDir>/web/src/**/*.test.{js,jsx}'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    '<rootDir>/__tests__/app/jest.config.js',
    '<rootDir>/web/jest.config.js',
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/__tests__/{api,plugins,services,utils}/**/*.test.js',
        '<rootDir>/dev/**/*.test.js',
      ],
    },
    {
      displayName: 'integration',
      testEnvironment: 'node',
      globalSetup: '<rootDir>/dev/harness/buildBridge.js',
      testMatch: ['<rootDir>/__tests__/integration/**/*.test.js'],
    },
  ],
};

const {defineConfig} = require('@playwright/test');
const {VIEWPORTS, getLaunchOptions} = require('./dev/harness/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  globalSetup: require.resolve('./dev/harness/buildBridge'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 90000,
  expect: {timeout: 15000},
  reporter: 'list',
  use: {
    viewport: VIEWPORTS.tabletLandscape,
    actionTimeout: 20000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});

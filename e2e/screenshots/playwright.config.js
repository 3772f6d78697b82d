const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screenshots',
  timeout: 180000,
  use: {...baseConfig.use, bridgeOptions: {withDemo: true}},
});

const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

module.exports = [
  {
    ignores: [
      '**/.expo/',
      '**/android/',
      '**/build/',
      '**/dist/',
      'api/schema.d.ts',
      'playwright-report/',
      'server/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: {
      globals: globals.es2021,
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
    rules: {
      // MIDI and USB packets are bit fields.
      'no-bitwise': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['web/**/*.{js,jsx}'],
    languageOptions: {globals: globals.browser},
    rules: {'react-native/no-inline-styles': 'off'},
  },
  {
    files: ['{bench,dev,e2e}/**/*.js'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {
    files: ['*.js', '{__tests__,plugins,scripts}/**/*.js', 'web/*.js'],
    languageOptions: {globals: globals.node},
  },
];

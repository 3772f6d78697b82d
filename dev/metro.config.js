const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const projectDirectory = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

// The app's source and its packages are one level above this project.
config.watchFolders = [projectDirectory];
config.resolver.nodeModulesPaths = [
  path.join(projectDirectory, 'node_modules'),
];

module.exports = config;

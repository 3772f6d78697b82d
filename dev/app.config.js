const path = require('node:path');
const releaseConfig = require('../app.config');

const projectDirectory = path.resolve(__dirname, '..');

/** Makes the release's `./assets/...` paths valid from this directory. */
function rebaseAssetPaths(config) {
  return JSON.parse(JSON.stringify(config), (_key, value) =>
    typeof value === 'string' && value.startsWith('./assets/')
      ? path.relative(__dirname, path.join(projectDirectory, value))
      : value,
  );
}

module.exports = {
  ...rebaseAssetPaths(releaseConfig),
  // The web export exists only for capturePhoneScreens.js.
  platforms: ['android', 'web'],
  web: {output: 'single'},
};

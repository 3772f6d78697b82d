const fs = require('node:fs/promises');
const path = require('node:path');
const {withDangerousMod} = require('expo/config-plugins');

/** Writes `res/xml/<name>.xml` into a source set of the generated app. */
module.exports = function withXmlResource(
  config,
  {name, contents, sourceSet = 'main'},
) {
  return withDangerousMod(config, [
    'android',
    async modConfig => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src',
        sourceSet,
        'res/xml',
      );
      await fs.mkdir(directory, {recursive: true});
      await fs.writeFile(path.join(directory, `${name}.xml`), contents);
      return modConfig;
    },
  ]);
};

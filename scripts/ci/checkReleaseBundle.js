/**
 * Fails if an exported Android bundle holds a module from dev/, or lacks the
 * real native modules.
 *
 * Usage: node checkReleaseBundle.js EXPORT_DIRECTORY
 */
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const REQUIRED_SOURCES = [
  '/modules/bridge-service/index.js',
  '/modules/usb-midi/index.js',
];

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const [exportDirectory] = process.argv.slice(2);
const {fileMetadata} = readJson(path.join(exportDirectory, 'metadata.json'));
// Each source is a path from the project root, with a leading slash.
const {sources} = readJson(
  path.join(exportDirectory, `${fileMetadata.android.bundle}.map`),
);

for (const source of REQUIRED_SOURCES) {
  assert.ok(sources.includes(source), `the release bundle lacks ${source}`);
}
assert.deepEqual(
  sources.filter(source => source.startsWith('/dev/')),
  [],
  'the release bundle holds modules from dev/',
);
console.log(`None of the bundle's ${sources.length} modules is from dev/.`);

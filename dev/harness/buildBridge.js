const {execFileSync} = require('node:child_process');
const path = require('node:path');

const projectDirectory = path.resolve(__dirname, '../..');

/**
 * Builds the web console, then the server binary that embeds it, into build/.
 * With LONGTHROW_SKIP_BUILD set, the previous build is used.
 */
module.exports = function buildBridge() {
  if (process.env.LONGTHROW_SKIP_BUILD) {
    return;
  }
  // As in the phone's build, whatever the test runner has set.
  const env = {...process.env, NODE_ENV: 'production', CGO_ENABLED: '0'};
  const options = {cwd: projectDirectory, stdio: 'inherit', env};
  execFileSync(
    'npm',
    ['run', '--silent', 'build:web', '--', '--', '--logLevel', 'warn'],
    options,
  );
  execFileSync(
    'go',
    [
      '-C',
      'server',
      'build',
      '-tags',
      'nomsgpack',
      '-o',
      '../build/',
      './cmd/longthrow-server',
    ],
    options,
  );
};

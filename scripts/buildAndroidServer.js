/**
 * Builds the web console, then the server that embeds it for each Android ABI,
 * into the native libraries of modules/bridge-service.
 */
const {spawnSync} = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'modules/bridge-service/android/src/main/jniLibs',
);

// Android extracts, and lets an app execute, only files named lib*.so.
const EXECUTABLE_NAME = 'liblongthrow_server.so';

// nomsgpack drops an unused Gin codec. sqlite3_flock replaces file locks that
// need Linux 3.15, which old phones lack.
const BUILD_TAGS = 'nomsgpack,sqlite3_flock';

// Go links android/arm only with cgo, so 32-bit phones run a static Linux build.
const GO_TARGETS_BY_ABI = {
  'arm64-v8a': {GOOS: 'android', GOARCH: 'arm64'},
  'armeabi-v7a': {GOOS: 'linux', GOARCH: 'arm', GOARM: '7'},
};

function runCommand(command, commandArguments, options) {
  const {status, error} = spawnSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    console.error(`${command} failed: ${error?.message ?? `exit ${status}`}`);
    process.exit(1);
  }
}

// npm is a batch file on Windows, which only a shell can run.
runCommand('npm run build:web', [], {shell: true});

for (const [abi, goTarget] of Object.entries(GO_TARGETS_BY_ABI)) {
  console.log(`Building the server for ${abi}`);
  runCommand(
    'go',
    [
      'build',
      '-trimpath',
      '-ldflags=-s -w',
      `-tags=${BUILD_TAGS}`,
      `-o=${path.join(OUTPUT_DIRECTORY, abi, EXECUTABLE_NAME)}`,
      './cmd/longthrow-server',
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: {...process.env, ...goTarget, CGO_ENABLED: '0'},
    },
  );
}

const {spawn} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const path = require('node:path');
const readline = require('node:readline');

const EXECUTABLE_SUFFIX = process.platform === 'win32' ? '.exe' : '';
const SERVER_BINARY = path.resolve(
  __dirname,
  `../../build/longthrow-server${EXECUTABLE_SUFFIX}`,
);
const EXIT_CODE_PORT_IN_USE = 3;

/** Resolves with a loopback TCP port that was free a moment ago. */
async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await new Promise(resolve => server.close(resolve));
  return port;
}

/**
 * Starts the server binary and resolves once it listens, with `{pid, exited,
 * getLog(), stop(signal)}`. If it exits first, rejects with its standard error
 * as the message and with `exitCode`.
 */
async function spawnServer({
  dataDirectory,
  port,
  lanAddress,
  ownerToken,
  pinHash,
  onLog,
}) {
  const child = spawn(
    SERVER_BINARY,
    [
      ...['--data-dir', dataDirectory],
      ...['--port', `${port}`],
      ...(lanAddress ? ['--lan-address', lanAddress] : []),
      '--exit-on-stdin-close',
    ],
    {
      env: {
        ...process.env,
        LONGTHROW_OWNER_TOKEN: ownerToken,
        LONGTHROW_PIN_HASH: pinHash ?? '',
      },
    },
  );
  let log = '';
  child.stderr.setEncoding('utf8').on('data', text => {
    log += text;
    onLog?.(text);
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  await new Promise((resolve, reject) => {
    readline
      .createInterface(child.stdout)
      .on('line', line => line === 'listening' && resolve());
    exited.then(
      exitCode => reject(Object.assign(new Error(log.trim()), {exitCode})),
      reject,
    );
  });
  return {
    pid: child.pid,
    exited,
    getLog: () => log,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

module.exports = {
  EXIT_CODE_PORT_IN_USE,
  SERVER_BINARY,
  findFreePort,
  spawnServer,
};

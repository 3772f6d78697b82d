/**
 * Runs the 32-bit server under qemu through a database write, and fails on a
 * system call for which Android 8 to 10 would kill it.
 *
 * Usage: node checkArmServer.js EXECUTABLE WORK_DIRECTORY
 */
const assert = require('node:assert/strict');
const {spawn} = require('node:child_process');
const {randomUUID} = require('node:crypto');
const {once} = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const readline = require('node:readline');

// The Go runtime selects some system calls by kernel version.
const KERNEL_RELEASE = '4.4.0';
const RUN_TIMEOUT_MS = 300_000;
const FORBIDDEN_CALL_PATTERN =
  /(statx|\w+time64|faccessat2|clone3|openat2|pidfd_\w+)(?=\()|Unknown syscall \d+/g;

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilListening(server) {
  for await (const line of readline.createInterface({input: server.stdout})) {
    if (line === 'listening') {
      return;
    }
  }
  throw new Error('the server exited before it listened');
}

async function checkServer(executable, workDirectory) {
  const tracePath = path.join(workDirectory, 'system-calls.log');
  const ownerToken = randomUUID();
  const port = await findFreePort();
  const server = spawn(
    'qemu-arm-static',
    [
      ...['-r', KERNEL_RELEASE, '-strace', '-D', tracePath],
      executable,
      ...['--data-dir', path.join(workDirectory, 'data')],
      ...['--port', String(port), '--exit-on-stdin-close'],
    ],
    {
      env: {...process.env, LONGTHROW_OWNER_TOKEN: ownerToken},
      stdio: ['pipe', 'pipe', 'inherit'],
      timeout: RUN_TIMEOUT_MS,
    },
  );
  const exit = once(server, 'exit');
  await waitUntilListening(server);

  const response = await fetch(`http://127.0.0.1:${port}/api/v1/pin`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${ownerToken}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({pin: '4826'}),
  });
  assert.equal(response.status, 200, await response.text());

  server.stdin.end();
  const [exitCode] = await exit;
  assert.equal(exitCode, 0, `exit code ${exitCode} after stdin closed`);

  const trace = fs.readFileSync(tracePath, 'utf8');
  assert.match(trace, /f(data)?sync\(/, 'the trace holds no database write');
  assert.deepEqual([...new Set(trace.match(FORBIDDEN_CALL_PATTERN))], []);
  console.log('The 32-bit server made no forbidden system call.');
}

checkServer(...process.argv.slice(2));

const io = require('socket.io-client');
const {waitUntil} = require('./waitUntil');

const MAX_METER_FRAME_COUNT = 1000;

/**
 * A Socket.IO client that mirrors what the server publishes: `state` (values by
 * path), `status`, and the received `patches`, `errors` and `meterFrames`.
 * It never reconnects.
 */
class Client {
  constructor(url) {
    this.state = {};
    this.status = null;
    this.patches = [];
    this.errors = [];
    this.meterFrames = [];
    this.socket = io(url, {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    this.socket.on('state', patch => this.applyPatch(patch));
    this.socket.on('status', status => {
      this.status = status;
    });
    this.socket.on('error', error => this.errors.push(error));
    this.socket.on('meter', frame => {
      this.meterFrames.push(frame);
      this.meterFrames.splice(
        0,
        this.meterFrames.length - MAX_METER_FRAME_COUNT,
      );
    });
  }

  /** Resolves with the acknowledgement, which is `{error: code}` on a refusal. */
  request(event, payload) {
    return new Promise((resolve, reject) => {
      const handleDisconnect = () =>
        reject(new Error(`Socket closed before ${event} was acknowledged`));
      if (!this.socket.connected) {
        handleDisconnect();
        return;
      }
      this.socket.once('disconnect', handleDisconnect);
      this.socket.emit(event, payload, result => {
        this.socket.off('disconnect', handleDisconnect);
        resolve(result);
      });
    });
  }

  /** Like `request`, but rejects on a refusal. */
  async call(event, payload) {
    const result = await this.request(event, payload);
    if (result.error) {
      throw new Error(
        `${event} ${JSON.stringify(payload)} failed: ${JSON.stringify(result)}`,
      );
    }
    return result;
  }

  /** Sets `path` and rejects on a refusal. `fields` adds `gesture` or `isConfirmed`. */
  set(path, value, fields) {
    return this.call('set', {path, v: value, from: this.clientId, ...fields});
  }

  /** Authenticates and waits for the snapshot. */
  async authenticate(credentials) {
    const patchCount = this.patches.length;
    const {clientId, token} = await this.call('auth', credentials);
    Object.assign(this, {clientId, token});
    await waitUntil(() =>
      this.patches.slice(patchCount).some(patch => patch.isSnapshot),
    );
  }

  /** Waits until `path` equals `expected`, or is known if `expected` is omitted. */
  waitForValue(path, expected) {
    const format = JSON.stringify;
    return waitUntil(
      () =>
        expected === undefined
          ? path in this.state
          : format(this.state[path]) === format(expected),
      {
        description: () =>
          `${path} = ${format(expected)}; it is ${format(this.state[path])}`,
      },
    );
  }

  /** Waits until `status.consoleState` is `expected`. */
  waitForConsoleState(expected) {
    return waitUntil(() => this.status?.consoleState === expected, {
      description: () =>
        `consoleState ${expected}; status is ${JSON.stringify(this.status)}`,
    });
  }

  close() {
    this.socket.close();
  }

  applyPatch(patch) {
    if (patch.isSnapshot) {
      this.state = {};
    }
    Object.assign(this.state, patch.values);
    patch.removed?.forEach(path => delete this.state[path]);
    this.patches.push(patch);
  }
}

/**
 * Connects to the server at `url` and authenticates with `{role, pin, token,
 * name}`. With `role: null` the client stays unauthenticated.
 */
async function connectClient(url, {role = 'engineer', ...credentials} = {}) {
  const client = new Client(url);
  try {
    await new Promise((resolve, reject) => {
      client.socket.once('connect', resolve).once('connect_error', reject);
    });
    if (role) {
      await client.authenticate({role, ...credentials});
    }
    return client;
  } catch (error) {
    client.close();
    throw error;
  }
}

module.exports = {connectClient};

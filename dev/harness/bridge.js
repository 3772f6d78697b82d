const {randomBytes} = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const axios = require('axios');
const WebSocket = require('ws');
const {startMidiRelay} = require('../../services/midiRelay');
const {applyDemoLabels} = require('../demo/labels');
const {loadDemoSong} = require('../demo/song');
const {createSimulator} = require('../simulator');
const {connectClient} = require('./client');
const {
  EXIT_CODE_PORT_IN_USE,
  findFreePort,
  spawnServer,
} = require('./serverProcess');
const {waitUntil} = require('./waitUntil');

const RELAY_RETRY_DELAY_MS = 100;
const STATUS_POLL_INTERVAL_MS = 50;

/**
 * The real server binary, connected to a simulator through the real relay.
 * `owner` is an axios client for the owner API, with paths below /api/v1.
 */
class Bridge {
  constructor({simulatorOptions, dataDirectory, port, lanAddress, onLog}) {
    this.hasTemporaryData = !dataDirectory;
    this.dataDirectory =
      dataDirectory ?? fs.mkdtempSync(path.join(os.tmpdir(), 'longthrow-'));
    this.port = port;
    this.lanAddress = lanAddress ?? '';
    this.onLog = onLog;
    this.ownerToken = randomBytes(32).toString('hex');
    this.pin = undefined;
    this.pinHash = null;
    this.server = null;
    this.relay = null;
    this.relayTimer = null;
    this.clients = [];
    this.simulator = createSimulator(simulatorOptions);
    this.simulator.onAttach(() => this.startRelay());
    this.owner = axios.create({
      headers: {Authorization: `Bearer ${this.ownerToken}`},
      proxy: false,
    });
    this.owner.interceptors.request.use(config => ({
      ...config,
      baseURL: `${this.url}/api/v1`,
    }));
  }

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** Resolves with the owner API's status. */
  async getStatus() {
    return (await this.owner.get('/status')).data;
  }

  /** Waits until the console's `linkState` is one of `expectedStates`. */
  async waitForLinkState(...expectedStates) {
    let linkState;
    await waitUntil(
      async () => {
        linkState = (await this.getStatus()).console.linkState;
        return expectedStates.includes(linkState);
      },
      {
        intervalMs: STATUS_POLL_INTERVAL_MS,
        description: () => `linkState ${expectedStates}; it is ${linkState}`,
      },
    );
  }

  /** Waits until the server has read the whole console. */
  waitForSync() {
    return this.waitForLinkState('connected');
  }

  /** Sets the PIN, which `restart` keeps and `connectClient` enters. */
  async setPin(pin) {
    this.pinHash = (await this.owner.put('/pin', {pin})).data.pinHash;
    this.pin = pin;
  }

  /** Connects a client (an engineer by default) that `stop` closes. */
  async connectClient(credentials = {}) {
    const pin = credentials.role === 'musician' ? undefined : this.pin;
    const client = await connectClient(this.url, {pin, ...credentials});
    this.clients.push(client);
    return client;
  }

  /** Ends the server at once, as a power loss would. `restart` starts it again. */
  kill() {
    return this.stopServer('SIGKILL');
  }

  /** Starts the server again on the same data, with an optional new `port` and `pinHash`. */
  async restart({port = this.port, pinHash = this.pinHash} = {}) {
    await this.stopServer();
    Object.assign(this, {port, pinHash});
    await this.startServer();
  }

  /** Stops everything, and deletes the data directory if it is temporary. */
  async stop() {
    this.clients.forEach(client => client.close());
    await this.stopServer();
    this.simulator.dispose();
    if (this.hasTemporaryData) {
      fs.rmSync(this.dataDirectory, {recursive: true, force: true});
    }
  }

  async startServer() {
    this.server = await spawnServer(this);
    this.startRelay();
  }

  /** Another process may take a free port before the server binds it. */
  async startServerOnFreePort() {
    this.port = await findFreePort();
    try {
      await this.startServer();
    } catch (error) {
      if (error.exitCode !== EXIT_CODE_PORT_IN_USE) {
        throw error;
      }
      await this.startServerOnFreePort();
    }
  }

  async stopServer(signal) {
    const {server} = this;
    this.server = null;
    const exited = server?.stop(signal);
    this.stopRelay();
    await exited;
  }

  startRelay() {
    this.stopRelay();
    if (!this.server || !this.simulator.isAttached) {
      return;
    }
    this.relay = startMidiRelay({
      consolePort: this.simulator,
      url: `ws://127.0.0.1:${this.port}/api/v1/console/midi`,
      ownerToken: this.ownerToken,
      WebSocket,
      onClose: () => {
        this.relayTimer = setTimeout(
          () => this.startRelay(),
          RELAY_RETRY_DELAY_MS,
        );
      },
    });
  }

  stopRelay() {
    clearTimeout(this.relayTimer);
    this.relay?.stop();
  }
}

/**
 * Starts a bridge from the binary in build/.
 *
 * @param {object} [options]
 * @param {object} [options.simulatorOptions] See dev/simulator/options.js.
 * @param {Function} [options.prepareSimulator] Receives the simulator before the server first sees it.
 * @param {string} [options.pin] The engineer PIN; none by default.
 * @param {boolean} [options.withDemo] Loads the demo song and its names, colours and groups.
 * @param {boolean} [options.waitsForSync] By default true, unless the console is unplugged or has factory settings.
 * @param {string} [options.dataDirectory] By default a temporary directory.
 * @param {number} [options.port] By default a free port.
 * @param {string} [options.lanAddress] By default the server listens on loopback only.
 * @param {Function} [options.onLog] Receives the server's standard error.
 * @returns {Promise<Bridge>}
 */
async function startBridge(options = {}) {
  const bridge = new Bridge(options);
  const {simulator} = bridge;
  try {
    if (options.withDemo) {
      loadDemoSong(simulator);
    }
    options.prepareSimulator?.(simulator);
    await (bridge.port ? bridge.startServer() : bridge.startServerOnFreePort());
    if (options.pin) {
      await bridge.setPin(options.pin);
    }
    const canSync =
      simulator.isAttached && !simulator.options.hasFactorySettings;
    if (options.waitsForSync ?? canSync) {
      await bridge.waitForSync();
    }
    if (options.withDemo && canSync) {
      await applyDemoLabels(bridge);
    }
    return bridge;
  } catch (error) {
    await bridge.stop();
    throw error;
  }
}

module.exports = {startBridge};

import axios from 'axios';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import WebSocket from 'ws';
import {connectClient, findFreePort, waitUntil} from '../../../dev/harness';
import {
  createMemoryAsyncStorage,
  createMemorySecureStore,
} from '../../../dev/phone/standIns';
import {createSimulator} from '../../../dev/simulator';
import {createBridgeProcess} from '../../../services/bridgeProcess';
import {createAppServices} from '../../../services/createAppServices';
import {startMidiRelay} from '../../../services/midiRelay';
import {createUsbConsolePort} from '../../../services/usbConsolePort';
import {createNodeBridgeService, createSimulatedUsbMidi} from './nativeModules';
import {createNodeFiles} from './nodeFiles';

const STATUS_INTERVAL_MS = 50;
const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) {
    await cleanUp();
  }
});

const getServerOrigin = port => `http://127.0.0.1:${port}`;

/** Holds a loopback port until the test ends, as another app would. */
export async function occupyPort() {
  const server = net.createServer(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanups.push(() => server.close());
  return server.address().port;
}

/** Returns a new directory that is deleted when the test ends. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'longthrow-phone-'));
  cleanups.push(() => fs.rmSync(directory, {recursive: true, force: true}));
  return directory;
}

/**
 * Runs the app's services as index.js composes them, with only the native
 * modules replaced, on a fresh data directory and until the test ends.
 */
export async function launchPhone({
  port,
  simulatorOptions,
  directory = createTemporaryDirectory(),
  secureStore = createMemorySecureStore(),
} = {}) {
  const simulator = createSimulator(simulatorOptions);
  const bridgeService = createNodeBridgeService();
  const http = axios.create({proxy: false});
  const services = createAppServices({
    consolePort: createUsbConsolePort(createSimulatedUsbMidi(simulator)),
    bridgeProcess: createBridgeProcess(bridgeService, async () => '0.0.0.0'),
    startRelay: options => startMidiRelay({...options, WebSocket}),
    http,
    getServerOrigin,
    secureStore,
    asyncStorage: createMemoryAsyncStorage({
      port: port ?? (await findFreePort()),
    }),
    generateToken: randomUUID,
    files: createNodeFiles(directory, http),
  });
  const {bridge} = services;
  cleanups.push(async () => {
    await bridge.stopServer();
    simulator.dispose();
  });
  await bridge.start();

  /** Polls as the screens do, until `predicate` holds for the app's state. */
  function waitForState(predicate) {
    return waitUntil(
      async () => {
        await bridge.refreshStatus();
        return predicate(bridge.store.getState());
      },
      {
        intervalMs: STATUS_INTERVAL_MS,
        description: () =>
          `${predicate}; state is ${JSON.stringify(bridge.store.getState())}`,
      },
    );
  }

  return {
    ...services,
    simulator,
    bridgeService,
    directory,
    waitForState,
    waitForServer: () => waitForState(state => state.status),
    waitForLinkState: expected =>
      waitForState(state => state.status?.console.linkState === expected),

    /** Joins as a browser would, on the app's current port. */
    async connectClient(credentials) {
      const {settings} = bridge.store.getState();
      const url = getServerOrigin(settings.port);
      const client = await connectClient(url, credentials);
      cleanups.push(() => client.close());
      return client;
    },
  };
}

/** Like `launchPhone`, and waits until the server answers. */
export async function startPhone(options) {
  const phone = await launchPhone(options);
  await phone.waitForServer();
  return phone;
}

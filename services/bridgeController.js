import {createOwnerApi} from '../api/ownerApi';
import {createBridgeStore} from '../store/createBridgeStore';
import {superviseRelay} from './relaySupervisor';
import {createSecretStorage} from './secretStorage';
import {createServerLifecycle} from './serverLifecycle';
import {loadSettings, saveSettings} from './settingsStorage';

/**
 * Creates the controller that keeps the server, the relay and the phone's
 * state in step. It uses neither React nor timers, so it keeps working while
 * the activity is paused or destroyed. Its operations run one at a time.
 *
 * @param {import('./createAppServices').PlatformServices} platform
 */
export function createBridgeController(platform) {
  const {consolePort, bridgeProcess, asyncStorage} = platform;
  const store = createBridgeStore();
  const secretStorage = createSecretStorage(
    platform.secureStore,
    platform.generateToken,
  );
  const server = createServerLifecycle({
    store,
    bridgeProcess,
    secretStorage,
    dataDirectory: platform.files.dataDirectory,
  });
  const getConnection = () => ({
    origin: platform.getServerOrigin(store.getState().settings.port),
    ownerToken: server.getOwnerToken(),
  });
  const api = createOwnerApi(platform.http, getConnection);
  const relay = superviseRelay({
    store,
    consolePort,
    startRelay: platform.startRelay,
    getConnection,
  });
  let lastOperation = Promise.resolve();

  function enqueue(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  const isListening = () => store.getState().server.status === 'listening';

  async function readStatus() {
    const serverState = store.getState().server;
    const changes = await api.getStatus().then(
      status => ({status, isUnreachable: false}),
      () => ({isUnreachable: true}),
    );
    if (isListening() && store.getState().server === serverState) {
      store.setState(changes);
    }
  }

  async function applyAddress() {
    const {settings, network} = store.getState();
    try {
      await server.updateStartParameters();
      if (isListening()) {
        const lanAddress = network?.address ?? '';
        await api.setNetwork({port: settings.port, lanAddress});
      }
      store.setState({addressError: null});
    } catch (addressError) {
      store.setState({addressError});
    }
    await readStatus();
  }

  async function publishBattery() {
    const {battery} = store.getState();
    if (battery && isListening()) {
      // The next battery event or server start replaces a lost report.
      await api.setBattery(battery).catch(() => {});
    }
  }

  function subscribeToPlatform() {
    consolePort.onStateChange(usb => store.setState({usb}));
    bridgeProcess.onStateChange(processState => {
      server.handleProcessState(processState);
      if (isListening()) {
        enqueue(applyAddress);
        enqueue(publishBattery);
      }
    });
    bridgeProcess.onAddressChange(network => {
      store.setState({network, addressError: null});
      enqueue(applyAddress);
    });
    bridgeProcess.onBatteryChange(battery => {
      store.setState({battery});
      enqueue(publishBattery);
    });
    store.setState({
      usb: consolePort.getState(),
      network: bridgeProcess.getAddress(),
      battery: bridgeProcess.getBattery(),
    });
  }

  /** Applies `changes` at once, even if storing them then fails. */
  function changeSettings(changes) {
    const settings = {...store.getState().settings, ...changes};
    store.setState({settings});
    return saveSettings(asyncStorage, settings);
  }

  async function changePort(port) {
    const {status, server: serverState} = store.getState();
    const wasListening = isListening();
    if (wasListening) {
      await api.setNetwork({port, lanAddress: status?.lanAddress ?? ''});
    }
    const needsLaunch = !wasListening && serverState.status !== 'stopped';
    await Promise.all([
      changeSettings({port}),
      needsLaunch ? server.launch() : applyAddress(),
    ]);
  }

  /** Runs `request(api)`, then reads the status that results. */
  function update(request) {
    return enqueue(async () => {
      try {
        await request(api);
      } finally {
        await readStatus();
      }
    });
  }

  return {
    store,
    api,
    update,

    /** Loads the settings and starts the server. Call it once per process. */
    start: () =>
      enqueue(async () => {
        const settings = await loadSettings(asyncStorage);
        store.setState({settings, isLoaded: true});
        subscribeToPlatform();
        await server.launch();
      }),

    /** Reads the server's status into the store; never rejects. */
    refreshStatus: () => enqueue(readStatus),
    restartServer: () => enqueue(server.launch),
    stopServer: () => enqueue(() => bridgeProcess.stop()),
    retryAddress: () => enqueue(applyAddress),

    /** Asks for USB permission if it is needed, and opens the interface again. */
    retryUsb() {
      relay.retry();
      return consolePort.requestPermission();
    },

    /**
     * Discards unreadable secrets and starts the server. Its database still
     * requires the PIN, so no engineer can join until a new one is set.
     */
    resetSecrets: () =>
      enqueue(async () => {
        await secretStorage.clear();
        await server.launch();
      }),

    setPin: pin =>
      update(async () => {
        const {pinHash} = await api.setPin(pin);
        await server.savePinHash(pinHash);
      }),

    clearPin: () =>
      update(async () => {
        await api.clearPin();
        await server.savePinHash(null);
      }),

    /** Rejects with `port_in_use` if a running server cannot move; it then keeps its port. */
    setPort: port => enqueue(() => changePort(port)),

    setKeepAwake: keepAwake => changeSettings({keepAwake}),

    /** Records that the guide was seen, and asks to show the service's notification. */
    finishGuide: () =>
      Promise.allSettled([
        changeSettings({hasSeenGuide: true}),
        bridgeProcess.requestNotificationPermission(),
      ]),
  };
}

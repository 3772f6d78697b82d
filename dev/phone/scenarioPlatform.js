import {version} from '../../package.json';
import {BACKUP_SUMMARY, NETWORK} from './sampleData';
import {createScriptedServer} from './scriptedServer';
import {
  createHardwareStandIns,
  createMemoryAsyncStorage,
  createMemorySecureStore,
  startIdleRelay,
} from './standIns';

const CONNECTED_USB = {
  status: 'connected',
  deviceName: 'UM-ONE',
  errorMessage: null,
};

const doNothing = async () => {};

function createScenarioFiles({backupFiles = [], backupError}) {
  let entries = backupFiles;
  return {
    dataDirectory: 'data',
    cacheDirectory: 'cache',
    list: async directory =>
      entries.filter(({uri}) => uri.startsWith(directory)),
    async download(_request, uri) {
      const name = uri.split('/').pop();
      const entry = {name, uri, size: 48000, modifiedAt: Date.now()};
      entries = [...entries, entry];
      return entry;
    },
    upload: async () => ({
      status: backupError ? 422 : 200,
      body: JSON.stringify(backupError ?? BACKUP_SUMMARY),
    }),
    async remove(uri) {
      entries = entries.filter(entry => entry.uri !== uri);
    },
    pick: async () => ({name: 'gig.json', uri: 'picked/gig.json', size: 9000}),
    share: doNothing,
  };
}

/**
 * Creates `PlatformServices` that hold the app in `scenario`; scenarios.js
 * shows its fields. The result also exposes `hardware` and `server`, through
 * which a test changes that state.
 */
export function createScenarioPlatform(scenario = {}) {
  const {hardware, consolePort, bridgeProcess} = createHardwareStandIns({
    usb: {...CONNECTED_USB, ...scenario.usb},
    network: scenario.network === undefined ? NETWORK : scenario.network,
    battery: scenario.battery ?? {level: 80, isCharging: false},
  });
  const server = createScriptedServer(scenario);
  const secureStore = createMemorySecureStore({pinHash: scenario.pinHash});
  const setServerState = state =>
    hardware.setState({server: {errorMessage: null, ...state}});

  if (scenario.secureStoreError) {
    secureStore.getItemAsync = () =>
      Promise.reject(new Error(scenario.secureStoreError));
  }

  return {
    hardware,
    server,
    consolePort: {
      ...consolePort,
      requestPermission: async () => hardware.setState({usb: CONNECTED_USB}),
    },
    bridgeProcess: {
      ...bridgeProcess,
      async start() {
        if (scenario.serviceError) {
          throw new Error(scenario.serviceError);
        }
        setServerState({status: 'starting'});
        setServerState(scenario.process ?? {status: 'listening'});
      },
      updateParameters: doNothing,
      stop: async () => setServerState({status: 'stopped'}),
    },
    startRelay: startIdleRelay,
    http: server.http,
    getServerOrigin: port => `http://127.0.0.1:${port}`,
    secureStore,
    asyncStorage: createMemoryAsyncStorage({
      hasSeenGuide: true,
      ...scenario.settings,
    }),
    generateToken: () => 'owner-token',
    files: createScenarioFiles(scenario),
    device: {
      appVersion: version,
      copyText: doNothing,
      activateKeepAwake: doNothing,
      deactivateKeepAwake: doNothing,
      openWifiSettings: doNothing,
      openAppSettings: doNothing,
    },
  };
}

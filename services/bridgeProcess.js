import {createLanAddressStore} from './networkAddress';

const STATUSES_BY_EXIT_CODE = {3: 'portInUse', 4: 'storageFailed'};

/**
 * @typedef {object} StartParameters
 * @property {string} dataDirectory An absolute path or a `file://` URI.
 * @property {number} port
 * @property {string} lanAddress Empty to listen on loopback only.
 * @property {string} ownerToken
 * @property {string|null} pinHash
 */

/**
 * @typedef {object} ProcessState
 * @property {'stopped'|'starting'|'listening'|'crashed'|'portInUse'|'storageFailed'} status
 *   The service restarts the server, with backoff, from the last three.
 * @property {string|null} errorMessage The server's error line after an exit.
 */

/**
 * Creates the app's handle on the server process, and on the phone's address
 * and battery. Each `on...` function returns its unsubscriber.
 *
 * @param {object} bridgeService The native module of `modules/bridge-service`.
 * @param {() => Promise<string>} getWifiAddress expo-network's `getIpAddressAsync`.
 */
export function createBridgeProcess(bridgeService, getWifiAddress) {
  const lanAddressStore = createLanAddressStore(bridgeService, getWifiAddress);
  let parameters = null;

  function subscribe(eventName, listener) {
    const subscription = bridgeService.addListener(eventName, listener);
    return () => subscription.remove();
  }

  function getParameters() {
    if (!parameters) {
      throw new Error('bridge process: start has not been called');
    }
    return parameters;
  }

  return {
    /**
     * Starts the server, replacing a running one. It resolves before the
     * server listens, and rejects if Android refuses the foreground service.
     *
     * @param {StartParameters} startParameters
     */
    async start(startParameters) {
      parameters = startParameters;
      await bridgeService.start(buildCommand(parameters));
    },

    /**
     * Changes the parameters of the next start or automatic restart. The
     * running server is not affected.
     *
     * @param {Partial<StartParameters>} changes
     */
    async updateParameters(changes) {
      parameters = {...getParameters(), ...changes};
      await bridgeService.setCommand(buildCommand(parameters));
    },

    /** Starts the server again at once, from any status. */
    async restart() {
      await bridgeService.start(buildCommand(getParameters()));
    },

    stop: () => bridgeService.stop(),

    /** @returns {ProcessState} */
    getState: () => toProcessState(bridgeService.getServerState()),

    onStateChange: listener =>
      subscribe('onServerState', state => listener(toProcessState(state))),

    /** @returns {import('./networkAddress').LanAddress|null} */
    getAddress: () => lanAddressStore.getState().lanAddress,

    /** Calls `listener` when the selected address changes or disappears. */
    onAddressChange: listener =>
      lanAddressStore.subscribe(({lanAddress}) => listener(lanAddress)),

    /** @returns {{level: number, isCharging: boolean}|null} */
    getBattery: () => bridgeService.getBattery(),

    onBatteryChange: listener => subscribe('onBatteryChange', listener),

    /**
     * Asks, on Android 13 and later, for permission to show the service's
     * notification. The server runs whatever the answer.
     *
     * @returns {Promise<boolean>} Whether the permission is granted.
     */
    requestNotificationPermission: () =>
      bridgeService.requestNotificationPermission(),
  };
}

/** Secrets go in the environment, which other apps cannot read. */
function buildCommand({dataDirectory, port, lanAddress, ownerToken, pinHash}) {
  return {
    arguments: [
      '--data-dir',
      dataDirectory.replace(/^file:\/\//, ''),
      '--port',
      String(port),
      ...(lanAddress ? ['--lan-address', lanAddress] : []),
      '--exit-on-stdin-close',
    ],
    environment: {
      LONGTHROW_OWNER_TOKEN: ownerToken,
      ...(pinHash ? {LONGTHROW_PIN_HASH: pinHash} : {}),
    },
  };
}

function toProcessState({phase, exitCode, errorLine}) {
  if (phase !== 'exited') {
    return {status: phase, errorMessage: null};
  }
  return {
    status: STATUSES_BY_EXIT_CODE[exitCode] ?? 'crashed',
    errorMessage: errorLine || `server exited with code ${exitCode}`,
  };
}

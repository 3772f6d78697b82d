import BridgeError from '../utils/BridgeError';

const FAILURE_STATUSES = ['crashed', 'portInUse', 'storageFailed'];

/**
 * Starts the server process with its secrets, and mirrors its state into
 * `store`. Without readable secrets it starts nothing.
 *
 * @param {object} options
 * @param {ReturnType<import('../store/createBridgeStore').createBridgeStore>} options.store
 * @param {ReturnType<import('./bridgeProcess').createBridgeProcess>} options.bridgeProcess
 * @param {ReturnType<import('./secretStorage').createSecretStorage>} options.secretStorage
 * @param {string} options.dataDirectory
 */
export function createServerLifecycle({
  store,
  bridgeProcess,
  secretStorage,
  dataDirectory,
}) {
  let secrets = null;

  function setServerState(status, errorMessage = null) {
    store.setState({
      server: {status, errorMessage},
      status: null,
      isUnreachable: false,
    });
  }

  function recordCrash(message) {
    const count = (store.getState().crashRecord?.count ?? 0) + 1;
    const lastAt = new Date().toISOString();
    store.setState({
      crashRecord: {code: 'server_crashed', message, count, lastAt},
    });
  }

  function getStartParameters() {
    const {settings, network} = store.getState();
    return {
      dataDirectory,
      port: settings.port,
      lanAddress: network?.address ?? '',
      ...secrets,
    };
  }

  /** Makes an automatic restart use the current port, address and PIN. */
  async function updateStartParameters() {
    if (secrets) {
      await bridgeProcess.updateParameters(getStartParameters());
    }
  }

  return {
    updateStartParameters,

    /** Starts or restarts the server. A failure becomes the `server` state. */
    async launch() {
      setServerState('starting');
      try {
        secrets ??= await secretStorage.load();
      } catch (error) {
        setServerState('secretsUnavailable', error.message);
        return;
      }
      store.setState({hasPinHash: Boolean(secrets.pinHash)});
      try {
        await bridgeProcess.start(getStartParameters());
      } catch (error) {
        setServerState('serviceRefused', error.message);
      }
    },

    /** @param {import('./bridgeProcess').ProcessState} processState */
    handleProcessState({status, errorMessage}) {
      if (status === 'crashed') {
        recordCrash(errorMessage);
      }
      // A failure stays on screen through the service's automatic restarts.
      const isRetry =
        status === 'starting' &&
        FAILURE_STATUSES.includes(store.getState().server.status);
      if (!isRetry) {
        setServerState(status, errorMessage);
      }
    },

    /** Throws unless our own process holds the port: another app could be listening on it. */
    getOwnerToken() {
      const {status} = store.getState().server;
      if (status !== 'listening' || !secrets) {
        throw new BridgeError(
          'server_unavailable',
          `server status is ${status}, expected listening`,
        );
      }
      return secrets.ownerToken;
    },

    /** Uses `pinHash` (null for no PIN) at every later start. */
    async savePinHash(pinHash) {
      secrets = {...secrets, pinHash};
      store.setState({hasPinHash: Boolean(pinHash)});
      try {
        await Promise.all([
          secretStorage.savePinHash(pinHash),
          updateStartParameters(),
        ]);
      } catch (error) {
        throw new BridgeError('pin_not_saved', error.message);
      }
    },
  };
}

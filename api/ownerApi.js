import BridgeError from '../utils/BridgeError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 5000;

/**
 * Creates the client of the server's owner API. Every call rejects with a
 * `BridgeError`: the server's own code, or `server_unavailable`.
 *
 * @param {import('axios').AxiosInstance} http
 * @param {() => {origin: string, ownerToken: string}} getConnection Throws
 *   while the token must not be sent.
 */
export function createOwnerApi(http, getConnection) {
  /** The URL and headers of `path`, also for transfers that bypass axios. */
  function buildRequest(path) {
    const {origin, ownerToken} = getConnection();
    return {
      url: `${origin}/api/v1${path}`,
      headers: {Authorization: `Bearer ${ownerToken}`},
    };
  }

  async function send(method, path, data) {
    const request = buildRequest(path);
    try {
      const response = await http.request({
        ...request,
        method,
        data,
        timeout: REQUEST_TIMEOUT_MS,
      });
      return response.data;
    } catch (error) {
      const failure = error.response?.data;
      throw failure?.code
        ? new BridgeError(failure.code, failure.message)
        : new BridgeError('server_unavailable', error.message);
    }
  }

  return {
    buildRequest,
    /** @returns {Promise<Schemas['BridgeStatus']>} */
    getStatus: () => send('get', '/status'),
    /** @param {Schemas['Network']} network */
    setNetwork: network => send('put', '/network', network),
    /** @param {Schemas['Battery']} battery */
    setBattery: battery => send('put', '/battery', battery),
    /** @returns {Promise<Schemas['PinHash']>} */
    setPin: pin => send('put', '/pin', {pin}),
    clearPin: () => send('delete', '/pin'),
    /** @returns {Promise<Schemas['ConsoleModel'][]>} */
    listConsoleModels: () => send('get', '/console/models'),
    /** @param {Schemas['ModelOverride']['modelId']} modelId */
    setConsoleModel: modelId => send('put', '/console/model', {modelId}),
    /** @param {Schemas['EffectCountOverride']['count']} count */
    setEffectCount: count => send('put', '/console/effect-count', {count}),
    resyncConsole: () => send('post', '/console/resync'),
    setUpConsole: () => send('post', '/console/setup'),
    /** @param {Schemas['Consent'][]} consents */
    fixConsoleSettings: consents =>
      send('post', '/console/settings/fix', {consents}),
    clearConsents: () => send('delete', '/console/consents'),
    startConsoleCheck: () => send('post', '/console/check'),
    /** @returns {Promise<Schemas['ConsoleCheck']>} */
    getConsoleCheck: () => send('get', '/console/check'),
    stopConsoleCheck: () => send('delete', '/console/check'),
  };
}

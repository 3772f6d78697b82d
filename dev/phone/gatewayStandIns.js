import axios from 'axios';
import {
  createHardwareStandIns,
  createMemorySecureStore,
  startIdleRelay,
} from './standIns';

const DEVICE_NAME = 'Simulator';

function toHardwareState({isListening, isAttached, lanAddress}) {
  return {
    server: {status: isListening ? 'listening' : 'stopped', errorMessage: null},
    usb: {
      status: isAttached ? 'connected' : 'none',
      deviceName: DEVICE_NAME,
      errorMessage: null,
    },
    network: lanAddress ? {address: lanAddress, kind: 'wifi'} : null,
  };
}

/**
 * Stand-ins that mirror the bridge behind gateway.js. The app adopts that
 * bridge's port, PIN and running server instead of imposing its own. Call
 * `refresh` regularly to follow the simulator's cable.
 */
export function createGatewayStandIns({origin, ownerToken, asyncStorage}) {
  const gateway = axios.create({
    baseURL: origin,
    headers: {Authorization: `Bearer ${ownerToken}`},
  });
  const sendCommand = async (path, body = {}) =>
    (await gateway.post(path, body)).data;
  const {hardware, consolePort, bridgeProcess} = createHardwareStandIns();
  let hasAdoptedServer = false;

  async function runCommand(path, body) {
    hardware.setState(toHardwareState(await sendCommand(path, body)));
  }

  async function refresh() {
    if (hasAdoptedServer) {
      await runCommand('/state');
    }
  }

  return {
    refresh,
    consolePort: {...consolePort, requestPermission: refresh},
    bridgeProcess: {
      ...bridgeProcess,
      async start(parameters) {
        hardware.setState({server: {status: 'starting', errorMessage: null}});
        await runCommand(hasAdoptedServer ? '/restart' : '/state', parameters);
        hasAdoptedServer = true;
      },
      updateParameters: parameters => sendCommand('/parameters', parameters),
      stop: () => runCommand('/stop'),
    },
    startRelay: startIdleRelay,
    http: axios.create(),
    getServerOrigin: () => origin,
    secureStore: {
      ...createMemorySecureStore(),
      getItemAsync: async key =>
        ({...(await sendCommand('/state')), ownerToken})[key],
    },
    asyncStorage: {
      async getItem(key) {
        const settings = JSON.parse(await asyncStorage.getItem(key));
        const {port} = await sendCommand('/state');
        return JSON.stringify({...settings, port});
      },
      setItem: (key, value) => asyncStorage.setItem(key, value),
    },
    generateToken: () => ownerToken,
  };
}

import {createBridgeProcess} from '../../services/bridgeProcess';
import createFakeNativeModule from './createFakeNativeModule';

const parameters = {
  dataDirectory: 'file:///data/files/bridge',
  port: 8080,
  lanAddress: '192.168.1.20',
  ownerToken: 'owner-token',
  pinHash: 'pin-hash',
};
const wifi = {name: 'wlan0', addresses: ['192.168.1.20']};
const cellular = {name: 'rmnet0', addresses: ['10.1.1.1']};

let bridgeService;
let getWifiAddress;
let bridgeProcess;

const flushPromises = () => new Promise(setImmediate);

beforeEach(async () => {
  bridgeService = createFakeNativeModule({
    start: jest.fn(),
    setCommand: jest.fn(),
    listNetworkInterfaces: () => [wifi],
  });
  getWifiAddress = jest.fn(async () => '192.168.1.20');
  bridgeProcess = createBridgeProcess(bridgeService, getWifiAddress);
  await flushPromises();
});

const getLastCommand = () => bridgeService.start.mock.lastCall[0];

function pollInterfaces(networkInterfaces) {
  bridgeService.emit('onNetworkPoll', {networkInterfaces});
  return flushPromises();
}

test('start passes settings as arguments and secrets in the environment', async () => {
  await bridgeProcess.start(parameters);
  expect(getLastCommand()).toEqual({
    arguments: [
      '--data-dir',
      '/data/files/bridge',
      '--port',
      '8080',
      '--lan-address',
      '192.168.1.20',
      '--exit-on-stdin-close',
    ],
    environment: {
      LONGTHROW_OWNER_TOKEN: 'owner-token',
      LONGTHROW_PIN_HASH: 'pin-hash',
    },
  });
});

test('start omits an empty LAN address', async () => {
  await bridgeProcess.start({...parameters, lanAddress: ''});
  expect(getLastCommand().arguments).not.toContain('--lan-address');
});

test('updateParameters changes the command without a restart', async () => {
  await bridgeProcess.start(parameters);
  await bridgeProcess.updateParameters({pinHash: null});
  expect(bridgeService.setCommand.mock.lastCall[0].environment).toEqual({
    LONGTHROW_OWNER_TOKEN: 'owner-token',
  });
  expect(bridgeService.start).toHaveBeenCalledTimes(1);
});

test('restart uses the updated parameters', async () => {
  await bridgeProcess.start(parameters);
  await bridgeProcess.updateParameters({port: 9000});
  await bridgeProcess.restart();
  expect(getLastCommand().arguments).toContain('9000');
});

test('restart rejects before start', async () => {
  await expect(bridgeProcess.restart()).rejects.toThrow('has not been called');
});

test.each([
  ['listening', null, null, 'listening', null],
  ['exited', 3, 'port 8080 is in use', 'portInUse', 'port 8080 is in use'],
  ['exited', 4, 'disk is full', 'storageFailed', 'disk is full'],
  ['exited', 137, null, 'crashed', 'server exited with code 137'],
])(
  'phase %s with exit code %s and line %p is reported as %s',
  (phase, exitCode, errorLine, status, errorMessage) => {
    const listener = jest.fn();
    bridgeProcess.onStateChange(listener);
    bridgeService.emit('onServerState', {phase, exitCode, errorLine});
    expect(listener).toHaveBeenCalledWith({status, errorMessage});
  },
);

test('getAddress identifies WiFi before the first poll', () => {
  expect(bridgeProcess.getAddress()).toEqual({
    address: '192.168.1.20',
    kind: 'wifi',
  });
});

test('getAddress finds a hotspot, for which there is no WiFi address', async () => {
  getWifiAddress.mockResolvedValue('0.0.0.0');
  await pollInterfaces([{name: 'wlan0', addresses: ['192.168.43.1']}]);
  expect(bridgeProcess.getAddress()).toEqual({
    address: '192.168.43.1',
    kind: 'hotspot',
  });
});

test('getAddress finds Ethernet when getWifiAddress rejects', async () => {
  getWifiAddress.mockRejectedValue(new Error('no WiFi service'));
  await pollInterfaces([{name: 'eth0', addresses: ['10.0.0.5']}]);
  expect(bridgeProcess.getAddress()).toEqual({
    address: '10.0.0.5',
    kind: 'ethernet',
  });
});

test('onAddressChange reports only changes of the selected address', async () => {
  const listener = jest.fn();
  bridgeProcess.onAddressChange(listener);
  for (const networkInterfaces of [[wifi, cellular], [cellular], [wifi]]) {
    await pollInterfaces(networkInterfaces);
  }
  expect(listener.mock.calls).toEqual([
    [null],
    [{address: '192.168.1.20', kind: 'wifi'}],
  ]);
});

test('a listener receives nothing after it unsubscribes', () => {
  const listener = jest.fn();
  bridgeProcess.onBatteryChange(listener)();
  bridgeService.emit('onBatteryChange', {level: 50, isCharging: false});
  expect(listener).not.toHaveBeenCalled();
});

import {waitFor} from '@testing-library/react-native';
import bridgeService from '../../modules/bridge-service';

jest.mock('../../modules/bridge-service', () => ({
  addListener: jest.fn(),
  listNetworkInterfaces: () => [{name: 'wlan0', addresses: ['192.168.1.42']}],
  getBattery: () => null,
  start: jest.fn(),
}));
jest.mock('../../modules/usb-midi', () => ({
  addListener: jest.fn(),
  listDevices: () => [],
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-network', () => ({
  getIpAddressAsync: async () => '192.168.1.42',
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async key => `stored-${key}`,
}));
jest.mock('expo-constants', () => ({expoConfig: require('../../app.config')}));

test('index.js starts the protected server before any screen is mounted', async () => {
  require('../../index');
  await waitFor(() => expect(bridgeService.start).toHaveBeenCalled());
  expect(bridgeService.start).toHaveBeenCalledWith({
    arguments: expect.arrayContaining([
      expect.stringMatching(/^\/.*\/server$/),
      '8080',
      '192.168.1.42',
    ]),
    environment: {
      LONGTHROW_OWNER_TOKEN: 'stored-ownerToken',
      LONGTHROW_PIN_HASH: 'stored-pinHash',
    },
  });
});

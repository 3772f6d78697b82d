import {selectLanAddress} from '../../services/networkAddress';

const WIFI_ADDRESS = '192.168.1.20';

const buildInterface = (name, ...addresses) => ({name, addresses});

const loopback = buildInterface('lo', '127.0.0.1');
const wifi = buildInterface('wlan0', WIFI_ADDRESS);
const hotspot = buildInterface('ap0', '192.168.43.1');
const ethernet = buildInterface('eth0', '10.0.0.5');
const cellular = buildInterface('rmnet_data0', '10.71.3.9');
const vpn = buildInterface('tun0', '10.8.0.2');

test.each([
  ['wifi', WIFI_ADDRESS, [loopback, cellular, vpn, wifi]],
  ['hotspot', '192.168.43.1', [cellular, wifi, hotspot]],
  ['ethernet', '10.0.0.5', [wifi, hotspot, ethernet]],
])('selects %s over the interfaces before it', (kind, address, interfaces) => {
  expect(selectLanAddress(interfaces, WIFI_ADDRESS)).toEqual({address, kind});
});

test.each(['ap0', 'ap_br_wlan2', 'softap0', 'swlan0', 'wlan0', 'wlan1'])(
  'recognizes %s as a hotspot when it lacks the WiFi address',
  name => {
    expect(selectLanAddress([{...hotspot, name}], WIFI_ADDRESS).kind).toBe(
      'hotspot',
    );
  },
);

test('recognizes WiFi by its address, whatever the interface name', () => {
  const renamed = {...wifi, name: 'mlan0'};
  expect(selectLanAddress([renamed], WIFI_ADDRESS).kind).toBe('wifi');
});

test.each([
  ['no interface', []],
  ['loopback', [loopback]],
  ['cellular', [cellular]],
  ['a VPN', [vpn]],
  ['MediaTek cellular', [buildInterface('ccmni1', '10.3.2.1')]],
  ['464XLAT', [buildInterface('v4-wlan0', '192.0.0.4')]],
  ['WiFi Direct', [buildInterface('p2p-wlan0-0', '192.168.49.1')]],
])('selects nothing from %s', (_name, interfaces) => {
  expect(selectLanAddress(interfaces, WIFI_ADDRESS)).toBeNull();
});

test.each([
  '0.0.0.0',
  '100.64.0.1',
  '169.254.1.2',
  '172.15.0.1',
  '172.32.0.1',
  '203.0.113.7',
  'fe80::1',
])('skips %s, which is not private IPv4', address => {
  const networkInterface = {...wifi, addresses: [address, '172.16.0.9']};
  expect(selectLanAddress([networkInterface], address).address).toBe(
    '172.16.0.9',
  );
});

import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';

/**
 * @typedef {object} NetworkInterface
 * @property {string} name The kernel's name, such as `wlan0`.
 * @property {string[]} addresses
 */

/** @typedef {{address: string, kind: 'ethernet'|'hotspot'|'wifi'}} LanAddress */

const KINDS_BY_PRIORITY = ['ethernet', 'hotspot', 'wifi'];

// Allowlists, because cellular and VPN interfaces also have private addresses.
const HOTSPOT_NAME_PATTERN = /^(ap|ap_br_\w+|softap|swlan|wlan|wifi)\d+$/;
const ETHERNET_NAME_PATTERN = /^eth\d+$/;

const PRIVATE_IPV4_PATTERN =
  /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;

/**
 * Selects the private IPv4 address that browsers should open.
 *
 * A hotspot outranks WiFi: an owner who turns it on expects clients to join
 * it, even while the phone is also a member of another network.
 *
 * @param {NetworkInterface[]} networkInterfaces
 * @param {string|null} wifiAddress The phone's address as a WiFi client.
 * @returns {LanAddress|null}
 */
export function selectLanAddress(networkInterfaces, wifiAddress) {
  const candidates = networkInterfaces.flatMap(({name, addresses}) =>
    addresses
      .filter(address => PRIVATE_IPV4_PATTERN.test(address))
      .map(address => ({
        address,
        kind: address === wifiAddress ? 'wifi' : getKindByName(name),
      })),
  );
  return (
    KINDS_BY_PRIORITY.map(kind =>
      candidates.find(candidate => candidate.kind === kind),
    ).find(Boolean) ?? null
  );
}

/**
 * Creates a store of `{lanAddress}` that follows the phone's interfaces.
 *
 * @param {object} bridgeService The native module of `modules/bridge-service`.
 * @param {() => Promise<string>} getWifiAddress Resolves to `0.0.0.0` unless
 *   the phone is a WiFi client, so it cannot supply a hotspot's address.
 */
export function createLanAddressStore(bridgeService, getWifiAddress) {
  const initialInterfaces = bridgeService.listNetworkInterfaces();
  const store = createStore(() => ({
    lanAddress: selectLanAddress(initialInterfaces, null),
  }));

  async function updateLanAddress(networkInterfaces) {
    // A device without WiFi rejects, and can still have Ethernet.
    const wifiAddress = await getWifiAddress().catch(() => null);
    const lanAddress = selectLanAddress(networkInterfaces, wifiAddress);
    if (!shallow(lanAddress, store.getState().lanAddress)) {
      store.setState({lanAddress});
    }
  }

  bridgeService.addListener('onNetworkPoll', ({networkInterfaces}) =>
    updateLanAddress(networkInterfaces),
  );
  updateLanAddress(initialInterfaces);
  return store;
}

function getKindByName(name) {
  if (ETHERNET_NAME_PATTERN.test(name)) {
    return 'ethernet';
  }
  return HOTSPOT_NAME_PATTERN.test(name) ? 'hotspot' : 'unknown';
}

/**
 * @typedef {object} NetworkInterface
 * @property {string} name The kernel's name, such as `wlan0`.
 * @property {'wifi'|'ethernet'|'cellular'|'vpn'|'unknown'} transport `unknown`
 *   when Android does not list the interface as a network, as for a hotspot.
 * @property {string[]} addresses
 */

const KINDS_BY_PRIORITY = ['ethernet', 'hotspot', 'wifi'];

// An allowlist, because an idle cellular interface also has an unknown
// transport and often a private address.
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
 * @returns {{address: string, kind: 'ethernet'|'hotspot'|'wifi'}|null}
 */
export function selectLanAddress(networkInterfaces) {
  const candidates = networkInterfaces.flatMap(networkInterface =>
    networkInterface.addresses
      .filter(address => PRIVATE_IPV4_PATTERN.test(address))
      .map(address => ({address, kind: getKind(networkInterface)})),
  );
  return (
    KINDS_BY_PRIORITY.map(kind =>
      candidates.find(candidate => candidate.kind === kind),
    ).find(Boolean) ?? null
  );
}

function getKind({name, transport}) {
  if (transport !== 'unknown') {
    return transport;
  }
  if (ETHERNET_NAME_PATTERN.test(name)) {
    return 'ethernet';
  }
  return HOTSPOT_NAME_PATTERN.test(name) ? 'hotspot' : 'unknown';
}

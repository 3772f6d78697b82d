import {createStore} from 'zustand/vanilla';
import {DEFAULT_SETTINGS} from '../assets/constants/bridge';

/** @typedef {import('../api/ownerApi').Schemas} Schemas */

/**
 * @typedef {object} BridgeState
 * @property {boolean} isLoaded Whether `settings` has been read from storage.
 * @property {typeof DEFAULT_SETTINGS} settings
 * @property {{status: string, errorMessage: string|null}} server A status of the
 *   server process, or `secretsUnavailable` or `serviceRefused` if it was not started.
 * @property {Schemas['ErrorRecord']|null} crashRecord The server's unexpected exits.
 * @property {Schemas['BridgeStatus']|null} status Null until a listening server answers.
 * @property {boolean} isUnreachable Whether the latest status request failed.
 * @property {boolean} hasPinHash Whether the app holds the hash of a PIN.
 * @property {import('../services/usbConsolePort').UsbState} usb
 * @property {boolean} hasRelayFailed Whether the relay has stopped retrying.
 * @property {{address: string, kind: string}|null} network
 * @property {Error|null} addressError Why the server does not listen on `network`.
 * @property {Schemas['Battery']|null} battery
 */

/** Creates the store that the bridge controller writes and the screens read. */
export function createBridgeStore() {
  return createStore(() => ({
    isLoaded: false,
    settings: DEFAULT_SETTINGS,
    server: {status: 'starting', errorMessage: null},
    crashRecord: null,
    status: null,
    isUnreachable: false,
    hasPinHash: false,
    usb: {status: 'none', deviceName: '', errorMessage: null},
    hasRelayFailed: false,
    network: null,
    addressError: null,
    battery: null,
  }));
}

import satisfies from 'semver/functions/satisfies';
import {LOW_BATTERY_PERCENT} from '../assets/constants/bridge';

const USB_STAGES = {
  none: 'usbNone',
  permissionNeeded: 'usbPermissionNeeded',
  denied: 'usbDenied',
  found: 'usbFound',
};

/**
 * `running`, or what is wrong with the server: `starting`, `stopped`, `crashed`,
 * `portInUse`, `storageFailed`, `secretsUnavailable`, `serviceRefused`,
 * `unreachable` or `versionMismatch`. Patch releases share one API.
 */
export function selectServerStage({server, status, isUnreachable}, appVersion) {
  if (server.status !== 'listening') {
    return server.status;
  }
  if (isUnreachable) {
    return 'unreachable';
  }
  if (!status) {
    return 'starting';
  }
  const [major, minor] = appVersion.split('.');
  return satisfies(status.version, `${major}.${minor}.x`)
    ? 'running'
    : 'versionMismatch';
}

/** The "address:port" that browsers can open now, or null. */
export function selectHost({status, network}) {
  return network && status?.lanAddress === network.address
    ? `${status.lanAddress}:${status.port}`
    : null;
}

/** The stage of the USB interface, or null once it is connected. */
export function selectUsbStage({usb, hasRelayFailed}) {
  if (usb.errorMessage || (usb.status === 'found' && hasRelayFailed)) {
    return 'usbFailed';
  }
  return USB_STAGES[usb.status] ?? null;
}

/** Whether the console answers, and its model is known. */
export function selectIsConsoleLinked({status}) {
  return ['syncing', 'connected'].includes(status?.console.linkState);
}

/** The first obstacle between a running server and a working QR code, or `ready`. */
export function selectSetupStage(state) {
  const usbStage = selectUsbStage(state);
  if (usbStage) {
    return usbStage;
  }
  if (!selectIsConsoleLinked(state)) {
    const linkState = state.status?.console.linkState ?? 'detached';
    return linkState === 'detached' ? 'searching' : linkState;
  }
  if (!state.network) {
    return 'noNetwork';
  }
  if (!selectHost(state)) {
    return state.addressError ? 'addressFailed' : 'addressPending';
  }
  return 'ready';
}

/** `off`, `on`, or `lost` when the server requires a PIN whose hash the app lacks. */
export function selectPinState({status, hasPinHash}) {
  if (hasPinHash) {
    return 'on';
  }
  return status?.pinRequired ? 'lost' : 'off';
}

/** Whether the battery is low and discharging. */
export function selectIsBatteryLow({battery}) {
  return (
    battery !== null &&
    !battery.isCharging &&
    battery.level <= LOW_BATTERY_PERCENT
  );
}

/** How many of the console's settings are in `settingState`. */
export function countConsoleSettings({status}, settingState) {
  const settings = status?.console.settings ?? [];
  return settings.filter(({state}) => state === settingState).length;
}

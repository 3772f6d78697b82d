import {createStore} from 'zustand/vanilla';
import {findMidiDevices} from './usbMidiDevices';
import {decodePackets, encodePackets} from './usbMidiPackets';

/**
 * @typedef {object} UsbState
 * @property {'none'|'permissionNeeded'|'denied'|'found'|'connected'} status
 *   `found` means attached and permitted, but not open.
 * @property {string} deviceName
 * @property {string|null} errorMessage Why an attached interface is not open.
 *   Reattaching it or calling `requestPermission` clears the error.
 */

/**
 * Creates the `ConsolePort` of a USB-MIDI interface, extended with the USB
 * state that Setup shows. It uses no timer, because React Native suspends
 * timers while the screen is off.
 *
 * @param {object} usbMidi The native module of `modules/usb-midi`.
 */
export function createUsbConsolePort(usbMidi) {
  const store = createStore(() => ({
    status: 'none',
    deviceName: '',
    errorMessage: null,
  }));
  const detachListeners = new Set();
  let device;
  let deniedDeviceId = null;
  let failure = null;
  /** `{deviceId, isOpen}` from the call of `open` until `close` or a detach. */
  let connection = null;

  function getStatus() {
    if (!device) {
      return 'none';
    }
    if (connection?.isOpen) {
      return 'connected';
    }
    if (device.hasPermission) {
      return 'found';
    }
    return device.id === deniedDeviceId ? 'denied' : 'permissionNeeded';
  }

  function publishState() {
    const state = {
      status: getStatus(),
      deviceName: device?.name ?? '',
      errorMessage:
        device && failure?.deviceId === device.id ? failure.message : null,
    };
    if (JSON.stringify(state) !== JSON.stringify(store.getState())) {
      store.setState(state);
    }
  }

  function refreshDevices() {
    const devices = findMidiDevices(usbMidi.listDevices());
    const openDevice = devices.find(({id}) => id === connection?.deviceId);
    device = openDevice ?? devices[0];
    if (connection && !openDevice) {
      dropConnection();
    }
    publishState();
  }

  /** Listeners run before the new state is published, which may cause a reopen. */
  function dropConnection() {
    const wasOpen = connection.isOpen;
    connection = null;
    usbMidi.close();
    if (wasOpen) {
      [...detachListeners].forEach(listener => listener());
    }
    publishState();
  }

  async function open() {
    if (!device?.hasPermission) {
      throw new Error(`open USB-MIDI interface: status is ${getStatus()}`);
    }
    const attempt = {deviceId: device.id, isOpen: false};
    connection = attempt;
    try {
      await usbMidi.open({deviceId: device.id, ...device.endpoints});
    } catch (error) {
      if (connection === attempt) {
        connection = null;
        failure = {deviceId: attempt.deviceId, message: error.message};
        publishState();
      }
      throw error;
    }
    if (connection !== attempt) {
      throw new Error('open USB-MIDI interface: closed while opening');
    }
    attempt.isOpen = true;
    failure = null;
    publishState();
  }

  function close() {
    if (connection) {
      connection = null;
      usbMidi.close();
      publishState();
    }
  }

  usbMidi.addListener('onDevicesChange', refreshDevices);
  usbMidi.addListener('onPermissionResult', ({deviceId, isGranted}) => {
    deniedDeviceId = isGranted ? null : deviceId;
    refreshDevices();
  });
  usbMidi.addListener('onReadError', ({deviceId, message}) => {
    if (connection?.deviceId === deviceId) {
      failure = {deviceId, message};
      dropConnection();
    }
  });
  refreshDevices();

  return {
    open,
    close,

    /** Resolves once the interface has accepted the whole messages in `bytes`. */
    async send(bytes) {
      await usbMidi.write(encodePackets(bytes));
    },

    onMessage(listener) {
      const subscription = usbMidi.addListener('onPackets', ({packets}) => {
        const bytes = decodePackets(packets);
        if (bytes.length > 0) {
          listener(bytes);
        }
      });
      return () => subscription.remove();
    },

    /** Reports the loss of an open interface. `close` does not trigger it. */
    onDetach(listener) {
      detachListeners.add(listener);
      return () => detachListeners.delete(listener);
    },

    /** @returns {UsbState} */
    getState: store.getState,

    /** Calls `listener` with each new `UsbState`; returns the unsubscriber. */
    onStateChange: listener => store.subscribe(state => listener(state)),

    /**
     * Shows Android's permission dialog if it is needed, and clears the last
     * error. The user's answer arrives as a state change.
     */
    async requestPermission() {
      failure = null;
      refreshDevices();
      if (device && !device.hasPermission) {
        await usbMidi.requestPermission(device.id);
      }
    },
  };
}

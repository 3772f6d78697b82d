const USB_CLASS_AUDIO = 0x01;
const USB_SUBCLASS_MIDI_STREAMING = 0x03;
const USB_CLASS_VENDOR_SPECIFIC = 0xff;
const ROLAND_VENDOR_ID = 0x0582;

const ENDPOINT_TYPE_BULK = 2;
const ENDPOINT_TYPE_INTERRUPT = 3;

/**
 * @typedef {object} MidiDevice
 * @property {string} id Changes each time that the device is attached.
 * @property {string} name
 * @property {boolean} hasPermission
 * @property {{interfaceIndex: number, inputEndpointIndex: number, outputEndpointIndex: number}} endpoints
 */

/**
 * Filters the native module's device list to devices that can send and
 * receive MIDI. Devices that the app may already open come first.
 *
 * @returns {MidiDevice[]}
 */
export function findMidiDevices(usbDevices) {
  return usbDevices
    .map(device => ({
      id: device.id,
      name: device.name,
      hasPermission: device.hasPermission,
      endpoints: findMidiEndpoints(device),
    }))
    .filter(device => device.endpoints)
    .sort((left, right) => right.hasPermission - left.hasPermission);
}

function findMidiEndpoints({vendorId, interfaces}) {
  // Roland interfaces in their own driver mode report a vendor-specific class,
  // but carry standard USB-MIDI packets.
  const candidates = [
    ...interfaces.filter(isMidiStreamingInterface),
    ...interfaces.filter(
      ({classCode}) =>
        vendorId === ROLAND_VENDOR_ID &&
        classCode === USB_CLASS_VENDOR_SPECIFIC,
    ),
  ];
  return candidates
    .map(candidate => ({
      interfaceIndex: interfaces.indexOf(candidate),
      inputEndpointIndex: candidate.endpoints.findIndex(
        endpoint => isDataEndpoint(endpoint) && endpoint.isInput,
      ),
      outputEndpointIndex: candidate.endpoints.findIndex(
        endpoint => isDataEndpoint(endpoint) && !endpoint.isInput,
      ),
    }))
    .find(
      ({inputEndpointIndex, outputEndpointIndex}) =>
        inputEndpointIndex >= 0 && outputEndpointIndex >= 0,
    );
}

function isMidiStreamingInterface({classCode, subclassCode}) {
  return (
    classCode === USB_CLASS_AUDIO &&
    subclassCode === USB_SUBCLASS_MIDI_STREAMING
  );
}

function isDataEndpoint({type}) {
  return type === ENDPOINT_TYPE_BULK || type === ENDPOINT_TYPE_INTERRUPT;
}

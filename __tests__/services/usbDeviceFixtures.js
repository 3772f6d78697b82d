export const bulkInput = {type: 2, isInput: true};
export const bulkOutput = {type: 2, isInput: false};

/** Builds an entry of `listDevices`; by default a class-compliant interface. */
export function buildUsbDevice(overrides) {
  return {
    id: '/dev/bus/usb/001/002',
    name: 'USB MIDI Interface',
    vendorId: 0x0763,
    hasPermission: true,
    interfaces: [
      {classCode: 1, subclassCode: 1, endpoints: []},
      {classCode: 1, subclassCode: 3, endpoints: [bulkOutput, bulkInput]},
    ],
    ...overrides,
  };
}

import {findMidiDevices} from '../../services/usbMidiDevices';
import {buildUsbDevice, bulkInput, bulkOutput} from './usbDeviceFixtures';

const ROLAND_VENDOR_ID = 0x0582;

const buildInterfaces = (classCode, subclassCode, endpoints) => [
  {classCode, subclassCode, endpoints},
];

test('selects the endpoints of the MIDI streaming interface', () => {
  expect(findMidiDevices([buildUsbDevice()])[0].endpoints).toEqual({
    interfaceIndex: 1,
    inputEndpointIndex: 1,
    outputEndpointIndex: 0,
  });
});

test.each([
  [
    'an interrupt endpoint',
    {interfaces: buildInterfaces(1, 3, [{type: 3, isInput: true}, bulkOutput])},
  ],
  [
    "Roland's vendor-specific class",
    {
      vendorId: ROLAND_VENDOR_ID,
      interfaces: buildInterfaces(0xff, 3, [bulkInput, bulkOutput]),
    },
  ],
])('accepts %s', (_name, overrides) => {
  expect(findMidiDevices([buildUsbDevice(overrides)])).toHaveLength(1);
});

test.each([
  ['a storage device', buildInterfaces(8, 6, [bulkInput, bulkOutput])],
  ['a keyboard that only sends', buildInterfaces(1, 3, [bulkInput])],
  [
    "another vendor's vendor-specific class",
    buildInterfaces(0xff, 0, [bulkInput, bulkOutput]),
  ],
  [
    'an isochronous endpoint',
    buildInterfaces(1, 3, [{type: 1, isInput: true}, bulkOutput]),
  ],
])('ignores %s', (_name, interfaces) => {
  expect(findMidiDevices([buildUsbDevice({interfaces})])).toEqual([]);
});

test('lists a permitted device first', () => {
  const devices = findMidiDevices([
    buildUsbDevice({id: 'unpermitted', hasPermission: false}),
    buildUsbDevice({id: 'permitted'}),
  ]);
  expect(devices.map(({id}) => id)).toEqual(['permitted', 'unpermitted']);
});

const {createSimulator} = require('..');
const {
  formatDataRequest,
  formatDataSet,
  openSimulator,
} = require('./connection');

test.each([
  ['vs-1680', '0E'],
  ['vs-1880', '2A'],
  ['vs-890', '2F'],
  ['vs-880ex', '14'],
  ['vsr-880', '29'],
])('%s identifies itself as family %s 01', (model, family) => {
  expect(openSimulator({model}).send('F0 7E 7F 06 01 F7')).toEqual([
    `F0 7E 10 06 02 41 ${family} 01 00 00 00 00 00 00 F7`,
  ]);
});

test.each([
  ['vs-1680', 'B2 07 40', 'track', 3, 'level'],
  ['vs-1680', 'B9 46 40', 'input', 10, 'pan'],
  ['vs-1680', 'B0 17 40', 'track', 1, 'fx3_send_level'],
  ['vs-890', 'B0 17 40', 'track', 1, 'aux_send_level'],
  ['vs-1680', 'BC 44 40', 'fx_return', 2, 'level'],
  ['vs-1680', 'BF 44 40', 'master', 1, 'master_level'],
])(
  '%s: %s is %s %i %s in both directions',
  (model, hex, section, number, name) => {
    const {simulator, panel, send, capture} = openSimulator({model});
    send(hex);
    expect(simulator.getWrites()).toMatchObject([
      {section, number, name, value: 64},
    ]);
    expect(capture(() => panel.setValue(section, number, name, 64))).toEqual([
      hex,
    ]);
  },
);

test.each([
  ['stopped', 0],
  ['playing', 64],
])('while %s, a mute leaves an armed track at status %i', (state, expected) => {
  const {simulator, send} = openSimulator({model: 'vs-1680'});
  simulator.setValue('track', 1, 'track_status', 64);
  simulator.device.transport.setState(state);
  send('B0 03 00');
  expect(simulator.getValue('track', 1, 'track_status')).toBe(expected);
});

test('NRPN sets an effect parameter, with running status', () => {
  const {simulator, send} = openSimulator({model: 'vs-1680'});
  send('B1 63 00 62 03 06 7F 26 7F');
  expect(simulator.getValue('effect', 2, 3)).toBe(-1);
});

test('SysEx to FX2 of a 3-byte model is a hazard', () => {
  const {send, getOutcome} = openSimulator({model: 'vs-1680'});
  send(formatDataSet('04 01 0E 00 00', '0E'));
  expect(getOutcome()).toBe('hazard');
});

test('a 3-byte model answers only requests of two bytes or more', () => {
  const {send} = openSimulator({model: 'vs-1680'});
  expect(send(formatDataRequest('02 11 22 00 00 01', '0E'))).toEqual([]);
  expect(send(formatDataRequest('02 11 22 00 00 02', '0E'))).toEqual([
    formatDataSet('02 11 22 64 40', '0E'),
  ]);
});

test('the VS-2000 has no mixer addresses', () => {
  const {send, getOutcome} = openSimulator({model: 'vs-2000'});
  send(formatDataSet('04 22 00 10 01', '70'));
  expect(getOutcome()).toBe('reservedByte');
});

test('the VS-2400CD has no combined dynamics type', () => {
  const {send, getOutcome} = openSimulator({model: 'vs-2400cd'});
  send(formatDataSet('04 20 00 5D 02', '61'));
  expect(getOutcome()).toBe('outOfRange');
});

test('after a swap, the new console ignores the old model ID', () => {
  const {simulator, send, getOutcome} = openSimulator();
  simulator.swapConsole({model: 'vs-1680'});
  send(formatDataSet('04 22 00 10 01'));
  expect(getOutcome()).toBe('ignored');
});

test('an unknown model is refused with the list of models', () => {
  expect(() => createSimulator({model: 'vs-9'})).toThrow(
    'expected one of vs-2480',
  );
});

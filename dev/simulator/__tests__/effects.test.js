const algorithms = require('../data/effectAlgorithms.json');
const presets = require('../data/effectPresets.json');
const {
  formatDataRequest,
  formatDataSet,
  openSimulator,
} = require('./connection');

const READ_FX3_HEADER = formatDataRequest('05 02 00 00 00 00 00 0E');

test('an absent processor is silent', () => {
  expect(openSimulator({effectCount: 2}).send(READ_FX3_HEADER)).toEqual([]);
});

test('an option makes absent processors answer', () => {
  const {send} = openSimulator({effectCount: 2, absentEffectsAnswer: true});
  expect(send(READ_FX3_HEADER)).toHaveLength(1);
});

test('an algorithm change reloads the name and the parameters', () => {
  const {simulator, send} = openSimulator();
  send(formatDataSet('05 00 00 00 00 01'));
  expect(simulator.getValue('effect', 1, 'name')).toBe('Delay');
  expect(simulator.getValue('effect', 1, 2)).toBe(300);
});

test('every preset loads values within its ranges', () => {
  const {simulator, panel} = openSimulator();
  const invalidNames = presets.flatMap(([, algorithm], patchNumber) => {
    panel.selectPatch(1, patchNumber);
    return algorithms[algorithm].parameters.filter((row, index) => {
      const value = simulator.getValue('effect', 1, index);
      return row && (value < row[1] || value > row[2]);
    });
  });
  expect(invalidNames).toEqual([]);
});

test.each([
  [
    'an odd-only algorithm on an even processor',
    'hazard',
    {},
    [formatDataSet('05 01 00 00 00 00')],
  ],
  [
    'an odd-only preset on an even processor',
    'hazard',
    {},
    ['B1 00 00 B1 20 00 C1 00'],
  ],
  [
    'Reverb at 96 kHz',
    'outOfRange',
    {sampleRate: 96000},
    [formatDataSet('05 00 00 00 00 00')],
  ],
  [
    'a delay time plus shift above 1200 ms',
    'outOfRange',
    {},
    [formatDataSet('05 01 00 12 09 30 00 01')],
  ],
  [
    'a parameter beyond the algorithm',
    'reservedByte',
    {},
    [formatDataSet('05 00 00 42 00 00')],
  ],
  [
    'a write to a processor that its neighbor took over',
    'ignored',
    {},
    [formatDataSet('05 00 00 00 00 23'), formatDataSet('05 01 00 0E 00 00')],
  ],
])('%s is %s', (_, outcome, options, messages) => {
  const {send, getOutcome} = openSimulator(options);
  send(...messages);
  expect(getOutcome()).toBe(outcome);
});

test('with Link on, channel B follows channel A', () => {
  const {simulator} = openSimulator();
  const names = algorithms[23].parameters.map(([name]) => name);
  simulator.setValue('effect', 1, 'algorithm', 23);
  simulator.setValue('effect', 1, 0, 1);
  simulator.setValue('effect', 1, names.indexOf('EQ Ach: Output Level'), -7);
  expect(
    simulator.getValue('effect', 1, names.indexOf('EQ Bch: Output Level')),
  ).toBe(-7);
});

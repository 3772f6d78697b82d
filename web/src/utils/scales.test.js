import fc from 'fast-check';
import {SILENT_DB} from './format';
import {
  createLevelScale,
  createLinearScale,
  createParameterScale,
  stepValue,
} from './scales';

const levelScale = createLevelScale([SILENT_DB, -80, -20, -19.6, 0, 6]);

test('a linear scale returns decimal steps without residue', () => {
  expect(createLinearScale(-15, 15, 0.1).toValue(153)).toBe(0.3);
});

test('a position past either end gives the end value', () => {
  expect([levelScale.toValue(-3, true), levelScale.toValue(99, true)]).toEqual([
    SILENT_DB,
    6,
  ]);
});

test('every 0.1 dB level survives the round trip in fine mode', () => {
  fc.assert(
    fc.property(fc.integer({min: -906, max: 60}), tenths => {
      expect(levelScale.toValue(levelScale.toPosition(tenths / 10), true)).toBe(
        tenths / 10,
      );
    }),
    {seed: 1},
  );
});

test("a table parameter takes only the table's values within its range", () => {
  const scale = createParameterScale(
    {kind: 'table', table: 'frequency', min: 40, max: 80},
    {frequency: [20, 40, 63, 80, 100]},
  );
  expect([0, 1, 2].map(position => scale.toValue(position))).toEqual([
    40, 63, 80,
  ]);
});

test.each([
  [1, -19.6],
  [-1, -20],
])(
  'stepping by %p from between two steps reaches %p',
  (stepCount, expected) => {
    expect(stepValue(levelScale, -19.7, stepCount, false)).toBe(expected);
  },
);

test('a fine step stops at the maximum', () => {
  expect(stepValue(levelScale, 6, 1, true)).toBe(6);
});

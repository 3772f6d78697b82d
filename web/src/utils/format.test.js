import {
  formatDb,
  formatFrequency,
  formatPan,
  formatWithUnit,
  SILENT_DB,
} from './format';

test.each([
  [2.3, '+2.3 dB'],
  [0, '0.0 dB'],
  [-0.04, '0.0 dB'],
  [-10.3, '−10.3 dB'],
  [SILENT_DB, '−∞ dB'],
])('formatDb(%p) is %s', (levelDb, expected) => {
  expect(formatDb(levelDb)).toBe(expected);
});

test.each([
  [-63, 'L63'],
  [0, 'C'],
  [30, 'R30'],
])('formatPan(%p) is %s', (pan, expected) => {
  expect(formatPan(pan)).toBe(expected);
});

test.each([
  [31.5, '31.5 Hz'],
  [1000, '1 kHz'],
  [3150, '3.15 kHz'],
])('formatFrequency(%p) is %s', (frequencyHz, expected) => {
  expect(formatFrequency(frequencyHz)).toBe(expected);
});

test('formatWithUnit appends a unit that it has no rule for', () => {
  expect(formatWithUnit(-12, 'ms')).toBe('−12 ms');
});

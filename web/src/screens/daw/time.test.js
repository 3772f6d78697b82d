import {convertToSeconds, formatTime, parseTime} from './time';

test.each([
  [0, 0, '0:00'],
  [90.5, 2, '1:30.50'],
  [59.999, 2, '1:00.00'],
  [3725, 0, '1:02:05'],
])('formats %d s with %d decimals as %s', (seconds, decimalCount, expected) => {
  expect(formatTime(seconds, decimalCount)).toBe(expected);
});

test.each([
  ['90', 90],
  [' 1:30.5 ', 90.5],
  ['1:30,5', 90.5],
  ['1:02:05', 3725],
  ['25:00:00', 90000],
])('parses "%s"', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each(['', 'soon', '-3', '1:75', '1:60:00', '1:2:3:4'])(
  'refuses "%s"',
  text => {
    expect(parseTime(text)).toBeUndefined();
  },
);

test('computes no time from an unknown sample rate', () => {
  expect(convertToSeconds(165375, 44100)).toBe(60);
  expect(convertToSeconds(165375, 0)).toBeUndefined();
});

import createResponse from './filterResponse';

const SETTINGS = {freqHz: 1000, gainDb: 12, q: Math.SQRT1_2};

test.each([
  ['peak', 1000, 12],
  ['peak', 1, 0],
  ['lowShelf', 1, 12],
  ['lowShelf', 1000, 6],
  ['lowShelf', 1e6, 0],
  ['highShelf', 1, 0],
  ['highShelf', 1000, 6],
  ['highShelf', 1e6, 12],
  ['hpf', 1000, -3.01],
  ['hpf', 100, -40],
  ['lpf', 1000, -3.01],
  ['lpf', 10000, -40],
  ['bpf', 1000, 0],
  ['bef', 1, 0],
])('a %s at 1 kHz has at %d Hz a gain of %d dB', (type, hertz, expectedDb) => {
  expect(createResponse({...SETTINGS, type})(hertz)).toBeCloseTo(expectedDb);
});

test('a peak with a Q of 1.41 has half its gain half an octave away', () => {
  const response = createResponse({...SETTINGS, type: 'peak', q: Math.SQRT2});
  expect(response(1000 * Math.SQRT2)).toBeCloseTo(6);
});

test('a band-reject filter has a finite depth, which a path can draw', () => {
  expect(createResponse({...SETTINGS, type: 'bef'})(1000)).toBe(-120);
});

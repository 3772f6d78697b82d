import {applyKey, createEntry, parseEntry} from './keypadEntry';

function typeKeys(keys, min = -90, max = 6) {
  return parseEntry([...keys].reduce(applyKey, createEntry(min)), min, max);
}

test.each([
  ['5', -5],
  ['+5', 5],
  ['.5', -0.5],
  ['1,5', -1.5],
  ['1.2.3', -1.23],
  ['0', 0],
])('typing %s gives %p', (keys, value) => {
  expect(typeKeys(keys)).toEqual({value});
});

test('the sign starts at plus when the range has no negative values', () => {
  expect(typeKeys('5', 0)).toEqual({value: 5});
});

test('Backspace removes the last digit', () => {
  expect(typeKeys(['1', '2', 'Backspace'])).toEqual({value: -1});
});

test('a value out of range is refused, not clamped', () => {
  expect(typeKeys('+7')).toEqual({error: 'outOfRange'});
});

test('a sign alone is refused', () => {
  expect(typeKeys('-')).toEqual({error: 'empty'});
});

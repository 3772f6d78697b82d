import {listOptions, parsePatchNumber, searchOptions} from './pickerOptions';

const presets = listOptions('selectPreset', {
  algorithms: [{name: 'Reverb'}, {name: 'Delay'}],
  presets: [
    {number: 36, name: 'RV:LargeHall', algorithm: 0},
    {number: 90, name: 'DL:Short', algorithm: 1},
  ],
});

test.each(['hall', 'reverb large', 'p036'])('%p finds the preset', query => {
  expect(searchOptions(presets, query).map(({number}) => number)).toEqual([36]);
});

test.each([
  ['007', 7],
  ['199', 199],
  ['200', undefined],
  ['-1', undefined],
  ['1.5', undefined],
  ['', undefined],
])('the patch number %p is %p', (text, expected) => {
  expect(parsePatchNumber(text, 200)).toBe(expected);
});

import {formatEffectValue, groupIntoBlocks} from './effectBlocks';

const toParameters = names => names.map((name, index) => ({name, index}));

test("a block's switch is separated from its other parameters", () => {
  const [block] = groupIntoBlocks(toParameters(['Delay: SW', 'Delay: Shift']));

  expect(block.switchParameter.index).toBe(0);
  expect(block.parameters.map(({field}) => field)).toEqual(['Shift']);
});

test('the EQ block follows the effect that it shapes', () => {
  const blocks = groupIntoBlocks(toParameters(['EQ: SW', 'Reverb: Density']));

  expect(blocks.map(({name}) => name)).toEqual(['Reverb', 'EQ']);
});

test.each([
  [2.5, {unit: 's'}, '2.5 s'],
  [-63, {unit: 'pan'}, 'L63'],
  [-90, {unit: 'degree'}, '−90°'],
  [1000, {unit: ':1'}, '∞:1'],
  [0, {unit: 'Hz', table: 'effectFrequency'}, 'Thru'],
  [10, {unit: 'Hz', specialValues: [{value: 10, name: 'Unlimit'}]}, 'Unlimit'],
])('%p of %j is shown as %p', (value, parameter, expected) => {
  expect(formatEffectValue(value, parameter, 'Thru')).toBe(expected);
});

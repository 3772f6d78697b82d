import {findWarningLevel} from './lowBattery';

test.each([
  [21, undefined],
  [20, 20],
  [9, 10],
  [5, 5],
])('discharging at %p%% has warning level %p', (level, expected) => {
  expect(findWarningLevel({level, isCharging: false})).toBe(expected);
});

test('a charging battery never warns', () => {
  expect(findWarningLevel({level: 3, isCharging: true})).toBeUndefined();
});

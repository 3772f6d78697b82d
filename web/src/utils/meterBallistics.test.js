import {advanceBar, createBar, feedBar} from './meterBallistics';

function createFallingBar() {
  const bar = createBar();
  feedBar(bar, -6);
  feedBar(bar, -40);
  return bar;
}

test('the attack is instant', () => {
  expect(createFallingBar().levelDb).toBe(-6);
});

test('the release is 12 dB a second', () => {
  const bar = createFallingBar();
  advanceBar(bar, 500);
  expect(bar.levelDb).toBe(-12);
});

test('the release stops at the last sample', () => {
  const bar = createFallingBar();
  advanceBar(bar, 10000);
  expect(bar.levelDb).toBe(-40);
});

test('the peak holds, then drops to the level', () => {
  const bar = createFallingBar();
  advanceBar(bar, 1000);
  expect(bar.peakDb).toBe(-6);
  advanceBar(bar, 1000);
  expect(bar.peakDb).toBe(-30);
});

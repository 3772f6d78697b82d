import createPlayheadClock from './playheadClock';

function startClock() {
  const clock = createPlayheadClock();
  clock.report(10, true, 0);
  return clock;
}

test('moves between reports', () => {
  expect(startClock().getSeconds(50)).toBeCloseTo(10.05);
});

test('a late report moves it back by less than a display frame', () => {
  const clock = startClock();
  clock.report(10.1, true, 200);

  expect(clock.getSeconds(200)).toBeGreaterThan(10.2 - 1 / 60);
});

test('follows a jump at once', () => {
  const clock = startClock();
  clock.report(5, true, 100);

  expect(clock.getSeconds(100)).toBe(5);
});

test('stands still when stopped', () => {
  const clock = startClock();
  clock.report(10.1, false, 130);

  expect(clock.getSeconds(900)).toBe(10.1);
});

test('waits when reports cease', () => {
  expect(startClock().getSeconds(60000)).toBe(11);
});

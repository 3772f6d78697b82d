const {setTimeout: sleep} = require('node:timers/promises');
const {startBridge, waitUntil} = require('../../dev/harness');

const PATH = 'tracks.3.fader';
const FIRST_STEP = 20;
const LAST_STEP = 80;
const DRAG_INTERVAL_MS = 16;

function isAscending(values) {
  return values.every(
    (value, index) => index === 0 || value > values[index - 1],
  );
}

describe.each([null, 50, 200, 500])(
  'an upward drag, with an echo delay of %p ms',
  echoDelayMs => {
    let bridge;
    let publishedSteps;

    beforeAll(async () => {
      bridge = await startBridge({simulatorOptions: {echoDelayMs}});
      const {simulator} = bridge;
      const mover = await bridge.connectClient();
      const watcher = await bridge.connectClient();
      for (let step = FIRST_STEP; step <= LAST_STEP; step++) {
        await mover.set(PATH, step);
        await sleep(DRAG_INTERVAL_MS);
      }
      await waitUntil(
        () =>
          simulator.getValue('track', 3, 'fader_level') / 10 ===
          mover.state['tracks.3.faderDb'],
      );
      await waitUntil(() => simulator.device.echoTimers.size === 0);
      // The wire keeps its order, so this move arrives after the last echo.
      simulator.panel.setValue('input', 1, 'mute', 1);
      await watcher.waitForValue('inputs.1.mute', true);
      publishedSteps = watcher.patches
        .filter(patch => !patch.isSnapshot && PATH in patch.values)
        .map(patch => patch.values[PATH]);
    });
    afterAll(() => bridge?.stop());

    test('never moves down on another client', () => {
      expect(publishedSteps).toEqual(
        [...publishedSteps].sort((first, second) => first - second),
      );
      expect(publishedSteps.at(-1)).toBe(LAST_STEP);
    });

    test('writes each value at most once, and nothing else', () => {
      const writes = bridge.simulator.getMixerWrites();
      expect(new Set(writes.map(({name}) => name))).toEqual(
        new Set(['fader_level']),
      );
      expect(isAscending(writes.map(({value}) => value))).toBe(true);
    });
  },
);

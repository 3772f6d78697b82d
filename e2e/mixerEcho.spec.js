const {setTimeout: sleep} = require('node:timers/promises');
const {expect, test} = require('./fixtures');
const {
  dragSlider,
  expectConsoleToMatch,
  getSlider,
} = require('./support/mixer');

const ADDRESS = ['input', 1, 'fader_level'];
/** Longer than the latest echo and the read-back that it causes. */
const OBSERVATION_MS = 1200;

function recordValues(slider) {
  const values = [];
  new MutationObserver(() =>
    values.push(Number(slider.getAttribute('aria-valuenow'))),
  ).observe(slider, {attributeFilter: ['aria-valuenow']});
  return values;
}

const sortAscending = values => [...values].sort((left, right) => left - right);

for (const echoDelayMs of [null, 50, 200, 500]) {
  test.describe(`with echo delay ${echoDelayMs}`, () => {
    test.use({
      bridgeOptions: {
        simulatorOptions: {echoDelayMs},
        prepareSimulator: simulator => simulator.setValue(...ADDRESS, -300),
      },
    });

    test('an upward drag never moves down, on screen or on the console', async ({
      openEngineer,
      simulator,
    }) => {
      const fader = getSlider(await openEngineer(), 'Input 1 fader');
      const recording = await fader.evaluateHandle(recordValues);
      await dragSlider(fader, {y: -200}, {y: 0.8});
      await expectConsoleToMatch(simulator, ADDRESS, fader);
      await sleep(OBSERVATION_MS);

      const shownValues = await recording.jsonValue();
      const writtenValues = simulator
        .getMixerWrites()
        .map(write => write.value);
      expect(shownValues.length).toBeGreaterThan(3);
      expect(shownValues).toEqual(sortAscending(shownValues));
      expect(writtenValues).toEqual(sortAscending(new Set(writtenValues)));
    });
  });
}

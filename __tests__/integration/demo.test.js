const {startBridge} = require('../../dev/harness');

let bridge;

afterEach(() => bridge.stop());

test('the demo names, groups and links its channels without changing a sound', async () => {
  bridge = await startBridge({withDemo: true});
  const {state} = await bridge.connectClient();
  expect(state).toMatchObject({
    'inputs.1.name': 'Kick',
    'inputs.1.dcaIds': [1],
    'inputs.3.linkedTo': 'inputs.4',
    'dcas.1.name': 'Drums',
    'muteGroups.2.name': 'FX',
  });
  expect(bridge.simulator.getMixerWrites()).toEqual([]);
});

test.each(['vs-1680', 'vs-2000'])('the demo starts on %s', async model => {
  bridge = await startBridge({withDemo: true, simulatorOptions: {model}});
  expect(bridge.simulator.getViolations()).toEqual([]);
});

const {startBridge, waitUntil} = require('../../dev/harness');
const {models} = require('../../dev/simulator');

const DELAY_ALGORITHM = 1;
const DELAY_TIME_INDEX = 2;

/** For each control: the client's path and value, then the chart's name and raw value. */
const SYSEX_MIXER = {
  controls: [
    ['tracks.2.sends.1', 96, 'aux1_send_level', -8],
    ['tracks.2.mute', true, 'mute', 1],
    ['tracks.2.eq.bands.1.gainDb', -4.5, 'eq_low_gain', -45],
    ['tracks.2.eq.bands.2.freqHz', 1000, 'eq_lowmid_frequency', 88],
  ],
  monitor: {bus: 5, sendName: 'aux5_send_level', step96: -8, step48: -148},
};
const CONTROLLER_MIXER = {
  controls: [
    ['tracks.2.sends.1', 96, 'aux_send_level', 96],
    ['tracks.2.sends.2', 70, 'fx1_send_level', 70],
    ['tracks.2.mute', true, 'track_status', 0],
    ['tracks.2.eq.bands.1.gainPosition', 40, 'eq_low_gain', 40],
    ['tracks.2.eq.bands.2.freqPosition', 90, 'eq_mid_frequency', 90],
  ],
  monitor: {bus: 1, sendName: 'aux_send_level', step96: 96, step48: 48},
};

function getMixer(model) {
  if (model === 'vs-2000') {
    return null;
  }
  return models[model].addressSize === 3 ? CONTROLLER_MIXER : SYSEX_MIXER;
}

describe.each(Object.keys(models))('%s', model => {
  const mixer = getMixer(model);
  let bridge;
  let simulator;
  let client;
  const consoleStates = [];

  beforeAll(async () => {
    bridge = await startBridge({simulatorOptions: {model}});
    simulator = bridge.simulator;
    client = await bridge.connectClient();
    client.socket.on('status', ({consoleState}) =>
      consoleStates.push(consoleState),
    );
  });
  afterEach(() => expect(simulator.getViolations()).toEqual([]));
  afterAll(() => bridge?.stop());

  const waitForConsoleValue = (address, expected) =>
    waitUntil(() => simulator.getValue(...address) === expected);

  const selectPreset = number =>
    client.call('effect', {action: 'selectPreset', processor: 1, number});

  const recallConsoleScene = number =>
    client.call('scene', {action: 'recallConsole', number, isConfirmed: true});

  test('loads a preset from the second bank', async () => {
    await selectPreset(139);
    await waitForConsoleValue(['effect', 1, 'patch_number'], 139);
    expect(simulator.getValue('effect', 2, 'patch_number')).not.toBe(139);
  });

  test('recalls a console scene', async () => {
    simulator.panel.selectPatch(1, 5);
    simulator.panel.storeScene(1);
    simulator.panel.selectPatch(1, 6);
    await recallConsoleScene(2);
    await waitForConsoleValue(['effect', 1, 'patch_number'], 5);
    expect(simulator.getMessages({kind: 'programChange'}).at(-1).hex).toBe(
      'CF 01',
    );
  });

  if (!mixer) {
    return;
  }

  test('is read again after a console scene recall', async () => {
    await waitUntil(() => consoleStates.includes('syncing'));
    await bridge.waitForSync();
    const expected = simulator.getValue('effect', 1, 'name').trimEnd();
    await client.waitForValue('effects.1.presetName', expected);
    expect(client.state['effects.1.algorithm']).toBe(
      simulator.getValue('effect', 1, 'algorithm'),
    );
  });

  test.each(mixer.controls)(
    "follows a client's %s, and changes nothing else",
    async (path, v, name, raw) => {
      const snapshot = simulator.takeSnapshot(['input', 'track', 'master']);
      await client.call('set', {path, v, isConfirmed: true});
      await waitForConsoleValue(['track', 2, name], raw);
      expect(Object.keys(simulator.diffSnapshot(snapshot))).toEqual([
        `track.2.${name}`,
      ]);
    },
  );

  test('takes a parameter of a newly selected algorithm', async () => {
    await client.call('effect', {
      action: 'selectAlgorithm',
      processor: 1,
      number: DELAY_ALGORITHM,
    });
    await client.set(`effects.1.params.${DELAY_TIME_INDEX}`, 333);
    await waitForConsoleValue(['effect', 1, DELAY_TIME_INDEX], 333);
    expect(simulator.getValue('effect', 1, 'algorithm')).toBe(DELAY_ALGORITHM);
  });

  test('takes a parameter of the second processor alone', async () => {
    const snapshot = simulator.takeSnapshot(['effect']);
    await client.set(`effects.2.params.${DELAY_TIME_INDEX}`, 444);
    await waitForConsoleValue(['effect', 2, DELAY_TIME_INDEX], 444);
    expect(Object.keys(simulator.diffSnapshot(snapshot))).toEqual([
      `effect.2.${DELAY_TIME_INDEX}`,
    ]);
  });

  test("changes only the claimed bus's send for a musician", async () => {
    const {bus, sendName, step96, step48} = mixer.monitor;
    simulator.panel.setValue('input', 4, sendName, step96);
    if (mixer === SYSEX_MIXER) {
      simulator.panel.setValue('input', 4, `aux${bus}_send_switch`, 1);
      await client.waitForValue(`inputs.4.sendOn.${bus}`, true);
    }
    await client.waitForValue(`inputs.4.sends.${bus}`, 96);
    const musician = await bridge.connectClient({role: 'musician'});
    const snapshot = simulator.takeSnapshot(['input', 'track', 'master']);

    await musician.call('monitor', {
      action: 'claim',
      name: 'Singer',
      auxBusId: bus,
      meChannelIds: ['inputs.4'],
    });
    await musician.call('monitor', {action: 'set', meLevel: 50});
    await waitForConsoleValue(['input', 4, sendName], step48);

    expect(Object.keys(simulator.diffSnapshot(snapshot))).toEqual([
      `input.4.${sendName}`,
    ]);
  });
});

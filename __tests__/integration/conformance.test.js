const {startBridge, waitUntil} = require('../../dev/harness');
const {models} = require('../../dev/simulator');

const TRACK_3 = ['track', 3];

/** The raw values of step 96 and step 38, by the way that a model's mixer is reached. */
const SYSEX_MIXER = {faderName: 'fader_level', highLevel: -8, lowLevel: -188};
const CONTROLLER_MIXER = {faderName: 'level', highLevel: 96, lowLevel: 38};
const MIXERS = {
  'vs-2480': SYSEX_MIXER,
  'vs-2400cd': SYSEX_MIXER,
  'vs-2000': null,
  'vs-1680': CONTROLLER_MIXER,
  'vs-1880': CONTROLLER_MIXER,
  'vs-890': CONTROLLER_MIXER,
  'vs-880ex': CONTROLLER_MIXER,
  'vsr-880': CONTROLLER_MIXER,
};

describe.each(Object.keys(models))('%s', model => {
  const mixer = MIXERS[model];
  let bridge;
  let simulator;
  let client;
  let writesOnConnect;

  beforeAll(async () => {
    bridge = await startBridge({
      simulatorOptions: {model, deviceId: 5},
      prepareSimulator: ({panel}) =>
        [3, 34].forEach(seconds => panel.addMarker(seconds)),
    });
    simulator = bridge.simulator;
    client = await bridge.connectClient();
    writesOnConnect = simulator.getMixerWrites();
  });
  afterEach(() => expect(simulator.getViolations()).toEqual([]));
  afterAll(() => bridge?.stop());

  test('is detected at its own device ID', () => {
    expect(client.state.profile.id).toBe(model);
  });

  test('has no mixer parameter written on connecting', () => {
    expect(writesOnConnect).toEqual([]);
  });

  if (mixer) {
    const {faderName, highLevel, lowLevel} = mixer;

    test("follows a client's fader, and changes nothing else", async () => {
      const snapshot = simulator.takeSnapshot();
      await client.set('tracks.3.fader', 96);
      await waitUntil(
        () => simulator.getValue(...TRACK_3, faderName) === highLevel,
      );
      expect(Object.keys(simulator.diffSnapshot(snapshot))).toEqual([
        `track.3.${faderName}`,
      ]);
    });

    test("follows a client's pan", async () => {
      await client.set('tracks.3.pan', -63);
      await waitUntil(() => simulator.getWrites({name: 'pan'}).length > 0);
      expect(simulator.getValue(...TRACK_3, 'pan')).toBe(1);
    });

    test('reports a panel move to the client', async () => {
      simulator.panel.setValue('input', 2, faderName, lowLevel);
      await client.waitForValue('inputs.2.fader', 38);
      expect(client.state['inputs.2.faderDb']).toBe(-18.8);
    });
  } else {
    test('refuses a mixer write', async () => {
      const result = await client.request('set', {
        path: 'tracks.3.fader',
        v: 96,
      });
      expect(result).toHaveProperty('error');
    });
  }

  if (mixer === CONTROLLER_MIXER) {
    test('leaves a fader unknown until someone sets it', () => {
      expect('tracks.5.fader' in client.state).toBe(false);
    });
  }

  test("starts playback on a client's Play", async () => {
    await client.call('transport', {action: 'play'});
    await waitUntil(() => simulator.getTransport().state === 'playing');
    await client.waitForValue('transport.state', 'playing');
    expect(simulator.getTakes()).toEqual([]);
  });

  test("reports the panel's Stop to the client", async () => {
    simulator.panel.play();
    await client.waitForValue('transport.state', 'playing');
    simulator.panel.stop();
    await client.waitForValue('transport.state', 'stopped');
    expect(simulator.getTransport().state).toBe('stopped');
  });

  test('has its markers read', async () => {
    const {markers} = await waitUntil(async () => {
      const result = await client.request('transport', {action: 'listMarkers'});
      return result.markers?.length > 0 && result;
    });
    expect(markers.map(({time}) => time)).toEqual(
      simulator.getMarkers().map(({time}) => time),
    );
  });

  test('is found again after it was unplugged', async () => {
    simulator.unplug();
    await client.waitForConsoleState('disconnected');
    simulator.replug();
    await client.waitForConsoleState('connected');
    expect(client.state.profile.id).toBe(model);
  });
});

describe('swapping a VS-2480 for a VS-1680 while the bridge runs', () => {
  let bridge;
  let client;

  beforeAll(async () => {
    bridge = await startBridge();
    client = await bridge.connectClient();
    bridge.simulator.swapConsole({model: 'vs-1680'});
    await waitUntil(() => client.state.profile?.id === 'vs-1680');
    await bridge.waitForSync();
  });
  afterAll(() => bridge?.stop());

  test('leaves no value of the old console', () => {
    const stalePaths = [
      'inputs.1.fader',
      'inputs.24.fader',
      'tracks.1.dyn.on',
      'aux.8.fader',
    ];
    expect(stalePaths.filter(path => path in client.state)).toEqual([]);
  });

  test('sends no more messages with the old model ID', async () => {
    const {simulator} = bridge;
    simulator.clearLog();
    await client.set('tracks.3.fader', 96);
    await waitUntil(() => simulator.log.length >= 4);
    expect(
      simulator.log.filter(({hex}) => /^F0 41 .. 00 40/.test(hex)),
    ).toEqual([]);
  });
});

const {startBridge, waitUntil} = require('../../dev/harness');

let bridge;
let simulator;
let client;

async function connect(options) {
  bridge = await startBridge(options);
  simulator = bridge.simulator;
  client = await bridge.connectClient();
}

afterEach(async () => {
  await bridge.stop();
  expect(simulator.getViolations()).toEqual([]);
  expect(simulator.getMixerWrites()).toEqual([]);
});

describe('without writing a mixer parameter, the server', () => {
  test('finds a scene recall that the console did not report', async () => {
    await connect({withDemo: true});
    simulator.panel.recallScene(1);
    await client.waitForValue('inputs.1.mute', true);
  });

  test('reads another song', async () => {
    await connect({withDemo: true});
    simulator.panel.loadSong({songName: 'Rehearsal'});
    await waitUntil(() => client.status.songName === 'Rehearsal');
    await client.waitForValue('inputs.1.faderDb', 0);
  });

  test('reads the console again after a power cycle', async () => {
    await connect();
    simulator.panel.powerOff();
    await client.waitForConsoleState('disconnected');
    simulator.setValue('track', 24, 'mute', 1);
    simulator.panel.powerOn();
    await client.waitForValue('tracks.24.mute', true);
  });

  test('reads what changed while it was killed', async () => {
    await connect();
    await bridge.kill();
    simulator.panel.setValue('track', 3, 'fader_level', -123);
    await bridge.restart();
    client = await bridge.connectClient();
    await client.waitForValue('tracks.3.faderDb', -12.3);
  });

  test('sets up a factory-set console once the owner agrees', async () => {
    await connect({simulatorOptions: {hasFactorySettings: true}});
    await bridge.waitForLinkState('unresponsive');
    expect(simulator.getWrites()).toEqual([]);
    await bridge.owner.post('/console/setup');
    await bridge.waitForSync();
    await bridge.owner.post('/console/settings/fix', {consents: ['midi']});
    await waitUntil(
      () => simulator.getValue('midi', 1, 'mixer_control_type') === 2,
    );
    expect(simulator.getWrites({name: 'mmc_mode'})).toEqual([]);
  });

  test('recognizes a jack that is set to Thru', async () => {
    await connect({
      prepareSimulator: ({panel}) => panel.setValue('midi', 1, 'out_thru', 1),
      waitsForSync: false,
    });
    await bridge.waitForLinkState('thru');
  });
});

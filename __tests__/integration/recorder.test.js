const {startBridge, waitUntil} = require('../../dev/harness');

const MARKER_SECONDS = [10, 20, 30];

let bridge;
let client;

async function start(simulatorOptions, prepareSimulator) {
  bridge = await startBridge({simulatorOptions, prepareSimulator});
  client = await bridge.connectClient();
  return bridge.simulator;
}

function addMarkers(simulator) {
  MARKER_SECONDS.forEach(seconds => simulator.panel.addMarker(seconds));
}

/** Loses the message at `lostIndex` among those, in both directions, that `isMatch` accepts. */
function loseMessage(simulator, lostIndex, isMatch) {
  let matchCount = 0;
  simulator.dropNext(message => isMatch(message) && matchCount++ === lostIndex);
}

afterEach(async () => {
  const violations = bridge.simulator.getViolations();
  await bridge.stop();
  expect(violations).toEqual([]);
});

test.each([
  ['24', 48000],
  ['25', 96000],
  ['29D', 44100],
  ['29N', 32000],
  ['30', 88200],
])(
  'at %s frames a second and %d Hz, with a sync offset, both sides agree on the time',
  async (frameRate, sampleRate) => {
    const simulator = await start({frameRate, sampleRate}, prepared =>
      prepared.setValue(
        'sync',
        1,
        'sync_offset_time',
        prepared.convertToBlocks(3590),
      ),
    );
    await client.call('transport', {action: 'locate', seconds: 7259});
    await waitUntil(() => simulator.getTransport().seconds > 0);
    expect(simulator.getTransport().seconds).toBeCloseTo(7259, 2);

    await client.call('transport', {action: 'play'});
    await waitUntil(() => client.state['transport.seconds'] > 7260);
    simulator.panel.stop();
    await client.waitForValue('transport.state', 'stopped');

    const error =
      client.state['transport.seconds'] - simulator.getTransport().seconds;
    expect(Math.abs(error)).toBeLessThan(0.3);
    expect(client.state['transport.frameRate']).toBe(frameRate);
  },
);

test.each(['vs-2480', 'vs-2400cd', 'vs-2000', 'vs-1680', 'vs-890'])(
  'the %s reads its markers and deletes one',
  async model => {
    const simulator = await start({model}, addMarkers);
    await client.waitForValue('markers.status', 'complete');
    const {markers} = await client.call('transport', {action: 'listMarkers'});
    await client.call('transport', {
      action: 'deleteMarker',
      time: markers[1].time,
    });

    const times = MARKER_SECONDS.map(seconds =>
      simulator.convertToBlocks(seconds),
    );
    expect(markers.map(marker => marker.time)).toEqual(times);
    expect(simulator.getMarkers().map(marker => marker.time)).toEqual([
      times[0],
      times[2],
    ]);
  },
);

test('whichever marker message is lost, a delete removes no other marker', async () => {
  const simulator = await start({}, addMarkers);
  const listTimes = () => simulator.getMarkers().map(marker => marker.time);
  const keptTimes = listTimes();
  const time = simulator.convertToBlocks(40);

  // The argument, its request, that reply, the command and the count.
  for (let lostIndex = 0; lostIndex < 5; lostIndex++) {
    simulator.panel.addMarker(40);
    await client.call('transport', {action: 'reloadMarkers'});
    await client.waitForValue('markers.status', 'complete');
    loseMessage(simulator, lostIndex, ({hex}) =>
      /^F0 41 10 00 40 1. 02 09/.test(hex),
    );

    const {error} = await client.request('transport', {
      action: 'deleteMarker',
      time,
    });

    expect(listTimes()).toEqual(error ? [...keptTimes, time] : keptTimes);
  }
});

test('whichever message about the track is lost, Record starts on the new V-Track', async () => {
  const simulator = await start({}, prepared =>
    prepared.setValue('track', 3, 'track_status', 2),
  );

  // The write, its read-back request and that reply.
  for (const [lostIndex, vTrack] of [2, 3, 4].entries()) {
    loseMessage(simulator, lostIndex, ({hex}) =>
      /^F0 41 10 00 40 1. 04 22/.test(hex),
    );
    await client.set('tracks.3.activeVTrack', vTrack);
    await client.call('transport', {action: 'record'});
    await waitUntil(() => simulator.getTakes().length > lostIndex);
    await client.call('transport', {action: 'stop'});
    await client.waitForValue('transport.state', 'stopped');

    expect(simulator.getTakes()[lostIndex].tracks).toEqual([
      {track: 3, vTrack},
    ]);
  }
});

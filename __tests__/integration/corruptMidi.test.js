const {startBridge, waitUntil} = require('../../dev/harness');

const PATH = 'tracks.3.faderDb';

let bridge;
let client;
let pan = 0;

async function getCorruptMessageCount() {
  return (await bridge.getStatus()).console.corruptMessageCount;
}

/** Resolves once a valid message, sent after all others, has reached the client. */
function movePanOnPanel() {
  pan++;
  bridge.simulator.panel.setValue('input', 1, 'pan', 64 + pan);
  return client.waitForValue('inputs.1.pan', pan);
}

beforeAll(async () => {
  bridge = await startBridge();
  client = await bridge.connectClient();
});
afterAll(() => bridge?.stop());

test.each([
  ['a bad checksum', 'F0 41 10 00 40 12 04 22 00 06 7F 78 5C F7'],
  ['a dropped byte', 'F0 41 10 00 40 12 04 22 00 06 78 5D F7'],
  ['no end byte', 'F0 41 10 00 40 12 04 22 00 06 7F 78 5D'],
  ['no body', 'F0 41 10 00 40 12 F7'],
  ['more than 1 kB', `F0 41 10 00 40 12 04 22 00 06 ${'01 '.repeat(1100)}F7`],
])('a message with %s is counted and changes nothing', async (_, hex) => {
  const previousCount = await getCorruptMessageCount();
  const patchCount = client.patches.length;
  bridge.simulator.transmitRaw(hex);
  await movePanOnPanel();
  expect(await getCorruptMessageCount()).toBeGreaterThan(previousCount);
  expect(
    client.patches.slice(patchCount).filter(({values}) => PATH in values),
  ).toEqual([]);
});

test('real-time bytes inside a message do not damage it', async () => {
  bridge.simulator.setValue('track', 4, 'mute', 1);
  const previousCount = await getCorruptMessageCount();
  bridge.simulator.transmitRaw('F0 41 10 F8 00 40 12 04 23 FE 00 10 01 48 F7');
  await movePanOnPanel();
  expect(client.state['tracks.4.mute']).toBe(true);
  expect(await getCorruptMessageCount()).toBe(previousCount);
});

test('a write that is lost on the wire is sent again', async () => {
  const {simulator} = bridge;
  simulator.dropNext(
    ({direction, hex}) =>
      direction === 'toConsole' && hex.includes('12 04 24 00 10'),
  );
  await client.set('tracks.5.mute', true);
  await waitUntil(() => simulator.getValue('track', 5, 'mute') === 1);
  expect(simulator.counters.lost).toBe(1);
});

test('a sync completes over a cable that damages one message in twenty', async () => {
  const noisyBridge = await startBridge({
    withDemo: true,
    simulatorOptions: {corruptionRate: 0.05},
  });
  try {
    const {state} = await noisyBridge.connectClient();
    const {simulator} = noisyBridge;
    const numbers = Array.from({length: 24}, (_, index) => index + 1);
    expect(numbers.map(number => state[`inputs.${number}.faderDb`])).toEqual(
      numbers.map(
        number => simulator.getValue('input', number, 'fader_level') / 10,
      ),
    );
  } finally {
    await noisyBridge.stop();
  }
});

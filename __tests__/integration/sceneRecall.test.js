const fc = require('fast-check');
const {startBridge, waitUntil} = require('../../dev/harness');
const algorithms = require('../../dev/simulator/data/effectAlgorithms.json');
const mixerChart = require('../../dev/simulator/data/vs2480Mixer.json');

const SEED = Number(process.env.LONGTHROW_TEST_SEED ?? 2480);
const TEST_TIMEOUT_MS = 180000;
const RECALL_TIMEOUT_MS = 90000;
const MAX_AUTO_GAIN_LEVEL = 60;
const SECTIONS = ['input', 'track', 'fx_return', 'master', 'effect'];
const STRIPS = [
  ['input', 1],
  ['input', 24],
  ['track', 7],
  ['track', 24],
  ['fx_return', 2],
  ['master', 1],
];

/** The chart's names of what each scope holds. */
const SCOPE_PATTERNS = {
  faders:
    /^((offset_)?(fader_level|pan)|(aux\w+_)?(master_)?balance|((aux|dir)\d_)?master_level)$/,
  mutes: /^mute$/,
  eq: /^(att|phase|eq_\w+)$/,
  dynamics: /^dynamics_(?!\w+_keyin)/,
  sends: /^aux\w+_(send_\w+|position|link\w*)$/,
};
/** With these at random, the console would itself change other channels. */
const UNSCRAMBLED_NAME = /^(link|fader_link|group|dynamics_type)$/;

let bridge;
let client;

beforeEach(async () => {
  bridge = await startBridge();
  client = await bridge.connectClient();
});

afterEach(() => bridge.stop());

function pickInteger(min, max, seed) {
  return fc.sample(fc.noBias(fc.integer({min, max})), {seed, numRuns: 1})[0];
}

/** No console holds a higher gain while auto gain is on. */
function limitCompressorGain(section, number) {
  const {simulator} = bridge;
  const autoGain = [section, number, 'dynamics_cmp_auto_gain'];
  const gain = [section, number, 'dynamics_cmp_level'];
  if (simulator.hasParameter(...autoGain) && simulator.getValue(...autoGain)) {
    simulator.setValue(
      ...gain,
      Math.min(simulator.getValue(...gain), MAX_AUTO_GAIN_LEVEL),
    );
  }
}

function scrambleStrips(seed) {
  for (const [section, number] of STRIPS) {
    const {parameters} = mixerChart.find(entry => entry.section === section);
    for (const [name, , , min, max] of parameters) {
      if (!UNSCRAMBLED_NAME.test(name)) {
        const value = pickInteger(min, max, seed++);
        bridge.simulator.setValue(section, number, name, value);
      }
    }
    limitCompressorGain(section, number);
  }
}

/** Loads a preset, and moves each parameter that no other one limits. */
function scrambleEffect(number, patchNumber, seed) {
  const {simulator} = bridge;
  simulator.panel.selectPatch(number, patchNumber);
  const {parameters, delayLimit} =
    algorithms[simulator.getValue('effect', number, 'algorithm')];
  parameters.forEach((row, index) => {
    if (
      row &&
      ![delayLimit?.timeIndex, delayLimit?.shiftIndex].includes(index)
    ) {
      const value = pickInteger(row[1], row[2], seed + index);
      simulator.setValue('effect', number, index, value);
    }
  });
}

/** The bridge reads the console again, and the result is every value that the console holds. */
async function resync() {
  await bridge.owner.post('/console/resync');
  await bridge.waitForSync();
  const snapshot = bridge.simulator.takeSnapshot(SECTIONS);
  // The patch number is the simulator's own note, and has no address.
  return Object.fromEntries(
    Object.entries(snapshot).filter(([key]) => !key.endsWith('patch_number')),
  );
}

async function storeScene() {
  return (await client.call('scene', {action: 'store', name: 'Verse'})).id;
}

async function recallScene(id, options) {
  await client.call('scene', {action: 'recall', id, ...options});
  await waitUntil(() => client.state.recall.state === 'done', {
    timeoutMs: RECALL_TIMEOUT_MS,
  });
}

/** Returns `scrambled` with the values of `stored` for every key that `isInScope` accepts. */
function mergeSnapshots(scrambled, stored, isInScope) {
  const recalled = Object.entries(stored).filter(([key]) => isInScope(key));
  return {...scrambled, ...Object.fromEntries(recalled)};
}

function isInScopes(key, scopes) {
  const name = key.split('.')[2];
  return scopes.some(scope => SCOPE_PATTERNS[scope].test(name));
}

test.each([
  ['the default scope', undefined],
  ['EQ and mutes', ['eq', 'mutes']],
])(
  'a recall with %s restores every value in it and changes no other',
  async (_title, scopes) => {
    scrambleStrips(SEED);
    const stored = await resync();
    const id = await storeScene();
    scrambleStrips(SEED * 2);
    const scrambled = await resync();

    await recallScene(id, {scopes});

    expect(await resync()).toEqual(
      mergeSnapshots(scrambled, stored, key =>
        isInScopes(key, scopes ?? Object.keys(SCOPE_PATTERNS)),
      ),
    );
    expect(bridge.simulator.getViolations()).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

test(
  'a recall restores effects whose algorithm, preset or parameters changed',
  async () => {
    const [reverb, delay, chorus, phaser, hall] = [0, 3, 8, 11, 36];
    [hall, delay, chorus, phaser].forEach((patchNumber, index) =>
      scrambleEffect(index + 1, patchNumber, SEED),
    );
    const stored = await resync();
    const id = await storeScene();
    [reverb, phaser, delay, phaser].forEach((patchNumber, index) =>
      scrambleEffect(index + 1, patchNumber, SEED * 2),
    );
    await resync();

    await recallScene(id);

    expect(await resync()).toEqual(stored);
    expect(bridge.simulator.getViolations()).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

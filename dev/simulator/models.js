/*
 * The differences between models, as data.
 *
 * A block is {section, count, stride, parameters}, and a parameter row is
 * [name, address, encoding, min, max, 'readOnly'?]. A null address means that
 * the console has the parameter but the charts give no address for it. A later
 * block replaces an earlier block's parameter of the same section and name.
 *
 * A controller row is
 * [section, name, controller, firstNumber, firstMidiChannel, count, step].
 */
const {MixerControlType} = require('./constants');
const vs1680Controllers = require('./data/vs1680Controllers.json');
const vs1680Master = require('./data/vs1680Master.json');
const vs2480Controllers = require('./data/vs2480Controllers.json');
const vs2480Mixer = require('./data/vs2480Mixer.json');
const vs2480Utility = require('./data/vs2480Utility.json');
const vs890Controllers = require('./data/vs890Controllers.json');
const vs890Master = require('./data/vs890Master.json');
const {decodeDigits, encodeDigits, formatHex, parseHex} = require('./codec');

const EFFECT_HEADER_SIZE = 14;
const MAX_EFFECT_PARAMETER_COUNT = 62;
const MAX_U28 = 128 ** 4 - 1;

function defineBlock(section, parameters, count = 1, stride = 0) {
  return {section, count, stride, parameters};
}

function removeAddresses(blocks) {
  return blocks.map(block => ({
    ...block,
    parameters: block.parameters.map(([name, , ...rest]) => [
      name,
      null,
      ...rest,
    ]),
  }));
}

/** Only the first `size` bytes of a processor have addresses. */
function defineEffectBlock({baseAddress, stride, size, count}) {
  const base = parseHex(baseAddress);
  const getAddress = offset =>
    offset < size
      ? formatHex(encodeDigits(decodeDigits(base) + offset, base.length))
      : null;
  const parameters = Array.from(
    {length: MAX_EFFECT_PARAMETER_COUNT},
    (_, index) => [index, getAddress(EFFECT_HEADER_SIZE + 2 * index), 's14'],
  );
  const header = [
    ['algorithm', getAddress(0), 'u14', 0, 35],
    ['name', getAddress(2), 'ascii12'],
    ['patch_number', null, 'u14'],
  ];
  return defineBlock('effect', [...header, ...parameters], count, stride);
}

function defineControllerBlocks(controllers) {
  return controllers.map(([section, name, , , , count]) =>
    defineBlock(section, [[name, null, 'u7', 0, 127]], count),
  );
}

function defineVs2480Effects(count, size = 138) {
  return defineEffectBlock({
    baseAddress: '05 00 00 00',
    stride: 128 * 128,
    size,
    count,
  });
}

function defineThreeByteModel({controllers, blocks, maxEffectCount, ...rest}) {
  return {
    addressSize: 3,
    minRequestSize: 2,
    sceneCount: 8,
    maxEffectCount,
    // Only FX1's block is documented; the others are read-only candidates.
    writableEffectCount: 1,
    maxWritableAlgorithm: 34,
    presetCount: 240,
    // The real preset list is unknown. This offset into the VS-2480's list
    // exposes a server that assumes the same numbering.
    presetOffset: 36,
    mixerControlType: MixerControlType.CONTROL_CHANGE,
    armedTrackStatus: {min: 64, max: 95},
    controllers,
    blocks: [
      ...removeAddresses(vs2480Utility),
      ...defineControllerBlocks(controllers),
      defineBlock('marker', [
        ['marker_time_or_number', '03 01 00', 'u28', 0, MAX_U28],
        ['marker_command', '03 01 04', 'u7', 0, 2],
      ]),
      defineBlock(
        'locator',
        [['locator_time', '03 00 00', 'u28', 0, MAX_U28]],
        8,
        4,
      ),
      defineEffectBlock({
        baseAddress: '04 00 00',
        stride: 128,
        size: 128,
        count: maxEffectCount,
      }),
      ...blocks,
    ],
    ...rest,
  };
}

const vs2480 = {
  name: 'VS-2480',
  modelId: 0x40,
  addressSize: 4,
  minRequestSize: 1,
  sceneCount: 100,
  maxEffectCount: 8,
  writableEffectCount: 8,
  maxWritableAlgorithm: 35,
  presetCount: 250,
  presetOffset: 0,
  hasMeters: true,
  mixerControlType: MixerControlType.EXCLUSIVE,
  armedTrackStatus: {min: 2, max: 2},
  controllers: vs2480Controllers,
  blocks: [...vs2480Utility, ...vs2480Mixer, defineVs2480Effects(8)],
};

const vs2400 = {
  ...vs2480,
  name: 'VS-2400CD',
  modelId: 0x61,
  maxEffectCount: 4,
  controllers: [],
  blocks: [
    ...vs2480Utility,
    ...vs2480Mixer.map(block => ({
      ...block,
      count: block.section === 'fx_return' ? 4 : block.count,
      parameters: block.parameters.map(row =>
        row[0] === 'dynamics_type' ? [...row.slice(0, 4), 1] : row,
      ),
    })),
    defineVs2480Effects(4),
  ],
};

const vs2000 = {
  ...vs2480,
  name: 'VS-2000',
  modelId: 0x70,
  sceneCount: 96,
  maxEffectCount: 6,
  hasMeters: false,
  controllers: [],
  blocks: [
    ...removeAddresses(vs2480Utility),
    ...vs2480Utility.filter(block => block.section === 'marker'),
    defineBlock('track', [['track_status', null, 'u7', 1, 3]], 18),
    defineVs2480Effects(6, 0),
  ],
};

const vs1680 = defineThreeByteModel({
  name: 'VS-1680',
  modelId: 0x0e,
  maxEffectCount: 4,
  controllers: vs1680Controllers,
  blocks: vs1680Master,
});

const vs890 = defineThreeByteModel({
  name: 'VS-890',
  modelId: 0x2f,
  compatibilityId: 0x14,
  receivesBothIds: true,
  maxEffectCount: 2,
  controllers: vs890Controllers,
  blocks: [
    ...vs890Master,
    defineBlock('midi', [
      ['mixer_control_local_switch', '00 00 1B', 'u7', 0, 1],
      ['mixer_control_type', '00 00 1C', 'u7', 0, 2],
    ]),
    defineBlock('sync', [
      ['sync_error_level', '00 00 1D', 'u7', 0, 10],
      ['sync_mode', '00 00 1E', 'u7', 0, 1],
      ['midi_out_sync_generator', '00 00 1F', 'u7', 0, 3],
      ['frame_rate', '00 00 20', 'u7', 0, 4],
    ]),
  ],
});

/** The simulated models, by the id that the owner API uses. */
const models = {
  'vs-2480': vs2480,
  'vs-2400cd': vs2400,
  'vs-2000': vs2000,
  'vs-1680': vs1680,
  'vs-1880': {...vs1680, name: 'VS-1880', modelId: 0x2a, compatibilityId: 0x0e},
  'vs-890': vs890,
  'vs-880ex': {...vs890, name: 'VS-880EX', modelId: 0x14},
  'vsr-880': {...vs890, name: 'VSR-880', modelId: 0x29},
};

module.exports = {models};

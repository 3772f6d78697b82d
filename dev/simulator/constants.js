/** The raw level that means minus infinity. */
const SILENT_LEVEL = -906;

/** The raw value of an unassigned selector. */
const UNASSIGNED = 127;

/** The sections whose parameters make up the mixer. */
const MIXER_SECTIONS = ['input', 'track', 'fx_return', 'stereo_in', 'master'];

/** The sections that a console scene stores. */
const SCENE_SECTIONS = [...MIXER_SECTIONS, 'effect'];

/** Sample rates in Hz, by raw value of `project.sample_rate`. */
const SAMPLE_RATES = [48000, 44100, 32000, 96000, 88200, 64000];

/** Frame rate names, by raw value of `sync.frame_rate`. */
const FRAME_RATES = ['24', '25', '29D', '29N', '30'];

/** Raw values of `midi.mixer_control_type`. */
const MixerControlType = {OFF: 0, CONTROL_CHANGE: 1, EXCLUSIVE: 2};

/** Raw values of `midi.mmc_mode`. */
const MmcMode = {OFF: 0, MASTER: 1, SLAVE: 2};

/** The outcomes of a received message that mean a fault in its sender. */
const VIOLATIONS = [
  'intervalViolation',
  'misaligned',
  'outOfRange',
  'reservedByte',
  'readOnly',
  'badChecksum',
  'malformed',
  'hazard',
];

/** Every outcome of a received message. */
const OUTCOMES = ['accepted', 'ignored', 'lost', 'corrupted', ...VIOLATIONS];

module.exports = {
  FRAME_RATES,
  MIXER_SECTIONS,
  MixerControlType,
  MmcMode,
  OUTCOMES,
  SAMPLE_RATES,
  SCENE_SECTIONS,
  SILENT_LEVEL,
  UNASSIGNED,
  VIOLATIONS,
};

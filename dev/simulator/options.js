const {models} = require('./models');

const DEFAULT_OPTIONS = {
  /** A key of `models`. */
  model: 'vs-2480',
  /** Installed effect processors, capped at the model's maximum. */
  effectCount: 4,
  /** Whether absent processors answer a request instead of staying silent. */
  absentEffectsAnswer: false,
  /** Whether the MIDI and sync settings are as from the factory: nothing is sent. */
  hasFactorySettings: false,
  /** The wire value, 0 to 31. */
  deviceId: 0x10,
  /** Whether a 3-byte model is set to its predecessor's model ID. */
  usesCompatibilityId: false,
  /** Two bytes that replace the family code in the identity reply. */
  familyCode: null,
  /** The delay after which an accepted DT1 is sent back; null for no echo. */
  echoDelayMs: null,
  /** The probabilities, per message and direction, and the seed that draws them. */
  lossRate: 0,
  corruptionRate: 0,
  seed: 1,
  /** '24', '25', '29D', '29N' or '30'. */
  frameRate: '30',
  sampleRate: 44100,
  /** Whether MMC locate times include the sync offset, as MTC does. */
  locateIncludesSyncOffset: true,
  songName: 'InitProject',
  createdAt: '2024-03-01T19:30:00Z',
};

/** Returns the default options with `overrides`; throws on an unknown option or model. */
function resolveOptions(overrides) {
  const unknownName = Object.keys(overrides).find(
    name => !(name in DEFAULT_OPTIONS),
  );
  if (unknownName) {
    throw new Error(`Unknown simulator option ${unknownName}`);
  }
  const options = {...DEFAULT_OPTIONS, ...overrides};
  if (!models[options.model]) {
    throw new Error(
      `Unknown model ${options.model}, expected one of ${Object.keys(models).join(', ')}`,
    );
  }
  return options;
}

module.exports = {resolveOptions};

const {
  FRAME_RATES,
  MIXER_SECTIONS,
  MmcMode,
  SAMPLE_RATES,
  SILENT_LEVEL,
  UNASSIGNED,
} = require('./constants');

const CENTER = 64;
const CONTROLLER_UNITY = 100;
const CONTROLLER_PLAY = 32;
const ANALOG_INPUT_COUNT = 16;

/** Raw factory values of a channel, where they are neither zero nor the minimum. */
const CHANNEL_VALUES = {
  eq_switch: 1,
  eq_low_frequency: 44,
  eq_lowmid_frequency: 72,
  eq_highmid_frequency: 100,
  eq_high_frequency: 128,
  eq_lowmid_q: 60,
  eq_highmid_q: 60,
  eq_filter_frequency: 100,
  eq_filter_q: 42,
  dynamics_cmp_threshold: -240,
  dynamics_cmp_ratio: 6,
  dynamics_cmp_attack: 48,
  dynamics_cmp_release: 76,
  dynamics_cmp_auto_gain: 1,
  dynamics_exp_threshold: -400,
  dynamics_exp_ratio: 6,
  dynamics_exp_release: 76,
  mix_send_switch: 1,
};

function getSelectorValue({section, number, name}) {
  if (name !== 'input_select') {
    return UNASSIGNED;
  }
  if (section === 'fx_return') {
    return number - 1;
  }
  return number <= ANALOG_INPUT_COUNT ? (number - 1) >> 1 : UNASSIGNED;
}

function getMixerValue(parameter) {
  const {section, name, encoding, min, max} = parameter;
  if (/(pan|balance|depth)$/.test(name)) {
    return CENTER;
  }
  if (encoding === 'u7OrOff') {
    return getSelectorValue(parameter);
  }
  const isChannelSend =
    section !== 'master' && /^(aux\d?|fx\d)_send_level$/.test(name);
  if (encoding === 'level') {
    return isChannelSend ? SILENT_LEVEL : 0;
  }
  if (max === 127) {
    if (name === 'track_status') {
      return CONTROLLER_PLAY;
    }
    const level = isChannelSend ? 0 : CONTROLLER_UNITY;
    return name.endsWith('level') ? level : CENTER;
  }
  if (name.endsWith('master_position')) {
    return 1;
  }
  return CHANNEL_VALUES[name] ?? Math.max(min, 0);
}

function getInitialValue(parameter) {
  if (parameter.encoding.startsWith('ascii')) {
    return '';
  }
  if (parameter.encoding === 'date') {
    return '2000-01-01T00:00:00Z';
  }
  return MIXER_SECTIONS.includes(parameter.section)
    ? getMixerValue(parameter)
    : Math.max(parameter.min ?? 0, 0);
}

function getRawIndex(values, value, optionName) {
  const index = values.indexOf(value);
  if (index < 0) {
    throw new RangeError(
      `${optionName} is ${value}, expected one of ${values.join(', ')}`,
    );
  }
  return index;
}

function writeSettings(memory, model, {hasFactorySettings, deviceId}) {
  const settings = hasFactorySettings
    ? {mmc_mode: MmcMode.MASTER}
    : {
        mmc_mode: MmcMode.SLAVE,
        mixer_control_type: model.mixerControlType,
        sysex_tx_switch: 1,
        scene_program_change_rx: 1,
        effect_program_change_rx: 1,
        effect_control_change_rx: 1,
      };
  Object.entries({
    ...settings,
    sysex_rx_switch: 1,
    device_id: deviceId,
  }).forEach(([name, value]) => memory.setValue('midi', 1, name, value));
  const generator = hasFactorySettings ? 0 : 1;
  memory.setValue('sync', 1, 'midi_out_sync_generator', generator);
}

/** Fills `memory` as for a new song. `song` holds the simulator's song options. */
function writeInitialValues(memory, model, song) {
  for (const parameter of memory.parameters) {
    memory.writeParameter(parameter, getInitialValue(parameter));
  }
  writeSettings(memory, model, song);
  const frameRate = getRawIndex(FRAME_RATES, `${song.frameRate}`, 'frameRate');
  const sampleRate = getRawIndex(SAMPLE_RATES, song.sampleRate, 'sampleRate');
  memory.setValue('sync', 1, 'frame_rate', frameRate);
  memory.setValue('project', 1, 'sample_rate', sampleRate);
  memory.setValue('project', 1, 'project_name', song.songName);
  memory.setValue('project', 1, 'created_at', song.createdAt);
  memory.setValue('project', 1, 'saved_at', song.createdAt);
}

module.exports = {writeInitialValues};

const {SILENT_LEVEL} = require('../simulator');
const {EFFECTS, HEADPHONE_BUSES, INSTRUMENTS} = require('./channels');

const CHANNEL_COUNT = 24;
const PAN_CENTER = 64;
const FILTER_HIGH_PASS = 2;
const PRE_FADER = 0;
const OUTPUT_AUX_5_6 = 4;
const OUTPUT_AUX_7_8 = 5;
const NO_SIGNAL = {levelDb: -127};
const EQ_BANDS = ['low', 'lowmid', 'highmid', 'high'];
const MARKER_SECONDS = {Intro: 3, Verse: 34, Chorus: 86, Solo: 154, Outro: 192};
const REGION_SECONDS = {
  loop_from: 75,
  loop_to: 154,
  auto_punch_in: 96,
  auto_punch_out: 137,
};

function convertToRawLevel(decibels) {
  return Math.round(decibels * 10);
}

/** The frequency table has 12 steps an octave, from 20 Hz at raw value 20. */
function convertToRawFrequency(hertz) {
  return 20 + Math.round(12 * Math.log2(hertz / 20));
}

/** Sets those of `values` that this model has. */
function setValues(simulator, section, number, values) {
  Object.entries(values)
    .filter(([name]) => simulator.hasParameter(section, number, name))
    .forEach(([name, value]) =>
      simulator.setValue(section, number, name, value),
    );
}

function getSendValues(busNumber, decibels) {
  return {
    [`aux${busNumber}_send_switch`]: 1,
    [`aux${busNumber}_send_level`]: convertToRawLevel(decibels),
  };
}

function getChannelValues(instrument) {
  const {faderDb, pan = 0, eqDb, highPassHz, effectsDb = []} = instrument;
  return Object.assign(
    {
      fader_level: convertToRawLevel(faderDb),
      pan: PAN_CENTER + pan,
      mute: instrument.isMuted ? 1 : 0,
    },
    highPassHz && {
      eq_filter_type: FILTER_HIGH_PASS,
      eq_filter_frequency: convertToRawFrequency(highPassHz),
    },
    instrument.isCompressed && {
      dynamics_switch: 1,
      dynamics_cmp_threshold: -180,
      dynamics_cmp_ratio: 8,
      dynamics_cmp_level: 30,
    },
    ...EQ_BANDS.map((band, index) => ({
      [`eq_${band}_gain`]: convertToRawLevel(eqDb[index]),
    })),
    ...effectsDb.map((decibels, index) => getSendValues(index + 1, decibels)),
  );
}

function getHeadphoneValues({faderDb}, number) {
  return Object.assign(
    {},
    ...HEADPHONE_BUSES.map(bus =>
      getSendValues(
        bus.number,
        bus.inputNumbers.includes(number) ? -3 : faderDb - 10,
      ),
    ),
  );
}

function loadChannel(simulator, section, number) {
  const instrument = INSTRUMENTS[number - 1];
  if (!instrument) {
    setValues(simulator, section, number, {fader_level: SILENT_LEVEL});
    simulator.setSignal(section, number, NO_SIGNAL);
    return;
  }
  const routing =
    section === 'input'
      ? {
          assign_track_select: number - 1,
          ...getHeadphoneValues(instrument, number),
        }
      : {v_track_select: (instrument.vTrack ?? 1) - 1};
  setValues(simulator, section, number, {
    ...getChannelValues(instrument),
    ...routing,
  });
  simulator.setSignal(section, number, {levelDb: instrument.peakDb});
}

function loadMixer(simulator) {
  for (let number = 1; number <= CHANNEL_COUNT; number++) {
    loadChannel(simulator, 'input', number);
    loadChannel(simulator, 'track', number);
  }
  EFFECTS.forEach(({patchNumber, returnDb}, index) => {
    simulator.panel.selectPatch(index + 1, patchNumber);
    setValues(simulator, 'fx_return', index + 1, {
      fader_level: convertToRawLevel(returnDb),
    });
    simulator.setSignal('fx_return', index + 1, {levelDb: returnDb - 12});
  });
  setValues(simulator, 'master', 1, {
    ...Object.fromEntries(
      HEADPHONE_BUSES.map(bus => [
        `aux${bus.number}_master_position`,
        PRE_FADER,
      ]),
    ),
    aux_a_source: OUTPUT_AUX_5_6,
    aux_b_source: OUTPUT_AUX_7_8,
  });
  simulator.setSignal('master', 1, {levelDb: -8});
}

function loadTimeline(simulator) {
  Object.entries(MARKER_SECONDS).forEach(([name, seconds], index) => {
    simulator.panel.addMarker(seconds, name);
    setValues(simulator, 'locator', index + 1, {
      locator_time: simulator.convertToBlocks(seconds),
      locator_name: name,
    });
  });
  Object.entries(REGION_SECONDS).forEach(([name, seconds]) =>
    simulator.setValue(
      'punch_loop',
      1,
      name,
      simulator.convertToBlocks(seconds),
    ),
  );
}

/** Stores the mix as scene 0, and a version without drums as scene 1. */
function storeScenes(simulator) {
  const {panel} = simulator;
  panel.storeScene(0);
  INSTRUMENTS.forEach(({muteGroupIds}, index) => {
    setValues(simulator, 'input', index + 1, muteGroupIds ? {mute: 1} : {});
  });
  panel.storeScene(1);
  panel.recallScene(0);
}

/** Puts a band's session into the simulator's memory, as far as its model allows. */
function loadDemoSong(simulator) {
  simulator.setValue('project', 1, 'project_name', 'Friday gig');
  if (simulator.hasParameter('input', 1, 'fader_level')) {
    loadMixer(simulator);
  }
  loadTimeline(simulator);
  storeScenes(simulator);
}

module.exports = {loadDemoSong};

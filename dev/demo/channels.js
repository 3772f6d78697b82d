const CORAL = '#FF6B5E';
const ORANGE = '#FFA040';
const GREEN = '#66D17A';
const TEAL = '#3CD3C5';
const BLUE = '#5AB0FF';
const VIOLET = '#B48CFF';
const PINK = '#FF8AC2';
const WHITE = '#E9EAEC';

/** DCA groups and mute groups, in order from number 1. */
const DCAS = [
  {name: 'Drums', colour: CORAL},
  {name: 'Guitars', colour: TEAL},
  {name: 'Vocals', colour: BLUE},
];
const MUTE_GROUP_NAMES = ['Drums', 'FX'];

const drums = {dcaIds: [1], muteGroupIds: [1]};
const guitars = {colour: TEAL, dcaIds: [2]};
const vocals = {dcaIds: [3], highPassHz: 100, isCompressed: true};

/**
 * The band, in order from input 1; each input also feeds the track of its
 * number. `eqDb` holds the gains of the four bands, and `effectsDb` the sends
 * to the reverb and the delay.
 */
const INSTRUMENTS = [
  {
    ...drums,
    name: 'Kick',
    colour: CORAL,
    faderDb: -0.8,
    peakDb: -9,
    eqDb: [4, -5, 3, 0],
    isCompressed: true,
  },
  {
    ...drums,
    name: 'Snare',
    colour: CORAL,
    faderDb: -2.3,
    peakDb: -11,
    eqDb: [2, -4, 2, 4],
    effectsDb: [-12],
  },
  {
    ...drums,
    name: 'OH L',
    colour: ORANGE,
    faderDb: -5.5,
    pan: -63,
    peakDb: -18,
    eqDb: [-3, 0, 3, 4],
    highPassHz: 200,
  },
  {
    ...drums,
    name: 'OH R',
    colour: ORANGE,
    faderDb: -5.5,
    pan: 63,
    peakDb: -19,
    eqDb: [-3, 0, 3, 4],
    highPassHz: 200,
  },
  {
    name: 'Bass',
    colour: GREEN,
    faderDb: 0,
    peakDb: -12,
    eqDb: [4, -4, 2, 0],
    highPassHz: 32,
    isCompressed: true,
  },
  {
    ...guitars,
    name: 'Guitar',
    faderDb: -8,
    pan: -24,
    peakDb: -16,
    eqDb: [-2, -3, 5, 0],
    highPassHz: 80,
    effectsDb: [-18, -20],
    vTrack: 3,
  },
  {
    name: 'Keys',
    colour: VIOLET,
    faderDb: -4.2,
    pan: 30,
    peakDb: -20,
    eqDb: [0, 2, -2, 1],
    highPassHz: 63,
    effectsDb: [-16],
    isMuted: true,
  },
  {
    ...vocals,
    name: 'Lead vox',
    colour: BLUE,
    faderDb: 2.3,
    peakDb: -7,
    eqDb: [3, -4.5, 3.5, 3],
    effectsDb: [-8, -14],
    vTrack: 4,
  },
  {
    ...vocals,
    name: 'BV 1',
    colour: PINK,
    faderDb: -6,
    pan: -20,
    peakDb: -17,
    eqDb: [-2, -3, 2, 2],
    effectsDb: [-6],
  },
  {
    ...vocals,
    name: 'BV 2',
    colour: PINK,
    faderDb: -6.5,
    pan: 20,
    peakDb: -18,
    eqDb: [-2, -3, 2, 2],
    effectsDb: [-6],
  },
  {
    ...guitars,
    name: 'Acoustic',
    faderDb: -7,
    pan: 18,
    peakDb: -19,
    eqDb: [-4, -2, 0, 3],
    highPassHz: 100,
    effectsDb: [-14],
  },
  {
    ...drums,
    name: 'Rack tom',
    colour: CORAL,
    faderDb: -4,
    pan: -16,
    peakDb: -22,
    eqDb: [3, -6, 3, 0],
    effectsDb: [-14],
  },
  {
    ...drums,
    name: 'Floor tom',
    colour: CORAL,
    faderDb: -3.5,
    pan: 22,
    peakDb: -21,
    eqDb: [5, -6, 2, 0],
    effectsDb: [-14],
  },
  {
    ...drums,
    name: 'Hi-hat',
    colour: ORANGE,
    faderDb: -12,
    pan: -30,
    peakDb: -20,
    eqDb: [0, -3, 0, 2],
    highPassHz: 400,
  },
  {
    name: 'Sax',
    colour: VIOLET,
    faderDb: -5,
    pan: -10,
    peakDb: -15,
    eqDb: [0, 2, -3, 1],
    highPassHz: 100,
    effectsDb: [-10],
  },
  {
    name: 'Talkback',
    colour: WHITE,
    faderDb: -20,
    peakDb: -52,
    eqDb: [0, 0, 0, 0],
    highPassHz: 200,
    isMuted: true,
  },
];

/** The effects, in order from processor 1. Each is fed by the AUX bus of its number. */
const EFFECTS = [
  {name: 'Hall', patchNumber: 36, returnDb: -6},
  {name: 'Delay', patchNumber: 79, returnDb: -10},
  {name: 'Plate', patchNumber: 44, returnDb: -9},
  {name: 'Chorus', patchNumber: 10, returnDb: -14},
];

/** The headphone buses, and the inputs that each of them favours. */
const HEADPHONE_BUSES = [
  {number: 5, name: 'Vox ears', colour: BLUE, inputNumbers: [8]},
  {number: 6, name: 'Drum ears', colour: CORAL, inputNumbers: [1, 2, 5]},
  {number: 7, name: 'Bass ears', colour: GREEN, inputNumbers: [1, 5]},
  {number: 8, name: 'Gtr ears', colour: TEAL, inputNumbers: [6, 11]},
];

module.exports = {
  DCAS,
  EFFECTS,
  EFFECT_COLOUR: VIOLET,
  HEADPHONE_BUSES,
  INSTRUMENTS,
  MUTE_GROUP_NAMES,
};

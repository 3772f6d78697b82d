import {channelColors} from '../../../utils/theme';

const [red, orange, green, , blue, violet] = channelColors;

/** The parts of the four-band EQ. `field` is the prefix of a part's paths below the channel. */
export const EQ_BANDS = [
  {id: 'filter', field: 'eq.filter', colour: violet},
  {id: 'low', number: 1, field: 'eq.bands.1', type: 'lowShelf', colour: red},
  {id: 'lowMid', number: 2, field: 'eq.bands.2', type: 'peak', colour: orange},
  {id: 'highMid', number: 3, field: 'eq.bands.3', type: 'peak', colour: green},
  {id: 'high', number: 4, field: 'eq.bands.4', type: 'highShelf', colour: blue},
];

/** The bands of the consoles whose EQ has only unitless positions. */
export const POSITION_BANDS = [
  {id: 'low', field: 'eq.bands.1', colour: red},
  {id: 'mid', field: 'eq.bands.2', colour: green},
  {id: 'high', field: 'eq.bands.3', colour: blue},
];

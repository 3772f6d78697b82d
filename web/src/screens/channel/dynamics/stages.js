import {channelColors} from '../../../utils/theme';

const [, orange, , teal] = channelColors;

export const STAGE_COLOURS = {comp: orange, exp: teal};

/** Lists the stages ('comp', 'exp') that a dynamics `mode` uses. */
export function listStageIds(mode) {
  return mode === 'both' ? ['comp', 'exp'] : [mode];
}

/** Returns the highest compressor gain in dB that the console takes, or Infinity if only its range limits it. */
export function getGainLimit(hasAutoGain) {
  return hasAutoGain ? 6 : Infinity;
}

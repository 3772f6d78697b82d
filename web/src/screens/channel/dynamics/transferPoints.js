import {getGainLimit} from './stages';
import {computeOutput, INFINITE_RATIO} from './transferCurve';

/** The expander's ratio point lies this far below the output at its threshold. */
const EXPANDER_POINT_DROP_DB = 16;
/** The compressor's ratio takes at least this distance from 1:1 to infinity, however high its threshold. */
const MIN_RATIO_TRAVEL_DB = 12;
/** The gain point lies this far below the compressor's threshold. */
const GAIN_POINT_OFFSET_DB = 12;

/** Returns the ratio whose inverse differs from that of `ratio` by `slopeChange`. */
function changeSlope(ratio, slopeChange) {
  const slope = 1 / ratio + slopeChange;
  // The last finite ratio is 16, so half of its slope is the boundary to infinity.
  return slope < 1 / 32 ? INFINITE_RATIO : 1 / slope;
}

function describeThresholdPoint(stageId, {thresholdDb}) {
  return {
    stageId,
    field: 'thresholdDb',
    inputDb: thresholdDb,
    computeValue: inputChangeDb => thresholdDb + inputChangeDb,
  };
}

function listCompressorPoints(comp) {
  const travelDb = Math.max(-comp.thresholdDb, MIN_RATIO_TRAVEL_DB);
  return [
    {
      stageId: 'comp',
      field: 'gainDb',
      inputDb: comp.thresholdDb - GAIN_POINT_OFFSET_DB,
      computeValue: (_, outputChangeDb) =>
        Math.min(comp.gainDb + outputChangeDb, getGainLimit(comp.hasAutoGain)),
    },
    {
      stageId: 'comp',
      field: 'ratio',
      inputDb: 0,
      computeValue: (_, outputChangeDb) =>
        changeSlope(comp.ratio, outputChangeDb / travelDb),
    },
    describeThresholdPoint('comp', comp),
  ];
}

function listExpanderPoints(exp) {
  return [
    {
      stageId: 'exp',
      field: 'ratio',
      inputDb: exp.thresholdDb - EXPANDER_POINT_DROP_DB / exp.ratio,
      computeValue: inputChangeDb =>
        changeSlope(exp.ratio, -inputChangeDb / EXPANDER_POINT_DROP_DB),
    },
    describeThresholdPoint('exp', exp),
  ];
}

/**
 * Lists the curve's draggable points as `{stageId, field, inputDb, outputDb, computeValue}`.
 * `computeValue(inputChangeDb, outputChangeDb)` is the field's value after a drag by that much.
 */
export default function listTransferPoints(stages) {
  return [
    ...(stages.exp ? listExpanderPoints(stages.exp) : []),
    ...(stages.comp ? listCompressorPoints(stages.comp) : []),
  ].map(point => ({...point, outputDb: computeOutput(stages, point.inputDb)}));
}

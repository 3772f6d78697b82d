import {SILENT_DB} from './format';
import {clamp, roundToStep} from './numbers';

/**
 * Maps a control's values to positions along its travel, one position a step.
 * @typedef {object} Scale
 * @property {number} min
 * @property {number} max
 * @property {number} maxPosition
 * @property {(value: number) => number} toPosition Fractional between two steps.
 * @property {(position: number, isFine?: boolean) => number} toValue Clamps `position`.
 * @property {number} [fineStep] The value's resolution in fine mode, if finer than a step.
 */

const FINE_STEP_DB = 0.1;

/** Returns the scale of evenly spaced values from `min` to `max`. */
export function createLinearScale(min, max, step = 1) {
  const maxPosition = Math.round((max - min) / step);
  return {
    min,
    max,
    maxPosition,
    toPosition: value => clamp((value - min) / step, 0, maxPosition),
    toValue: position =>
      roundToStep(
        min + clamp(Math.round(position), 0, maxPosition) * step,
        1e-6,
      ),
  };
}

/** Returns the scale whose steps are the ascending `values`. */
function createTableScale(values) {
  const maxPosition = values.length - 1;
  return {
    min: values[0],
    max: values[maxPosition],
    maxPosition,
    toPosition(value) {
      const upperIndex = values.findIndex(entry => entry >= value);
      if (upperIndex <= 0) {
        return upperIndex === 0 ? 0 : maxPosition;
      }
      const lower = values[upperIndex - 1];
      return upperIndex - 1 + (value - lower) / (values[upperIndex] - lower);
    },
    toValue: position => values[clamp(Math.round(position), 0, maxPosition)],
  };
}

/** Returns a fader's scale in dB: the steps of `levelTableDb`, or 0.1 dB in fine mode. */
export function createLevelScale(levelTableDb) {
  const scale = createTableScale(levelTableDb);
  return {
    ...scale,
    fineStep: FINE_STEP_DB,
    toValue(position, isFine) {
      if (!isFine) {
        return scale.toValue(position);
      }
      const lowerDb = scale.toValue(Math.floor(position));
      const upperDb = scale.toValue(Math.floor(position) + 1);
      const fraction = position - Math.floor(position);
      return Math.max(
        SILENT_DB,
        roundToStep(lowerDb + (upperDb - lowerDb) * fraction, FINE_STEP_DB),
      );
    },
  };
}

/** Returns the scale of a `number`, `level` or `table` parameter descriptor. */
export function createParameterScale(parameter, tables) {
  const {kind, table, min = 0, max = 0, step} = parameter;
  if (kind === 'table') {
    return createTableScale(
      tables[table].filter(value => value >= min && value <= max),
    );
  }
  return createLinearScale(min, max, step || 1);
}

/** Returns the value `stepCount` steps from `value`; a value between two steps moves to the next. */
export function stepValue(scale, value, stepCount, isFine) {
  if (isFine && scale.fineStep) {
    const fineValue = roundToStep(
      value + stepCount * scale.fineStep,
      scale.fineStep,
    );
    return clamp(fineValue, scale.min, scale.max);
  }
  const position = roundToStep(scale.toPosition(value), 1e-6);
  return scale.toValue(
    (stepCount > 0 ? Math.floor(position) : Math.ceil(position)) + stepCount,
  );
}

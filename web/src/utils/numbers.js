/** Limits `value` to the range from `min` to `max`. */
export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Returns the integers from 1 to `count`. */
export function listNumbers(count) {
  return Array.from({length: count}, (_, index) => index + 1);
}

/** Rounds to a multiple of `step`, without floating point residue or negative zero. */
export function roundToStep(value, step) {
  return Number((Math.round(value / step) * step).toFixed(6)) + 0;
}

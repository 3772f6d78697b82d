const MAX_DIGIT_COUNT = 7;

/** Returns the empty entry. Its sign starts at minus wherever `min` allows it, since lower is safer. */
export function createEntry(min) {
  return {isNegative: min < 0, digits: ''};
}

/** Applies a key: a digit, `.`, `+`, `-`, `sign` or `Backspace`. Other keys return `entry` itself. */
export function applyKey(entry, key) {
  const {isNegative, digits} = entry;
  if (key === 'sign' || key === '+' || key === '-') {
    return {digits, isNegative: key === 'sign' ? !isNegative : key === '-'};
  }
  if (key === 'Backspace') {
    return {isNegative, digits: digits.slice(0, -1)};
  }
  if ((key === '.' || key === ',') && !digits.includes('.')) {
    return {isNegative, digits: `${digits || '0'}.`};
  }
  if (/^\d$/.test(key) && digits.length < MAX_DIGIT_COUNT) {
    return {isNegative, digits: digits + key};
  }
  return entry;
}

/** Returns `{value}`, or `{error: 'empty' | 'outOfRange'}`. It never clamps. */
export function parseEntry({isNegative, digits}, min, max) {
  if (digits === '') {
    return {error: 'empty'};
  }
  const value = isNegative ? 0 - Number(digits) : Number(digits);
  return value < min || value > max ? {error: 'outOfRange'} : {value};
}

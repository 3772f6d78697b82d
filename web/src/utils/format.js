/** The dB value with which the protocol encodes silence. */
export const SILENT_DB = -90.6;

/** Shown for a value that the console has not reported. */
export const UNKNOWN_TEXT = '?';

/** Formats with a typographic minus and, if positive, a plus: `+2.3`, `−0.8`, `0.0`. */
export function formatSigned(value, fractionDigits = 0) {
  const digits = Math.abs(value).toFixed(fractionDigits);
  if (Number(digits) === 0) {
    return digits;
  }
  return `${value < 0 ? '−' : '+'}${digits}`;
}

/** Formats a level without its unit; silence is `−∞`. */
export function formatLevel(levelDb) {
  return levelDb <= SILENT_DB ? '−∞' : formatSigned(levelDb, 1);
}

/** Formats a level or gain with its unit: `−6.0 dB`. */
export function formatDb(levelDb) {
  return `${formatLevel(levelDb)} dB`;
}

/** Formats a pan position as `L63`, `C` or `R30`. */
export function formatPan(pan) {
  if (pan === 0) {
    return 'C';
  }
  return pan < 0 ? `L${-pan}` : `R${pan}`;
}

/** Formats a frequency as `120 Hz` or `3.15 kHz`. */
export function formatFrequency(frequencyHz) {
  return frequencyHz < 1000
    ? `${Number(frequencyHz.toFixed(1))} Hz`
    : `${Number((frequencyHz / 1000).toFixed(2))} kHz`;
}

/** Formats a value by the unit of its parameter descriptor. */
export function formatWithUnit(value, unit) {
  if (unit === 'dB') {
    return formatDb(value);
  }
  if (unit === 'Hz') {
    return formatFrequency(value);
  }
  const digits = String(value).replace('-', '−');
  return unit ? `${digits} ${unit}` : digits;
}

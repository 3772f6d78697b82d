import {
  MAX_PIN_LENGTH,
  MAX_PORT,
  MIN_PIN_LENGTH,
  MIN_PORT,
} from '../assets/constants/bridge';
import BridgeError from './BridgeError';

const DIGITS_PATTERN = /^[0-9]+$/;

/** Returns `text` if it is a valid PIN, and throws `pin_invalid` otherwise. */
export function parsePin(text) {
  const min = MIN_PIN_LENGTH;
  const max = MAX_PIN_LENGTH;
  if (!DIGITS_PATTERN.test(text) || text.length < min || text.length > max) {
    throw new BridgeError('pin_invalid', `pin must be ${min}-${max} digits`, {
      min,
      max,
    });
  }
  return text;
}

/** Returns the port that `text` spells, and throws `port_invalid` if it is not one. */
export function parsePort(text) {
  const port = Number(text);
  if (!DIGITS_PATTERN.test(text) || port < MIN_PORT || port > MAX_PORT) {
    throw new BridgeError(
      'port_invalid',
      `port "${text}" is not an integer in ${MIN_PORT}-${MAX_PORT}`,
      {min: MIN_PORT, max: MAX_PORT},
    );
  }
  return port;
}

import {getValue} from '../../store/pathStore';
import request from '../../store/request';
import {readStoredItem, writeStoredItem} from '../../utils/storage';

const PRE_ROLL_KEY = 'daw.preRollSeconds';
const DEFAULT_PRE_ROLL_SECONDS = 4;

/** Sends a `transport` action; see `request`. */
export function sendAction(action, fields, options) {
  return request('transport', {action, ...fields}, options);
}

/** Moves the playhead to `seconds` from the start of the song. */
export function locateTo(seconds, options) {
  return sendAction('locate', {seconds}, options);
}

/** Returns the playhead's time in seconds, or undefined while it is unknown. */
export function getPlayheadSeconds() {
  return getValue('transport.isPositionKnown')
    ? getValue('transport.seconds')
    : undefined;
}

/** Returns this browser's pre-roll for Retake. */
export function getPreRollSeconds() {
  return Number(readStoredItem(PRE_ROLL_KEY) ?? DEFAULT_PRE_ROLL_SECONDS);
}

/** Stores this browser's pre-roll for Retake. */
export function setPreRollSeconds(seconds) {
  writeStoredItem(PRE_ROLL_KEY, String(seconds));
}

/** Moves the playhead to the punch-in less the pre-roll. */
export function locateForRetake() {
  return sendAction('retake', {preRollSeconds: getPreRollSeconds()});
}

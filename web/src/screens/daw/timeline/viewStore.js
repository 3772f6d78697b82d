import {create} from 'zustand';
import {readStoredItem, writeStoredItem} from '../../../utils/storage';
import {getPlayheadSeconds} from '../actions';
import {convertToTime, convertToX, MARGIN_PX, placeView} from './geometry';

const STORAGE_KEY = 'daw.view';
const DEFAULT_SPAN_SECONDS = 225;
/** A narrow timeline starts with less time in view, so that a region can be dragged. */
const MIN_DEFAULT_PIXELS_PER_SECOND = 2.5;
const ZOOM_FACTOR = 2;
/** After the user moves the view, the playhead leaves it alone for this long. */
const FOLLOW_DELAY_MS = 4000;
/** Where the playhead reappears once it has left the view, as a fraction of the width. */
const FOLLOW_POSITION = 0.15;

/** The timeline's `View`. Its width is 0 until it has been measured. */
export const useViewStore = create(() => ({
  startSeconds: 0,
  pixelsPerSecond: 1,
  width: 0,
}));

const {getState, setState} = useViewStore;
let movedAt = -Infinity;

function moveView(seconds, x, pixelsPerSecond) {
  movedAt = performance.now();
  setState(placeView(seconds, x, pixelsPerSecond));
}

/** Shows `spanSeconds` from `startSeconds` across the whole width. */
export function showSpan(startSeconds, spanSeconds) {
  const scale = (getState().width - MARGIN_PX) / spanSeconds;
  setState(placeView(startSeconds, MARGIN_PX, scale));
}

function getSpan({startSeconds, pixelsPerSecond, width}) {
  return [startSeconds, (width - MARGIN_PX) / pixelsPerSecond];
}

function readStoredSpan(width) {
  const span = readStoredItem(STORAGE_KEY)?.split(' ').map(Number);
  const defaultSeconds = Math.min(
    DEFAULT_SPAN_SECONDS,
    width / MIN_DEFAULT_PIXELS_PER_SECOND,
  );
  return span?.[0] >= 0 && span[1] > 0 ? span : [0, defaultSeconds];
}

/** Stores the visible times for the next page load. */
export function storeView() {
  if (getState().width > 0) {
    writeStoredItem(STORAGE_KEY, getSpan(getState()).join(' '));
  }
}

/** Keeps the visible times at a new width; the first width restores the stored ones. */
export function resizeView(width) {
  const span =
    getState().width > 0 ? getSpan(getState()) : readStoredSpan(width);
  setState({width});
  showSpan(...span);
}

/** Moves the view `distance` pixels toward later times. */
export function scrollView(distance) {
  const {startSeconds, pixelsPerSecond} = getState();
  moveView(startSeconds, MARGIN_PX - distance, pixelsPerSecond);
}

/** Multiplies the scale by `factor`, and keeps the time at `x` where it is. */
export function zoomAt(x, factor) {
  const view = getState();
  moveView(convertToTime(view, x), x, view.pixelsPerSecond * factor);
}

/** Returns the playhead's x while it is in view, and otherwise the middle. */
function getZoomAnchor() {
  const view = getState();
  const x = convertToX(view, getPlayheadSeconds());
  return x >= 0 && x <= view.width ? x : view.width / 2;
}

/** Halves the visible time. */
export function zoomIn() {
  zoomAt(getZoomAnchor(), ZOOM_FACTOR);
}

/** Doubles the visible time. */
export function zoomOut() {
  zoomAt(getZoomAnchor(), 1 / ZOOM_FACTOR);
}

/** Brings the playhead at `seconds` back into view, unless the user is looking elsewhere. */
export function followPlayhead(seconds) {
  const view = getState();
  const x = convertToX(view, seconds);
  const isOutside = view.width > 0 && (x < 0 || x > view.width);
  if (isOutside && performance.now() - movedAt > FOLLOW_DELAY_MS) {
    const followX = view.width * FOLLOW_POSITION;
    setState(placeView(seconds, followX, view.pixelsPerSecond));
  }
}

import {clamp} from '../../../utils/numbers';
import {MAX_SECONDS} from '../time';

/**
 * What the timeline shows.
 * @typedef {object} View
 * @property {number} startSeconds The time at the left edge.
 * @property {number} pixelsPerSecond
 * @property {number} width
 */

/** The space before the start of the song, which keeps a handle at 0:00 reachable. */
export const MARGIN_PX = 12;
const MIN_REGION_SECONDS = 1;
const MIN_PIXELS_PER_SECOND = 0.002;
const MAX_PIXELS_PER_SECOND = 400;
const MIN_TICK_SPACING_PX = 64;
const MIN_FLAG_SPACING_PX = 48;
const MAX_FLAG_WIDTH_PX = 140;
const SNAP_DISTANCE_PX = 8;
const TICK_INTERVALS = [
  0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1800, 3600, 7200, 14400,
  43200,
];

/** Returns the distance of `seconds` from the left edge of `view`. */
export function convertToX(view, seconds) {
  return MARGIN_PX + (seconds - view.startSeconds) * view.pixelsPerSecond;
}

/** The inverse of `convertToX`, limited to the console's timeline. */
export function convertToTime(view, x) {
  const seconds = view.startSeconds + (x - MARGIN_PX) / view.pixelsPerSecond;
  return clamp(seconds, 0, MAX_SECONDS);
}

/** Returns the view's fields for a scale of `pixelsPerSecond` with `seconds` at `x`. */
export function placeView(seconds, x, pixelsPerSecond) {
  const scale = clamp(
    pixelsPerSecond,
    MIN_PIXELS_PER_SECOND,
    MAX_PIXELS_PER_SECOND,
  );
  return {
    pixelsPerSecond: scale,
    startSeconds: clamp(seconds - (x - MARGIN_PX) / scale, 0, MAX_SECONDS),
  };
}

/** Returns the view, twice as wide, that contains `view` and stays the same for a screenful of scrolling. */
export function getTile({startSeconds, pixelsPerSecond, width}) {
  const screenSeconds = Math.max(width, 1) / pixelsPerSecond;
  return {
    startSeconds: Math.floor(startSeconds / screenSeconds) * screenSeconds,
    pixelsPerSecond,
    width: width * 2,
  };
}

/** Returns the round times that the ruler labels, and the `interval` between them. */
export function listTicks(view) {
  const interval = TICK_INTERVALS.find(
    candidate => candidate * view.pixelsPerSecond >= MIN_TICK_SPACING_PX,
  );
  const first = Math.floor(convertToTime(view, 0) / interval);
  const last = Math.floor(convertToTime(view, view.width) / interval);
  const times = Array.from(
    {length: last - first + 1},
    (_, index) => (first + index) * interval,
  );
  return {interval, times};
}

/** Returns the markers whose flags fit at this scale, each with its `maxWidth`. Scrolling never changes the choice. */
export function layOutFlags(markers, pixelsPerSecond) {
  const flags = [];
  for (const marker of markers) {
    const previous = flags[flags.length - 1];
    const spacing = (marker.seconds - previous?.seconds) * pixelsPerSecond;
    if (!previous || spacing >= MIN_FLAG_SPACING_PX) {
      flags.push({...marker, maxWidth: MAX_FLAG_WIDTH_PX});
      if (previous) {
        previous.maxWidth = Math.min(spacing - 3, MAX_FLAG_WIDTH_PX);
      }
    }
  }
  return flags;
}

/** Returns those of `markers` that are in view, or whose flag reaches into it. */
export function listVisibleMarkers(view, markers) {
  const first = convertToTime(view, -MAX_FLAG_WIDTH_PX);
  const last = convertToTime(view, view.width);
  return markers.filter(({seconds}) => seconds >= first && seconds <= last);
}

/** Returns the time of the nearest marker within a few pixels of `seconds`, or else `seconds`. */
export function snapToMarker(seconds, markers, pixelsPerSecond) {
  let snapped = seconds;
  let maxDistance = SNAP_DISTANCE_PX / pixelsPerSecond;
  for (const marker of markers) {
    if (Math.abs(marker.seconds - seconds) < maxDistance) {
      maxDistance = Math.abs(marker.seconds - seconds);
      snapped = marker.seconds;
    }
  }
  return snapped;
}

/** Returns `range` with its `part` ('start', 'end', or 'move' for both) at `seconds`, as far as the console allows. */
export function moveRange({startSeconds, endSeconds}, part, seconds) {
  if (part === 'start') {
    const latest = Math.max(endSeconds - MIN_REGION_SECONDS, 0);
    return {startSeconds: clamp(seconds, 0, latest), endSeconds};
  }
  if (part === 'end') {
    const earliest = startSeconds + MIN_REGION_SECONDS;
    return {startSeconds, endSeconds: clamp(seconds, earliest, MAX_SECONDS)};
  }
  const length = Math.max(endSeconds - startSeconds, MIN_REGION_SECONDS);
  const start = clamp(seconds, 0, MAX_SECONDS - length);
  return {startSeconds: start, endSeconds: start + length};
}

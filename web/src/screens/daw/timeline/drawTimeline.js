import {colors} from '../../../utils/theme';
import {formatTime} from '../time';
import {convertToX, listTicks, listVisibleMarkers} from './geometry';

const TICK_COLOUR = 'rgba(255, 255, 255, 0.05)';
const RULER_TICK_COLOUR = 'rgba(255, 255, 255, 0.18)';
const MARKER_COLOUR = 'rgba(255, 255, 255, 0.24)';
const MIN_MARKER_SPACING_PX = 4;
const LABEL_FONT = '500 11px Raleway, system-ui, sans-serif';
const SCALE_HEIGHT_PX = 20;
const MINOR_TICKS_PER_LABEL = 5;

function drawMarkerLines(context, view, markers, top, height) {
  let previousX = -Infinity;
  context.fillStyle = MARKER_COLOUR;
  for (const {seconds} of listVisibleMarkers(view, markers)) {
    const x = Math.round(convertToX(view, seconds));
    if (x - previousX >= MIN_MARKER_SPACING_PX) {
      context.fillRect(x, top, 1, height);
      previousX = x;
    }
  }
}

/** Draws the time scale, and the stems of the markers' flags. Sizes are in CSS pixels. */
export function drawRuler(context, view, markers, height) {
  const {interval, times} = listTicks(view);
  const minorSpacing =
    (interval * view.pixelsPerSecond) / MINOR_TICKS_PER_LABEL;
  context.font = LABEL_FONT;
  for (const seconds of times) {
    const x = Math.round(convertToX(view, seconds));
    context.fillStyle = RULER_TICK_COLOUR;
    context.fillRect(x, height - SCALE_HEIGHT_PX, 1, SCALE_HEIGHT_PX);
    for (let index = 1; index < MINOR_TICKS_PER_LABEL; index++) {
      context.fillRect(Math.round(x + index * minorSpacing), height - 4, 1, 4);
    }
    context.fillStyle = colors.secondaryText;
    context.fillText(
      formatTime(seconds, interval < 1 ? 1 : 0),
      x + 5,
      height - 9,
    );
  }
  drawMarkerLines(context, view, markers, height / 2, height / 2);
}

/** Draws the lines of the ticks and markers across the lanes. */
export function drawGrid(context, view, markers, height) {
  context.fillStyle = TICK_COLOUR;
  for (const seconds of listTicks(view).times) {
    context.fillRect(Math.round(convertToX(view, seconds)), 0, 1, height);
  }
  drawMarkerLines(context, view, markers, 0, height);
}

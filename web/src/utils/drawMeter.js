import {toMeterFraction} from './meterBallistics';
import {colors} from './theme';

const WARNING_FRACTION = toMeterFraction(-18);
const DANGER_FRACTION = toMeterFraction(-3);
const UNLIT_COLOUR = 'rgba(0, 0, 0, 0.32)';
const SEGMENT_PITCH_PX = 8;
const COMPACT_SEGMENT_PITCH_PX = 5;
const COMPACT_HEIGHT_PX = 200;

/** Returns the colour of a meter at `fraction` of its height. */
export function getMeterColour(fraction) {
  if (fraction > DANGER_FRACTION) {
    return colors.danger;
  }
  return fraction > WARNING_FRACTION ? colors.warning : colors.success;
}

/**
 * Returns a function that draws `bars` side by side as columns of segments on
 * `canvas`, at its present size. It skips a frame that would look the same.
 */
export function createMeterPainter(canvas) {
  const context = canvas.getContext('2d');
  const {width, height} = canvas;
  const pixelRatio = window.devicePixelRatio;
  const isCompact = height < COMPACT_HEIGHT_PX * pixelRatio;
  const pitch = Math.round(
    (isCompact ? COMPACT_SEGMENT_PITCH_PX : SEGMENT_PITCH_PX) * pixelRatio,
  );
  const gap = Math.round(pitch / 4);
  const segmentCount = Math.floor((height + gap) / pitch);
  const countSegments = levelDb =>
    Math.ceil(toMeterFraction(levelDb) * segmentCount);
  let drawnKey;

  return bars => {
    const columns = bars.map(bar => [
      countSegments(bar.levelDb),
      countSegments(bar.peakDb),
    ]);
    if (columns.join() === drawnKey) {
      return;
    }
    drawnKey = columns.join();
    const columnGap = Math.round(pixelRatio);
    const columnWidth =
      Math.floor((width + columnGap) / columns.length) - columnGap;
    context.clearRect(0, 0, width, height);
    columns.forEach(([litCount, peakSegment], columnIndex) => {
      for (let segment = 1; segment <= segmentCount; segment++) {
        const isLit = segment <= litCount || segment === peakSegment;
        context.fillStyle = isLit
          ? getMeterColour(segment / segmentCount)
          : UNLIT_COLOUR;
        context.fillRect(
          columnIndex * (columnWidth + columnGap),
          height - segment * pitch + gap,
          columnWidth,
          pitch - gap,
        );
      }
    });
  };
}

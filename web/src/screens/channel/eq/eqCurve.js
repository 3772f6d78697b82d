import createResponse from './filterResponse';

const MIN_FREQUENCY_HZ = 20;
const FREQUENCY_RATIO = 1000;

/** The gain at the top of the graph, a little above a band's maximum. */
export const GRAPH_RANGE_DB = 16;

/** Returns the conversions between hertz, decibels and the pixels of `area`. */
export function createEqAxes({left, top, width, height}) {
  return {
    toX: frequencyHz =>
      left +
      (width * Math.log(frequencyHz / MIN_FREQUENCY_HZ)) /
        Math.log(FREQUENCY_RATIO),
    toY: gainDb => top + (height / 2) * (1 - gainDb / GRAPH_RANGE_DB),
    toFrequency: x =>
      MIN_FREQUENCY_HZ * FREQUENCY_RATIO ** ((x - left) / width),
    toGain: y => GRAPH_RANGE_DB * (1 - (y - top) / (height / 2)),
  };
}

/**
 * Returns the SVG path of the combined response of those `filters` that are on. Besides
 * `pointCount` even steps it samples each filter's own frequency, so a narrow peak keeps its height.
 */
export function buildCurvePath(filters, axes, pointCount) {
  const activeFilters = filters.filter(filter => filter.isOn);
  const responses = activeFilters.map(createResponse);
  const points = Array.from(
    {length: pointCount + 1},
    (_, index) => MIN_FREQUENCY_HZ * FREQUENCY_RATIO ** (index / pointCount),
  )
    .concat(activeFilters.map(filter => filter.freqHz))
    .sort((a, b) => a - b)
    .map(frequencyHz => {
      const gainDb = responses.reduce(
        (sum, response) => sum + response(frequencyHz),
        0,
      );
      return `${axes.toX(frequencyHz).toFixed(1)} ${axes.toY(gainDb).toFixed(1)}`;
    });
  return `M${points.join('L')}`;
}

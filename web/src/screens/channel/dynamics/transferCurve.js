/** The ratio with which the protocol encodes infinity. */
export const INFINITE_RATIO = 1000;

/**
 * Returns the output level for `inputDb`. `comp` and `exp` are each
 * `{thresholdDb, ratio}`, or undefined when unused; `comp` also has `gainDb`.
 */
export function computeOutput({comp, exp}, inputDb) {
  let outputDb = inputDb;
  if (exp && inputDb < exp.thresholdDb) {
    outputDb -= (exp.thresholdDb - inputDb) * (exp.ratio - 1);
  }
  if (comp && inputDb > comp.thresholdDb) {
    outputDb -= (inputDb - comp.thresholdDb) * (1 - 1 / comp.ratio);
  }
  return outputDb + (comp?.gainDb ?? 0);
}

/** Returns the conversions between the levels from `minDb` to 0 dB and the pixels of `area`. */
export function createLevelAxes({left, top, width, height}, minDb) {
  return {
    minDb,
    toX: levelDb => left + width * (1 - levelDb / minDb),
    toY: levelDb => top + (height * levelDb) / minDb,
    dbPerPixelX: -minDb / width,
    dbPerPixelY: minDb / height,
  };
}

/** Returns the SVG path of the transfer curve, which is straight between the thresholds. */
export function buildTransferPath(stages, axes) {
  const points = [axes.minDb, 0]
    .concat(Object.values(stages).map(stage => stage.thresholdDb))
    .sort((a, b) => a - b)
    .map(
      inputDb =>
        `${axes.toX(inputDb)} ${axes.toY(computeOutput(stages, inputDb))}`,
    );
  return `M${points.join('L')}`;
}

/** Formats a ratio as `4:1` or `∞:1`. */
export function formatRatio(ratio) {
  return `${ratio === INFINITE_RATIO ? '∞' : ratio}:1`;
}

/** A report that is further than this from the prediction is a jump, not network jitter. */
const MAX_JITTER_SECONDS = 0.25;
/** The part of the jitter that each report corrects. */
const CORRECTION_FRACTION = 0.1;
/** The playhead waits once reports have been missing for this long. */
export const MAX_EXTRAPOLATION_MS = 1000;

/** Returns a clock that moves evenly between the bridge's position reports. Times are in ms. */
export default function createPlayheadClock() {
  let anchor = {seconds: 0, time: 0, isMoving: false};

  function getSeconds(time) {
    const elapsedMs = Math.min(time - anchor.time, MAX_EXTRAPOLATION_MS);
    return anchor.seconds + (anchor.isMoving ? elapsedMs / 1000 : 0);
  }

  function report(seconds, isMoving, time) {
    const predicted = getSeconds(time);
    const error = seconds - predicted;
    const isJitter =
      isMoving && anchor.isMoving && Math.abs(error) < MAX_JITTER_SECONDS;
    anchor = {
      seconds: isJitter ? predicted + error * CORRECTION_FRACTION : seconds,
      time,
      isMoving,
    };
  }

  return {getSeconds, report};
}

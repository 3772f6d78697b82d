const METER_FLOOR_DB = -60;
const RELEASE_DB_PER_MS = 12 / 1000;
const PEAK_HOLD_MS = 1500;

/** Returns the state of a silent meter bar. */
export function createBar() {
  return {
    inputDb: METER_FLOOR_DB,
    levelDb: METER_FLOOR_DB,
    peakDb: METER_FLOOR_DB,
    peakAgeMs: 0,
  };
}

/** Feeds a new sample to `bar`; the attack is instant. */
export function feedBar(bar, inputDb) {
  bar.inputDb = Math.max(inputDb, METER_FLOOR_DB);
  bar.levelDb = Math.max(bar.levelDb, bar.inputDb);
  if (bar.levelDb >= bar.peakDb) {
    bar.peakDb = bar.levelDb;
    bar.peakAgeMs = 0;
  }
}

/** Releases `bar` toward its last sample, and drops its peak after the hold time. */
export function advanceBar(bar, elapsedMs) {
  bar.levelDb = Math.max(
    bar.inputDb,
    bar.levelDb - elapsedMs * RELEASE_DB_PER_MS,
  );
  bar.peakAgeMs += elapsedMs;
  if (bar.peakAgeMs > PEAK_HOLD_MS) {
    bar.peakDb = bar.levelDb;
  }
}

/** Returns the height of `levelDb` on a meter, from 0 to 1. */
export function toMeterFraction(levelDb) {
  return 1 - levelDb / METER_FLOOR_DB;
}

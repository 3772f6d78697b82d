import callOnNextSample from '../utils/callOnNextSample';
import {advanceBar, createBar, feedBar} from '../utils/meterBallistics';
import {setMeterListener} from './session';

// Meters bypass React: one loop advances them and calls their listeners.

const STALE_AFTER_MS = 700;
const CLIP_LEVEL_DB = 0;
const STEREO_SECTIONS = ['fxReturns', 'master'];

/** channelId -> `{bars, isClipped, isStale, updatedAt, listeners}` */
const meters = new Map();
let isAnimating = false;
let previousSampleTime = 0;

function getMeter(channelId) {
  if (!meters.has(channelId)) {
    const isStereo = STEREO_SECTIONS.includes(channelId.split('.')[0]);
    meters.set(channelId, {
      bars: isStereo ? [createBar(), createBar()] : [createBar()],
      isClipped: false,
      isStale: true,
      updatedAt: 0,
      listeners: new Set(),
    });
  }
  return meters.get(channelId);
}

function notifyMeter(meter) {
  meter.listeners.forEach(listener => listener(meter));
}

function animateMeters() {
  const now = performance.now();
  isAnimating = false;
  meters.forEach(meter => {
    if (!meter.isStale) {
      meter.isStale = now - meter.updatedAt > STALE_AFTER_MS;
      meter.bars.forEach(bar => advanceBar(bar, now - previousSampleTime));
      notifyMeter(meter);
      isAnimating = true;
    }
  });
  previousSampleTime = now;
  if (isAnimating) {
    callOnNextSample(animateMeters);
  }
}

function feedMeter(channelId, levelsDb) {
  const meter = getMeter(channelId);
  if (meter.isStale) {
    meter.bars = meter.bars.map(createBar);
  }
  meter.bars.forEach((bar, index) =>
    feedBar(bar, levelsDb[index] ?? -Infinity),
  );
  meter.isClipped =
    meter.isClipped || levelsDb.some(levelDb => levelDb >= CLIP_LEVEL_DB);
  meter.isStale = false;
  meter.updatedAt = performance.now();
}

function applyMeterFrame({section, levels, master}) {
  const barCount = STEREO_SECTIONS.includes(section) ? 2 : 1;
  for (let index = 0; index < (levels?.length ?? 0); index += barCount) {
    feedMeter(
      `${section}.${index / barCount + 1}`,
      levels.slice(index, index + barCount),
    );
  }
  if (master) {
    feedMeter('master', master);
  }
  if (!isAnimating) {
    isAnimating = true;
    previousSampleTime = performance.now();
    callOnNextSample(animateMeters);
  }
}

setMeterListener(applyMeterFrame);

/**
 * Calls `listener({bars: [{levelDb, peakDb}], isClipped, isStale})` now, and at
 * every sample while the channel is metered. Returns the unsubscribe function.
 */
export function subscribeToMeter(channelId, listener) {
  const meter = getMeter(channelId);
  meter.listeners.add(listener);
  listener(meter);
  return () => meter.listeners.delete(listener);
}

/** Returns whether a channel has reached full scale since its last `clearClip`. */
export function isClipLatched(channelId) {
  return getMeter(channelId).isClipped;
}

/** Resets a channel's latched clip indicator. */
export function clearClip(channelId) {
  const meter = getMeter(channelId);
  meter.isClipped = false;
  notifyMeter(meter);
}

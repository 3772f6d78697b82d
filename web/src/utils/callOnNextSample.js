const SAMPLE_INTERVAL_MS = 66;

const pendingCallbacks = new Set();

function callPendingCallbacks() {
  const callbacks = [...pendingCallbacks];
  pendingCallbacks.clear();
  callbacks.forEach(callback => callback());
}

/**
 * Calls `callback` once at the next sample time. Meters and readouts then share
 * one layout and paint, and the frames between samples only move fader caps.
 */
export default function callOnNextSample(callback) {
  if (pendingCallbacks.size === 0) {
    setTimeout(callPendingCallbacks, SAMPLE_INTERVAL_MS);
  }
  pendingCallbacks.add(callback);
}

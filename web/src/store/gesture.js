import {describeConfirmation} from '../utils/messages';
import {holdLocalValue, releaseLocalValue} from './pathStore';
import {showFailure} from './request';
import {emitEvent} from './session';
import {askConfirmation} from './useNoticeStore';
import useSessionStore from './useSessionStore';

const SEND_INTERVAL_MS = Math.ceil(1000 / 60);
/** The console takes 40 messages a second in all, so simultaneous drags lose nothing. */
const SHARED_SEND_INTERVAL_MS = 2 * SEND_INTERVAL_MS;
// A client id outlives a reload, so the ids of one page need their own prefix.
const GESTURE_ID_PREFIX = Date.now().toString(36);
let gestureCount = 0;
/** Holds a gesture's id once for each of its writes that may not be sent again yet. */
const throttledGestureIds = [];

/** Calls `callback` once a control that has just been sent may be sent again. */
function scheduleNextSend(gestureId, callback) {
  const isShared = throttledGestureIds.some(id => id !== gestureId);
  throttledGestureIds.push(gestureId);
  setTimeout(
    () => {
      throttledGestureIds.splice(throttledGestureIds.indexOf(gestureId), 1);
      callback();
    },
    isShared ? SHARED_SEND_INTERVAL_MS : SEND_INTERVAL_MS,
  );
}

/** Builds the `set` event that writes `value` to `path`. */
export function toSetRequest(path, value, gestureId) {
  const from = useSessionStore.getState().clientId;
  return ['set', {path, v: value, from, gesture: gestureId}];
}

/**
 * Starts one drag or compound action, which is one undo step.
 *
 * `set(path, value)` shows the value at once and sends it at most 60 times a
 * second, always ending with the last. The bridge's values for those paths are
 * ignored until `end()` has been called and every write is acknowledged.
 *
 * A failure or a lost link abandons the rest of the gesture, and a
 * `confirmation_required` pauses it until the user answers.
 *
 * @param toRequest Returns `[event, payload]` for `(path, value, gestureId)`.
 */
export function beginGesture(toRequest = toSetRequest) {
  const id = `${GESTURE_ID_PREFIX}-${++gestureCount}`;
  /** path -> `{value, isUnsent, isThrottled}` */
  const writes = new Map();
  let unacknowledgedCount = 0;
  let isEnded = false;
  let isAbandoned = false;
  let isAsking = false;
  let isConfirmed = false;

  const unsubscribe = useSessionStore.subscribe(
    state => state.isOnline || abandon(),
  );

  function release() {
    unsubscribe();
    writes.forEach((_, path) => releaseLocalValue(path, id));
  }

  function abandon() {
    isAbandoned = true;
    release();
  }

  function releaseIfSettled() {
    const hasUnsent = [...writes.values()].some(write => write.isUnsent);
    if (isEnded && unacknowledgedCount === 0 && !hasUnsent) {
      release();
    }
  }

  async function askAndResume(failure) {
    if (!isAsking && !isConfirmed) {
      isAsking = true;
      isConfirmed = await askConfirmation(describeConfirmation(failure));
      isAsking = false;
      if (!isConfirmed) {
        abandon();
      }
    }
    writes.forEach((_, path) => flush(path));
  }

  async function flush(path) {
    const write = writes.get(path);
    if (!write.isUnsent || write.isThrottled || isAsking || isAbandoned) {
      return;
    }
    write.isUnsent = false;
    write.isThrottled = true;
    scheduleNextSend(id, () => {
      write.isThrottled = false;
      flush(path);
    });

    const [event, payload] = toRequest(path, write.value, id);
    const wasConfirmed = isConfirmed;
    unacknowledgedCount++;
    const result = await emitEvent(
      event,
      wasConfirmed ? {...payload, isConfirmed} : payload,
    );
    unacknowledgedCount--;

    if (isAbandoned) {
      return;
    }
    if (result.error === 'confirmation_required' && !wasConfirmed) {
      write.isUnsent = true;
      askAndResume(result);
    } else if (result.error) {
      showFailure(result);
      abandon();
    } else {
      releaseIfSettled();
    }
  }

  return {
    set(path, value) {
      if (
        isEnded ||
        isAbandoned ||
        (writes.has(path) && writes.get(path).value === value)
      ) {
        return;
      }
      writes.set(
        path,
        Object.assign(writes.get(path) ?? {}, {value, isUnsent: true}),
      );
      holdLocalValue(path, value, id);
      flush(path);
    },
    end() {
      isEnded = true;
      releaseIfSettled();
    },
  };
}

/** Writes `{path: value}` as one undo step, showing the values at once. */
export function setValues(values, toRequest) {
  const gesture = beginGesture(toRequest);
  Object.entries(values).forEach(([path, value]) => gesture.set(path, value));
  gesture.end();
}

import {useEffect, useRef} from 'react';
import {beginGesture} from '../../../store/gesture';
import {getValue} from '../../../store/pathStore';
import {stepValue} from '../../../utils/scales';
import {getParameterScale, snapToParameter} from '../graph/parameterSteps';

const WHEEL_PIXELS_PER_STEP = 40;
const WHEEL_GESTURE_TIMEOUT_MS = 400;

function measureSpan([first, second]) {
  return Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1);
}

/**
 * Returns the `pinchHandlers` with which two fingers on the graph set the Q at
 * `qPath`: apart is wider. Two fingers that each hold a point are two drags instead.
 */
export function usePinchQ(qPath) {
  const pointersRef = useRef(new Map());
  const pinchRef = useRef(null);
  useEffect(() => () => pinchRef.current?.gesture.end(), []);

  function onPointerDown({pointerId, pointerType, clientX, clientY, target}) {
    if (pointerType !== 'touch') {
      return;
    }
    const isOnPoint = Boolean(target.closest('button'));
    pointersRef.current.set(pointerId, {x: clientX, y: clientY, isOnPoint});
    const pointers = [...pointersRef.current.values()];
    if (
      qPath &&
      pointers.length === 2 &&
      pointers.some(pointer => !pointer.isOnPoint)
    ) {
      pinchRef.current = {
        gesture: beginGesture(),
        path: qPath,
        initialQ: getValue(qPath),
        initialSpan: measureSpan(pointers),
      };
    }
  }

  function onPointerMove({pointerId, clientX, clientY}) {
    const pointer = pointersRef.current.get(pointerId);
    if (!pointer) {
      return;
    }
    Object.assign(pointer, {x: clientX, y: clientY});
    if (pinchRef.current) {
      const {gesture, path, initialQ, initialSpan} = pinchRef.current;
      const span = measureSpan([...pointersRef.current.values()]);
      gesture.set(path, snapToParameter(path, (initialQ * initialSpan) / span));
    }
  }

  function releasePointer({pointerId}) {
    pointersRef.current.delete(pointerId);
    pinchRef.current?.gesture.end();
    pinchRef.current = null;
  }

  return {
    pinchRef,
    pinchHandlers: {
      onPointerDown,
      onPointerMove,
      onPointerUp: releasePointer,
      onPointerCancel: releasePointer,
    },
  };
}

/** Makes the wheel over the element in `ref` step the Q at `qPath`; one turn is one undo step. */
export function useWheelQ(ref, qPath) {
  useEffect(() => {
    if (!qPath) {
      return undefined;
    }
    const element = ref.current;
    let gesture;
    let timeoutId;
    let distance = 0;

    function endGesture() {
      clearTimeout(timeoutId);
      gesture?.end();
      gesture = undefined;
      distance = 0;
    }

    function handleWheel(event) {
      event.preventDefault();
      clearTimeout(timeoutId);
      timeoutId = setTimeout(endGesture, WHEEL_GESTURE_TIMEOUT_MS);
      const isInPixels = event.deltaMode === event.DOM_DELTA_PIXEL;
      distance -= event.deltaY * (isInPixels ? 1 : WHEEL_PIXELS_PER_STEP);
      const stepCount = Math.trunc(distance / WHEEL_PIXELS_PER_STEP);
      if (stepCount !== 0) {
        distance -= stepCount * WHEEL_PIXELS_PER_STEP;
        gesture = gesture ?? beginGesture();
        const scale = getParameterScale(qPath);
        gesture.set(qPath, stepValue(scale, getValue(qPath), stepCount));
      }
    }

    // React's own wheel listener is passive, and could not keep the page from scrolling.
    element.addEventListener('wheel', handleWheel, {passive: false});
    return () => {
      element.removeEventListener('wheel', handleWheel);
      endGesture();
    };
  }, [ref, qPath]);
}

import {useRef} from 'react';

const DRAG_THRESHOLD_PX = 5;
const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns the pointer handlers that make an element draggable by one pointer
 * at a time; other elements keep their own pointers. A press alone starts
 * nothing, and neither does a movement that begins across `axis` ('x', 'y', or
 * omitted for both). The element needs a CSS `touch-action`.
 *
 * `onMove` gets the distance since the press (`deltaX`, `deltaY`) and since the
 * previous call (`movementX`, `movementY`). `onEnd` follows every `onStart`.
 */
export default function useDrag({
  axis,
  isDisabled,
  onStart,
  onMove,
  onEnd,
  onTap,
  onDoubleTap,
}) {
  const pointerRef = useRef(null);
  const lastTapTimeRef = useRef(-Infinity);

  function onPointerDown(event) {
    if (
      isDisabled ||
      event.button !== 0 ||
      pointerRef.current?.phase === 'dragging'
    ) {
      return;
    }
    const {pointerId, clientX, clientY} = event;
    pointerRef.current = {
      pointerId,
      startX: clientX,
      startY: clientY,
      lastX: clientX,
      lastY: clientY,
      phase: 'pressed',
    };
    // Capturing on the pressed descendant keeps its click event.
    event.target.setPointerCapture(pointerId);
  }

  function onPointerMove(event) {
    const pointer = pointerRef.current;
    if (pointer?.pointerId !== event.pointerId || isDisabled) {
      return;
    }
    const deltaX = event.clientX - pointer.startX;
    const deltaY = event.clientY - pointer.startY;
    if (
      pointer.phase === 'pressed' &&
      Math.hypot(deltaX, deltaY) >= DRAG_THRESHOLD_PX
    ) {
      const mainAxis = Math.abs(deltaX) > Math.abs(deltaY) ? 'x' : 'y';
      pointer.phase = !axis || axis === mainAxis ? 'dragging' : 'ignored';
      if (pointer.phase === 'dragging') {
        onStart?.(event);
      }
    }
    if (pointer.phase === 'dragging') {
      const movementX = event.clientX - pointer.lastX;
      const movementY = event.clientY - pointer.lastY;
      pointer.lastX = event.clientX;
      pointer.lastY = event.clientY;
      onMove({deltaX, deltaY, movementX, movementY, event});
    }
  }

  function handleTap(event) {
    const isDoubleTap =
      event.timeStamp - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
    lastTapTimeRef.current = isDoubleTap ? -Infinity : event.timeStamp;
    (isDoubleTap && onDoubleTap ? onDoubleTap : onTap)?.(event);
  }

  function finishPointer(event) {
    const pointer = pointerRef.current;
    if (pointer?.pointerId !== event.pointerId) {
      return;
    }
    pointerRef.current = null;
    if (pointer.phase === 'dragging') {
      onEnd?.(event);
    } else if (
      pointer.phase === 'pressed' &&
      event.type === 'pointerup' &&
      !isDisabled
    ) {
      handleTap(event);
    }
  }

  return {
    onPointerDown,
    onPointerMove,
    onPointerUp: finishPointer,
    onPointerCancel: finishPointer,
    onLostPointerCapture: finishPointer,
  };
}

import {useEffect, useRef} from 'react';
import useDrag from '../../../hooks/useDrag';
import {scrollView, zoomAt} from './viewStore';

const WHEEL_ZOOM_PER_PIXEL = 0.005;
/** Fingers that are almost above each other would zoom wildly. */
const MIN_PINCH_DISTANCE_PX = 24;

/**
 * Returns the pointer handlers with which the element in `ref` scrolls the view
 * by a drag or a sideways wheel, and zooms it by a pinch or Ctrl+wheel.
 * `onTap(x, event)` gets the distance from the element's left edge.
 */
export default function useViewGestures(ref, onTap) {
  const touchesRef = useRef(new Map());
  const wasMovedRef = useRef(false);
  const getX = clientX => clientX - ref.current.getBoundingClientRect().left;
  const drag = useDrag({
    axis: 'x',
    onMove({movementX}) {
      wasMovedRef.current = true;
      if (touchesRef.current.size < 2) {
        scrollView(-movementX);
      }
    },
    onTap: event => !wasMovedRef.current && onTap?.(getX(event.clientX), event),
  });

  // React's wheel listeners are passive, so they cannot keep the browser from zooming or going back.
  useEffect(() => {
    const element = ref.current;
    function handleWheel(event) {
      const {deltaX, deltaY, clientX} = event;
      if (event.ctrlKey || event.metaKey) {
        event.preventDefault();
        const x = clientX - element.getBoundingClientRect().left;
        zoomAt(x, Math.exp(-deltaY * WHEEL_ZOOM_PER_PIXEL));
      } else if (event.shiftKey || Math.abs(deltaX) > Math.abs(deltaY)) {
        event.preventDefault();
        scrollView(deltaX || deltaY);
      }
    }
    element.addEventListener('wheel', handleWheel, {passive: false});
    return () => element.removeEventListener('wheel', handleWheel);
  }, [ref]);

  function pinchView({pointerId, clientX}) {
    const touches = touchesRef.current;
    const previousX = touches.get(pointerId);
    if (previousX === undefined) {
      return;
    }
    touches.set(pointerId, clientX);
    const otherX = [...touches].find(([id]) => id !== pointerId)?.[1];
    const distances = [clientX - otherX, previousX - otherX].map(Math.abs);
    if (Math.min(...distances) >= MIN_PINCH_DISTANCE_PX) {
      zoomAt(getX(otherX), distances[0] / distances[1]);
    }
  }

  function releasePointer(event) {
    touchesRef.current.delete(event.pointerId);
    drag.onPointerUp(event);
  }

  return {
    onPointerDown(event) {
      if (event.isPrimary) {
        touchesRef.current.clear();
      }
      touchesRef.current.set(event.pointerId, event.clientX);
      wasMovedRef.current = !event.isPrimary;
      drag.onPointerDown(event);
    },
    onPointerMove(event) {
      pinchView(event);
      drag.onPointerMove(event);
    },
    onPointerUp: releasePointer,
    onPointerCancel: releasePointer,
    // A drag that began on a flag must not press it.
    onClickCapture(event) {
      if (wasMovedRef.current && event.detail > 0) {
        event.stopPropagation();
      }
    },
  };
}

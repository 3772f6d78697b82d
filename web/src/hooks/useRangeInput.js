import {useRef, useState} from 'react';
import useFineModeStore from '../store/useFineModeStore';
import i18next from '../utils/i18n';
import {stepValue} from '../utils/scales';
import useDrag from './useDrag';

/** A shorter control still takes this distance from end to end, so that every value is in reach. */
const MIN_TRAVEL_PX = 126;
const FINE_DRAG_RATIO = 0.15;
const KEY_STEP_COUNTS = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
};

function isFineInput(event) {
  return event.shiftKey || useFineModeStore.getState().isFineMode;
}

function describeValue({value, isLoading}, format) {
  if (value !== undefined) {
    return format(value);
  }
  return i18next.t(isLoading ? 'states.loading' : 'states.unknown');
}

/**
 * The behaviour of every fader and slider: relative drag, fine mode, arrow
 * keys, double tap to `resetValue`, and the ARIA slider attributes.
 *
 * Spread `inputProps` on the touch area, attach `travelRef` to the element
 * whose length is the full travel, and draw the handle at `fraction` (0 to 1).
 * An unknown value moves from `resetValue`, else from the minimum.
 */
export default function useRangeInput({
  control,
  scale,
  axis,
  label,
  format,
  resetValue,
}) {
  const travelRef = useRef(null);
  const dragRef = useRef(null);
  const isKeyHeldRef = useRef(false);
  const [isDragging, setIsDragging] = useState(false);
  const value = control.value ?? resetValue ?? scale.min;

  const getLatestValue = () => control.getLatestValue?.() ?? value;

  const dragHandlers = useDrag({
    axis,
    isDisabled: control.isDisabled,
    onStart() {
      const {width, height} = travelRef.current.getBoundingClientRect();
      const startValue = getLatestValue();
      const position = scale.toPosition(startValue);
      const stepsPerPixel =
        scale.maxPosition /
        Math.max(axis === 'x' ? width : height, MIN_TRAVEL_PX);
      dragRef.current = {position, stepsPerPixel, value: startValue};
      setIsDragging(true);
      control.begin();
    },
    onMove({movementX, movementY, event}) {
      const drag = dragRef.current;
      const isFine = isFineInput(event);
      const distance = axis === 'x' ? movementX : -movementY;
      drag.position +=
        distance * drag.stepsPerPixel * (isFine ? FINE_DRAG_RATIO : 1);
      const newValue = scale.toValue(drag.position, isFine);
      // Rounding from between two steps must not move the value against the finger.
      if ((newValue - drag.value) * distance > 0) {
        drag.value = newValue;
        control.set(newValue);
      }
    },
    onEnd() {
      setIsDragging(false);
      control.end();
    },
    onDoubleTap:
      resetValue === undefined ? undefined : () => control.set(resetValue),
  });

  function onKeyDown(event) {
    const stepCount = KEY_STEP_COUNTS[event.key];
    if (!stepCount || control.isDisabled || isDragging) {
      return;
    }
    event.preventDefault();
    if (!isKeyHeldRef.current) {
      isKeyHeldRef.current = true;
      control.begin();
    }
    control.set(
      stepValue(scale, getLatestValue(), stepCount, isFineInput(event)),
    );
  }

  function releaseKey() {
    if (isKeyHeldRef.current) {
      isKeyHeldRef.current = false;
      control.end();
    }
  }

  return {
    travelRef,
    isDragging,
    fraction: scale.toPosition(value) / (scale.maxPosition || 1),
    inputProps: {
      ...dragHandlers,
      onKeyDown,
      onKeyUp: releaseKey,
      onBlur: releaseKey,
      role: 'slider',
      tabIndex: 0,
      'aria-label': label,
      'aria-orientation': axis === 'x' ? 'horizontal' : 'vertical',
      'aria-valuemin': scale.min,
      'aria-valuemax': scale.max,
      'aria-valuenow': value,
      'aria-valuetext': describeValue(control, format),
      'aria-disabled': control.isDisabled,
    },
  };
}

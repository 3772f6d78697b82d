import {useEffect, useRef} from 'react';
import useCanWrite from '../../../hooks/useCanWrite';
import useDrag from '../../../hooks/useDrag';
import {beginGesture} from '../../../store/gesture';
import {getValue} from '../../../store/pathStore';
import useFineModeStore from '../../../store/useFineModeStore';
import classNames from '../../../utils/classNames';
import styles from './Graph.module.css';
import {snapToParameter} from './parameterSteps';

const FINE_DRAG_RATIO = 0.15;

/**
 * A draggable point at `x`, `y`. `mapToValues(deltaX, deltaY)`, as it was when the
 * drag started, gives `{path: value}`; each value snaps to the console's steps and range.
 * Movement is ignored while `isPausedRef.current` is set.
 */
export default function GraphHandle({
  ref,
  label,
  x,
  y,
  colour,
  isSelected,
  isHollow,
  isPausedRef,
  mapToValues,
  onSelect,
  onDoubleTap,
  children,
}) {
  const canWrite = useCanWrite();
  const dragRef = useRef(null);
  useEffect(() => () => dragRef.current?.gesture.end(), []);

  const dragHandlers = useDrag({
    isDisabled: !canWrite,
    onStart() {
      onSelect?.();
      dragRef.current = {gesture: beginGesture(), mapToValues, x: 0, y: 0};
    },
    onMove({movementX, movementY, event}) {
      if (isPausedRef?.current) {
        return;
      }
      const drag = dragRef.current;
      const isFine = event.shiftKey || useFineModeStore.getState().isFineMode;
      drag.x += movementX * (isFine ? FINE_DRAG_RATIO : 1);
      drag.y += movementY * (isFine ? FINE_DRAG_RATIO : 1);
      Object.entries(drag.mapToValues(drag.x, drag.y))
        .map(([path, value]) => [path, snapToParameter(path, value)])
        .filter(([path, value]) => value !== getValue(path))
        .forEach(([path, value]) => drag.gesture.set(path, value));
    },
    onEnd: () => dragRef.current.gesture.end(),
    onDoubleTap,
  });

  // The sliders beside the graph give the keyboard the same controls.
  return (
    <button
      ref={ref}
      type="button"
      tabIndex={-1}
      aria-label={label}
      disabled={!canWrite}
      className={classNames(
        styles.handle,
        isSelected && styles.selected,
        isHollow && styles.hollow,
      )}
      style={{transform: `translate(${x}px, ${y}px)`, color: colour}}
      onClick={onSelect}
      {...dragHandlers}>
      <span className={styles.mark}>{children}</span>
    </button>
  );
}

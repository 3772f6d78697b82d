import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import useDrag from '../../../hooks/useDrag';
import {formatTime, MAX_SECONDS} from '../time';
import {moveRange, snapToMarker} from './geometry';
import styles from './Region.module.css';
import {useViewStore} from './viewStore';

const KEY_DIRECTIONS = {ArrowLeft: -1, ArrowRight: 1};
const KEY_STEP_SECONDS = 1;
const FINE_KEY_STEP_SECONDS = 0.1;

/** Drags the `part` of a region (see `moveRange`), which is written on release. It snaps to markers. */
export default function RegionHandle({region, part, markers}) {
  const {t} = useTranslation('daw');
  const {range, isDisabled} = region;
  const seconds = part === 'end' ? range.endSeconds : range.startSeconds;
  const dragRef = useRef(null);
  const drag = useDrag({
    axis: 'x',
    onStart() {
      dragRef.current = {seconds, range, movedRange: range};
    },
    onMove({deltaX}) {
      const {pixelsPerSecond} = useViewStore.getState();
      const start = dragRef.current;
      const target = start.seconds + deltaX / pixelsPerSecond;
      const snapped = snapToMarker(target, markers, pixelsPerSecond);
      start.movedRange = moveRange(start.range, part, snapped);
      region.preview(start.movedRange);
    },
    onEnd(event) {
      if (event.type === 'pointerup') {
        region.commit(dragRef.current.movedRange);
      } else {
        region.preview(null);
      }
    },
    isDisabled,
  });

  function handlePointerDown(event) {
    if (!isDisabled) {
      // The lane under the handle would scroll the view.
      event.stopPropagation();
      drag.onPointerDown(event);
    }
  }

  function handleKeyDown(event) {
    const direction = KEY_DIRECTIONS[event.key];
    if (direction && !isDisabled) {
      event.preventDefault();
      const step = event.shiftKey ? FINE_KEY_STEP_SECONDS : KEY_STEP_SECONDS;
      region.commit(moveRange(range, part, seconds + direction * step));
    }
  }

  return (
    <div
      {...drag}
      role="slider"
      tabIndex={0}
      aria-label={t(`regions.${part}`, {name: t(`regions.${region.id}`)})}
      aria-valuemin={0}
      aria-valuemax={MAX_SECONDS}
      aria-valuenow={Number(seconds.toFixed(2))}
      aria-valuetext={formatTime(seconds)}
      aria-disabled={isDisabled}
      className={styles[part]}
      onPointerDown={handlePointerDown}
      onKeyDown={handleKeyDown}
    />
  );
}

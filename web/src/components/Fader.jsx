import {useLayoutEffect, useRef} from 'react';
import useRangeInput from '../hooks/useRangeInput';
import {getValue, subscribeToPath} from '../store/pathStore';
import classNames from '../utils/classNames';
import {formatDb, UNKNOWN_TEXT} from '../utils/format';
import Deferred from './Deferred';
import styles from './Fader.module.css';
import FaderScale from './FaderScale';

/**
 * A vertical fader for a `useLevelControl`, as tall as its parent makes it.
 * `children`, such as a `Meter`, stand beside its travel. The cap and
 * `aria-valuenow` follow the value without a render, so the control may be a sampled one.
 */
export default function Fader({
  label,
  control,
  colour,
  capColour,
  className,
  children,
}) {
  const {path, scale} = control;
  const inputRef = useRef(null);
  const carriageRef = useRef(null);
  const {inputProps, travelRef, isDragging} = useRangeInput({
    control,
    scale,
    axis: 'y',
    label,
    format: formatDb,
  });

  useLayoutEffect(() => {
    const [input, {style}] = [inputRef.current, carriageRef.current];
    function showValue() {
      const value = getValue(path) ?? scale.min;
      const percent = (100 * scale.toPosition(value)) / scale.maxPosition;
      style.transform = `translateY(${100 - percent}%)`;
      input.setAttribute('aria-valuenow', value);
    }
    showValue();
    return subscribeToPath(path, showValue);
  }, [path, scale]);

  return (
    <div
      className={classNames(styles.fader, className)}
      style={{'--fader-colour': colour, '--cap-colour': capColour}}>
      <div
        {...inputProps}
        ref={inputRef}
        className={classNames(
          styles.input,
          isDragging && styles.dragging,
          control.value === undefined && styles.unknown,
        )}>
        <div ref={travelRef} className={styles.travel}>
          <Deferred>
            <FaderScale scale={scale} />
          </Deferred>
          <div className={styles.slot} />
          <div className={styles.fill} />
          <div ref={carriageRef} className={styles.carriage}>
            <div className={styles.cap}>
              {control.isUnknown && UNKNOWN_TEXT}
            </div>
          </div>
        </div>
      </div>
      <div className={styles.side}>{children}</div>
    </div>
  );
}

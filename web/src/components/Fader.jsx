import useRangeInput from '../hooks/useRangeInput';
import classNames from '../utils/classNames';
import {formatDb, UNKNOWN_TEXT} from '../utils/format';
import styles from './Fader.module.css';
import FaderScale from './FaderScale';

/**
 * A vertical fader for a `useLevelControl`, as tall as its parent makes it.
 * `children`, such as a `Meter`, stand beside its travel.
 */
export default function Fader({
  label,
  control,
  colour,
  capColour,
  className,
  children,
}) {
  const {inputProps, travelRef, fraction, isDragging} = useRangeInput({
    control,
    scale: control.scale,
    axis: 'y',
    label,
    format: formatDb,
  });

  return (
    <div
      className={classNames(styles.fader, className)}
      style={{'--fader-colour': colour, '--cap-colour': capColour}}>
      <div
        {...inputProps}
        className={classNames(
          styles.input,
          isDragging && styles.dragging,
          control.value === undefined && styles.unknown,
        )}>
        <div ref={travelRef} className={styles.travel}>
          <FaderScale scale={control.scale} />
          <div className={styles.slot} />
          <div
            className={styles.fill}
            style={{transform: `scaleY(${fraction})`}}
          />
          <div
            className={styles.carriage}
            style={{transform: `translateY(${(1 - fraction) * 100}%)`}}>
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

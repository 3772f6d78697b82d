import {useId} from 'react';
import Digits from '../../components/Digits';
import useRangeInput from '../../hooks/useRangeInput';
import classNames from '../../utils/classNames';
import {createLinearScale} from '../../utils/scales';
import styles from './LevelFader.module.css';

/** The top of the Me and Band faders. */
export const MAX_LEVEL = 127;
const SCALE = createLinearScale(0, MAX_LEVEL);

function formatPercentage(level) {
  return String(Math.round((level / MAX_LEVEL) * 100));
}

/** A fader that is all touch area. `children` float over it, for the one action that it suggests. */
export default function LevelFader({
  label,
  caption,
  colour,
  control,
  children,
}) {
  const captionId = useId();
  const {inputProps, travelRef, fraction, isDragging} = useRangeInput({
    label,
    control,
    scale: SCALE,
    axis: 'y',
    format: formatPercentage,
  });
  const readout = (
    <Digits className={styles.readout}>
      {formatPercentage(control.value)}
    </Digits>
  );

  return (
    <div className={styles.fader}>
      <div
        {...inputProps}
        ref={travelRef}
        aria-describedby={captionId}
        className={classNames(styles.travel, isDragging && styles.dragging)}>
        {readout}
        <div
          className={styles.fill}
          style={{height: `${fraction * 100}%`, background: colour}}>
          {readout}
        </div>
      </div>
      <div className={styles.suggestion}>{children}</div>
      <strong className={styles.label}>{label}</strong>
      <span id={captionId} className={classNames(styles.caption, 'truncate')}>
        {caption}
      </span>
    </div>
  );
}

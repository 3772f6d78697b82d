import classNames from '../utils/classNames';
import {UNKNOWN_TEXT} from '../utils/format';
import Digits from './Digits';
import styles from './Slider.module.css';
import SliderTrack from './SliderTrack';
import ValueButton from './ValueButton';

/**
 * A slider with its caption and readout. `label` is its accessible name, and
 * the caption too unless `caption` is given. The readout opens the keypad
 * unless `hasKeypad` is false.
 */
export default function Slider({
  label,
  caption = label,
  control,
  scale = control.scale,
  format = String,
  hasKeypad = true,
  colour,
  resetValue,
  className,
}) {
  const inputOptions = {label, control, scale, format};
  return (
    <div className={classNames(styles.slider, className)}>
      <span className={classNames(styles.caption, 'truncate')}>{caption}</span>
      {hasKeypad ? (
        <ValueButton {...inputOptions} className={styles.value} />
      ) : (
        <Digits className={styles.value}>
          {control.value === undefined ? UNKNOWN_TEXT : format(control.value)}
        </Digits>
      )}
      <SliderTrack
        {...inputOptions}
        colour={colour}
        resetValue={resetValue}
        className={styles.track}
      />
    </div>
  );
}

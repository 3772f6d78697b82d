import Digits from '../../components/Digits';
import ValueButton from '../../components/ValueButton';
import classNames from '../../utils/classNames';
import {formatDb, formatLevel} from '../../utils/format';
import styles from './LevelReadout.module.css';

/** The dB value of a `useLevelControl`; a tap opens the keypad. */
export default function LevelReadout({label, control, className}) {
  return (
    <ValueButton
      label={label}
      control={control}
      scale={control.scale}
      format={formatDb}
      className={classNames(styles.readout, className)}>
      <Digits>{formatLevel(control.value)}</Digits>{' '}
      <span className={styles.unit}>dB</span>
    </ValueButton>
  );
}

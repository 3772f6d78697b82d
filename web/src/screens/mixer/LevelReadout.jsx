import Digits from '../../components/Digits';
import ValueButton from '../../components/ValueButton';
import useLevelControl from '../../hooks/useLevelControl';
import classNames from '../../utils/classNames';
import {formatDb, formatLevel} from '../../utils/format';
import styles from './LevelReadout.module.css';

/** The dB value of a channel, or of its send to `busNumber`; a tap opens the keypad. */
export default function LevelReadout({channelId, busNumber, label, className}) {
  const control = useLevelControl(channelId, busNumber, {isSampled: true});
  if (control.isAbsent) {
    return null;
  }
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

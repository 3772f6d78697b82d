import {memo} from 'react';
import classNames from '../utils/classNames';
import {SILENT_DB} from '../utils/format';
import styles from './FaderScale.module.css';

const MARKS = [
  {levelDb: 6, text: '+6'},
  {levelDb: 0, text: '0'},
  {levelDb: -5, text: '5'},
  {levelDb: -10, text: '10'},
  {levelDb: -20, text: '20'},
  {levelDb: -40, text: '40'},
  {levelDb: SILENT_DB, text: '∞'},
];

/** The dB marks along a fader's travel. */
export default memo(function FaderScale({scale}) {
  return MARKS.filter(({levelDb}) => levelDb <= scale.max).map(
    ({levelDb, text}) => (
      <div
        key={text}
        data-text={text}
        className={classNames(styles.mark, levelDb === 0 && styles.unity)}
        style={{
          bottom: `${(scale.toPosition(levelDb) / scale.maxPosition) * 100}%`,
        }}
      />
    ),
  );
});

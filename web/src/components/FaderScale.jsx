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

/**
 * The dB marks along a fader's travel. Each is a block that reaches down to the
 * next, since positioned marks would add to the cost of every frame.
 */
export default memo(function FaderScale({scale}) {
  const toPercent = (levelDb = SILENT_DB) =>
    (scale.toPosition(levelDb) / scale.maxPosition) * 100;
  return MARKS.map(({levelDb, text}, index) => (
    <div
      key={text}
      data-text={text}
      className={classNames(styles.mark, levelDb === 0 && styles.unity)}
      style={{
        height: `${toPercent(levelDb) - toPercent(MARKS[index + 1]?.levelDb)}%`,
      }}
    />
  ));
});

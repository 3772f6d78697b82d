import {useEffect, useRef} from 'react';
import {subscribeToMeter} from '../../../store/meterStore';
import {getValue} from '../../../store/pathStore';
import styles from './DynamicsTab.module.css';
import {computeOutput} from './transferCurve';

/** Returns the channel's level before its fader, wherever the console meters it. */
function getInputLevel(channelId, meterDb) {
  const isPostFader = getValue('meters.position') === 'post';
  return Math.min(
    meterDb - (isPostFader ? getValue(`${channelId}.faderDb`) : 0),
    0,
  );
}

/** A dot that follows the channel's meter along the curve, outside React's rendering. */
export default function LiveLevel({channelId, stages, axes}) {
  const ref = useRef(null);

  useEffect(() => {
    const {style} = ref.current;
    return subscribeToMeter(channelId, ({bars, isStale}) => {
      const inputDb = getInputLevel(channelId, bars[0].levelDb);
      const outputDb = Math.min(computeOutput(stages, inputDb), 0);
      const isVisible = !isStale && Math.min(inputDb, outputDb) > axes.minDb;
      style.visibility = isVisible ? 'visible' : 'hidden';
      if (isVisible) {
        style.transform = `translate(${axes.toX(inputDb)}px, ${axes.toY(outputDb)}px)`;
      }
    });
  }, [channelId, stages, axes]);

  return <div ref={ref} data-testid="live-level" className={styles.level} />;
}

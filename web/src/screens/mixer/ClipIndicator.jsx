import {useCallback, useSyncExternalStore} from 'react';
import {
  clearClip,
  isClipLatched,
  subscribeToMeter,
} from '../../store/meterStore';
import styles from './ClipIndicator.module.css';
import {t} from './text';

/** Appears over the meter once the channel has reached full scale, and stays until it is tapped. */
export default function ClipIndicator({channelId, name}) {
  const subscribe = useCallback(
    listener => subscribeToMeter(channelId, listener),
    [channelId],
  );
  const isClipped = useSyncExternalStore(subscribe, () =>
    isClipLatched(channelId),
  );

  if (!isClipped) {
    return null;
  }
  return (
    <button
      type="button"
      aria-label={t('strip.clipLabel', {name})}
      className={styles.button}
      onClick={() => clearClip(channelId)}>
      <span className={styles.lamp}>{t('strip.clip')}</span>
    </button>
  );
}

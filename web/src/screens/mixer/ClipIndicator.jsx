import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {clearClip, subscribeToMeter} from '../../store/meterStore';
import styles from './ClipIndicator.module.css';

/** Appears over the meter once the channel has reached full scale, and stays until it is tapped. */
export default function ClipIndicator({channelId, name}) {
  const {t} = useTranslation('mixer');
  const [isClipped, setIsClipped] = useState(false);
  useEffect(
    () => subscribeToMeter(channelId, meter => setIsClipped(meter.isClipped)),
    [channelId],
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

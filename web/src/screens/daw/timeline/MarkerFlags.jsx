import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {locateTo} from '../actions';
import {convertToX, layOutFlags, listVisibleMarkers} from './geometry';
import styles from './MarkerFlags.module.css';

const Flag = memo(function Flag({label, seconds, left, maxWidth}) {
  const {t} = useTranslation('daw');
  return (
    <button
      type="button"
      aria-label={t('markers.goTo', {name: label})}
      className={styles.flag}
      style={{left, maxWidth}}
      onClick={() => locateTo(seconds)}>
      <span className="truncate">{label}</span>
    </button>
  );
});

/** The flags of the markers in a `ScrollLayer`'s `tile`, as many as fit. */
export default function MarkerFlags({tile, markers}) {
  const {pixelsPerSecond} = tile;
  const flags = useMemo(
    () => layOutFlags(markers, pixelsPerSecond),
    [markers, pixelsPerSecond],
  );
  return listVisibleMarkers(tile, flags).map(flag => (
    <Flag
      key={flag.time}
      label={flag.label}
      seconds={flag.seconds}
      left={convertToX(tile, flag.seconds)}
      maxWidth={flag.maxWidth}
    />
  ));
}

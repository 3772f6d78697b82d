import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {locateTo} from '../actions';
import {convertToX, layOutFlags, listVisibleMarkers} from './geometry';
import styles from './MarkerFlags.module.css';
import {useViewStore} from './viewStore';

const Flag = memo(function Flag({flag, left}) {
  const {t} = useTranslation('daw');
  return (
    <button
      type="button"
      aria-label={t('markers.goTo', {name: flag.label})}
      className={styles.flag}
      style={{left, maxWidth: flag.maxWidth}}
      onClick={() => locateTo(flag.seconds)}>
      <span className="truncate">{flag.label}</span>
    </button>
  );
});

/** The flags in view. Scrolling moves only their common layer, which starts at the first of a screenful. */
export default function MarkerFlags({markers}) {
  const view = useViewStore();
  const {pixelsPerSecond} = view;
  const flags = useMemo(
    () => layOutFlags(markers, pixelsPerSecond),
    [markers, pixelsPerSecond],
  );
  const screenSeconds = Math.max(view.width, 1) / pixelsPerSecond;
  const originSeconds =
    Math.floor(view.startSeconds / screenSeconds) * screenSeconds;

  return (
    <div
      className={styles.layer}
      style={{transform: `translateX(${convertToX(view, originSeconds)}px)`}}>
      {listVisibleMarkers(view, flags).map(flag => (
        <Flag
          key={flag.time}
          flag={flag}
          left={(flag.seconds - originSeconds) * pixelsPerSecond}
        />
      ))}
    </div>
  );
}

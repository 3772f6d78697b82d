import {useTranslation} from 'react-i18next';
import useCanWrite from '../../../hooks/useCanWrite';
import useValues from '../../../hooks/useValues';
import classNames from '../../../utils/classNames';
import TimeCode from '../TimeCode';
import useArmedTracks from '../useArmedTracks';
import styles from './TransportPanel.module.css';

const UNKNOWN_TIME_CODE = '--:--:--:--';
const PATHS = [
  'transport.state',
  'transport.frameRate',
  'transport.isPositionKnown',
];

/** Names the armed tracks; without any it shows `hint`, or says so. */
function ArmedSummary({hint}) {
  const {t} = useTranslation('daw');
  const {tracks, isComplete} = useArmedTracks();
  if (tracks.length === 0) {
    return hint || t(isComplete ? 'display.noneArmed' : 'display.armedUnknown');
  }
  const names = tracks.map(({name, vTrack}) =>
    vTrack ? `${name} ${t('track.vTrack', {number: vTrack})}` : name,
  );
  return (
    <strong className={styles.armed}>
      {t('display.armed', {names: names.join(', ')})}
    </strong>
  );
}

/** The transport's state and time code, and the armed tracks. A tap on the time opens Go to. */
export default function TimeDisplay({canMove, onGoTo}) {
  const {t} = useTranslation('daw');
  const [state, frameRate, isPositionKnown] = useValues(PATHS);
  // A console that is out of reach may well be recording.
  const stateText = t(`states.${useCanWrite() ? state : 'unknown'}`);

  return (
    <div className={styles.display}>
      <p role="status" className="caption truncate">
        {frameRate
          ? `${stateText} · ${t(`frameRates.${frameRate}`)}`
          : stateText}
      </p>
      <button
        type="button"
        title={t('display.goTo')}
        disabled={!canMove}
        className={classNames(
          styles.timeCode,
          state === 'recording' && styles.armed,
          !isPositionKnown && styles.unknown,
        )}
        onClick={onGoTo}>
        <span role="timer" aria-label={t('display.timeCode')}>
          {isPositionKnown ? (
            <TimeCode className={styles.digits} />
          ) : (
            UNKNOWN_TIME_CODE
          )}
        </span>
      </button>
      <p className={classNames(styles.summary, 'truncate')}>
        <ArmedSummary
          hint={
            !isPositionKnown &&
            state === 'stopped' &&
            t('display.positionUnknown')
          }
        />
      </p>
    </div>
  );
}

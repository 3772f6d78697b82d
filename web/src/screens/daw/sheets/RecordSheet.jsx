import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import useProfile from '../../../hooks/useProfile';
import useValue from '../../../hooks/useValue';
import BottomSheet from '../../../modals/BottomSheet';
import {getPlayheadSeconds, sendAction} from '../actions';
import {formatTime} from '../time';
import useArmedTracks from '../useArmedTracks';
import useRegion from '../useRegion';
import styles from './sheets.module.css';

function ReplacedPart() {
  const {t} = useTranslation('daw');
  const {isOn, range} = useRegion('punch');
  if (!isOn || !range) {
    return <p className={styles.text}>{t('record.replaces')}</p>;
  }
  const start = formatTime(range.startSeconds);
  const end = formatTime(range.endSeconds);
  return getPlayheadSeconds() >= range.endSeconds ? (
    <p className={styles.warning}>{t('record.pastPunchOut', {end})}</p>
  ) : (
    <p className={styles.text}>{t('record.replacesRegion', {start, end})}</p>
  );
}

/** Names each armed track and its V-Track, and records once that is confirmed. */
export default function RecordSheet({onClose}) {
  const {t} = useTranslation('daw');
  const {name: model} = useProfile();
  const {tracks, isComplete} = useArmedTracks();
  const isRecording = useValue('transport.state') === 'recording';
  const isNoneArmed = isComplete && tracks.length === 0;

  // If someone else starts the take, confirming here would punch out of it.
  useEffect(() => {
    if (isRecording) {
      onClose();
    }
  }, [isRecording, onClose]);

  function startRecording() {
    onClose();
    sendAction('record');
  }

  if (isNoneArmed) {
    return (
      <BottomSheet
        title={t('record.titleNone')}
        onClose={onClose}
        footer={
          <Button isPill onClick={onClose}>
            {t('actions.back')}
          </Button>
        }>
        <p className={styles.text}>{t('record.none')}</p>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      role="alertdialog"
      title={t(isComplete ? 'record.title' : 'record.titleUnknown', {
        count: tracks.length,
      })}
      onClose={onClose}
      footer={
        <>
          <Button isPill onClick={onClose}>
            {t('actions.cancel')}
          </Button>
          <Button isPill autoFocus variant="danger" onClick={startRecording}>
            {t('record.confirm')}
          </Button>
        </>
      }>
      <div className={styles.stack}>
        {tracks.length > 0 && (
          <ul className={styles.list}>
            {tracks.map(({id, name, label, isNamed, colour, vTrack}) => (
              <li
                key={id}
                className={styles.armedTrack}
                style={{borderColor: colour}}>
                <span className="truncate">
                  <strong>{name}</strong>{' '}
                  {isNamed && <span className={styles.text}>{label}</span>}
                </span>
                {vTrack && (
                  <strong>{t('track.vTrackLong', {number: vTrack})}</strong>
                )}
              </li>
            ))}
          </ul>
        )}
        {!isComplete && (
          <p className={styles.warning}>{t('record.unknown', {model})}</p>
        )}
        <ReplacedPart />
      </div>
    </BottomSheet>
  );
}

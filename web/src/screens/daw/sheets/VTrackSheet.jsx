import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import BottomSheet from '../../../modals/BottomSheet';
import {listNumbers} from '../../../utils/numbers';
import styles from './sheets.module.css';

/** Chooses a track's V-Track; `control` is that of its `activeVTrack`. */
export default function VTrackSheet({trackName, control, onClose}) {
  const {t} = useTranslation('daw');

  function chooseVTrack(number) {
    control.set(number);
    onClose();
  }

  return (
    <BottomSheet
      title={t('track.vTrackTitle', {name: trackName})}
      onClose={onClose}>
      <div className={styles.vTracks}>
        {listNumbers(control.parameter?.max ?? 0).map(number => (
          <Button
            key={number}
            variant={number === control.value ? 'primary' : undefined}
            isPressed={number === control.value}
            onClick={() => chooseVTrack(number)}>
            {t('track.vTrack', {number})}
          </Button>
        ))}
      </div>
      <p className={styles.hint}>{t('track.vTrackHint')}</p>
    </BottomSheet>
  );
}

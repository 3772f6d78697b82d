import {useTranslation} from 'react-i18next';
import useChannel from '../../../hooks/useChannel';
import useValue from '../../../hooks/useValue';
import Span from './Span';
import styles from './Timeline.module.css';

/** A track's lane, with the part that Auto Punch would replace. The console reports no audio, so it draws none. */
export default function TrackLane({trackId, punchRange}) {
  const {t} = useTranslation('daw');
  const {colour} = useChannel(trackId);
  const isArmed = useValue(`${trackId}.status`) === 'record';
  return (
    <div className={styles.lane} style={{color: colour}}>
      {isArmed && punchRange && (
        <Span range={punchRange} className={styles.punchBlock}>
          <span>{t('regions.punchShort')}</span>
        </Span>
      )}
    </div>
  );
}

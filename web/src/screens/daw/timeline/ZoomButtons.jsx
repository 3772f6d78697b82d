import fitIcon from '@material-design-icons/svg/filled/fit_screen.svg?raw';
import zoomInIcon from '@material-design-icons/svg/filled/zoom_in.svg?raw';
import zoomOutIcon from '@material-design-icons/svg/filled/zoom_out.svg?raw';
import {useTranslation} from 'react-i18next';
import IconButton from '../../../components/IconButton';
import {getPlayheadSeconds} from '../actions';
import styles from './Timeline.module.css';
import {showSpan, zoomIn, zoomOut} from './viewStore';

const MIN_SONG_SECONDS = 60;
/** Leaves room for the last flag. */
const FIT_FACTOR = 1.15;

/** Zooms in, out, or to the song, which ends at the playhead or at `lastSeconds`, whichever is later. */
export default function ZoomButtons({lastSeconds}) {
  const {t} = useTranslation('daw');

  function zoomToFit() {
    const times = [MIN_SONG_SECONDS, lastSeconds, getPlayheadSeconds() ?? 0];
    showSpan(0, Math.max(...times) * FIT_FACTOR);
  }

  return (
    <div className={styles.zoom}>
      <IconButton
        variant="plain"
        icon={zoomOutIcon}
        label={t('timeline.zoomOut')}
        onClick={zoomOut}
      />
      <IconButton
        variant="plain"
        icon={zoomInIcon}
        label={t('timeline.zoomIn')}
        onClick={zoomIn}
      />
      <IconButton
        variant="plain"
        icon={fitIcon}
        label={t('timeline.zoomToFit')}
        onClick={zoomToFit}
      />
    </div>
  );
}

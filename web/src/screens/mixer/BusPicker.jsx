import expandIcon from '@material-design-icons/svg/filled/expand_more.svg?raw';
import Icon from '../../components/Icon';
import styles from './BusPicker.module.css';
import useBusName from './useBusName';
import {t} from './text';
import {showSheet} from './useMixerSheetStore';

/** Names the bus of Sends on Fader, and opens the choice of another. */
export default function BusPicker({busNumber}) {
  const busName = useBusName(busNumber);

  return (
    <button
      type="button"
      aria-haspopup="dialog"
      aria-label={t('sends.pick', {bus: busName})}
      className={styles.picker}
      onClick={() => showSheet('bus')}>
      <span className={styles.name}>{busName}</span>
      <Icon svg={expandIcon} />
    </button>
  );
}

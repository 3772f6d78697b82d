import headphonesIcon from '@material-design-icons/svg/filled/headphones.svg?raw';
import personIcon from '@material-design-icons/svg/filled/person.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import useProfile from '../../hooks/useProfile';
import classNames from '../../utils/classNames';
import {formatDb} from '../../utils/format';
import {formatBuses, requestMonitor} from '../../utils/headphones';
import askAboutBus from './askAboutBus';
import AssignButton from './AssignButton';
import styles from './BusCard.module.css';

function listStatusKeys({musicianName, isOnline, isLocked}) {
  if (!musicianName) {
    return [isLocked ? 'bus.lockedHint' : 'bus.freeHint'];
  }
  return [isOnline ? 'bus.online' : 'bus.offline', isLocked && 'bus.locked'];
}

/** Who has the bus and whether they are connected, with the button that assigns or releases it. */
export default function BusListener({bus}) {
  const {t} = useTranslation('monitors');
  const {levelTableDb} = useProfile();
  const hasMaximum = bus.maxSend < levelTableDb.length - 1;
  const status = [...listStatusKeys(bus), hasMaximum && 'bus.maximum']
    .filter(Boolean)
    .map(key => t(key, {level: formatDb(levelTableDb[bus.maxSend])}));

  async function releaseBus() {
    if (await askAboutBus('release', bus)) {
      await requestMonitor('release', {auxBusId: bus.id});
    }
  }

  return (
    <div className={classNames(styles.row, styles.listener)}>
      <Icon
        svg={bus.musicianName ? personIcon : headphonesIcon}
        size={28}
        className={classNames(styles.presence, bus.isOnline && styles.online)}
      />
      <div className={styles.text}>
        <p className={classNames(styles.musician, 'truncate')}>
          {bus.musicianName || t('bus.free')}
        </p>
        <p className={styles.secondary}>{status.join(' · ')}</p>
      </div>
      {bus.musicianName ? (
        <Button
          aria-label={t('bus.releaseLabel', {bus: formatBuses(bus.buses)})}
          onClick={releaseBus}>
          {t('bus.release')}
        </Button>
      ) : (
        <AssignButton bus={bus} />
      )}
    </div>
  );
}

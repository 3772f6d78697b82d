import moreIcon from '@material-design-icons/svg/filled/more_vert.svg?raw';
import tuneIcon from '@material-design-icons/svg/filled/tune.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import StatusDot from '../../components/StatusDot';
import classNames from '../../utils/classNames';
import {formatBuses} from '../../utils/headphones';
import BalanceFaders from './BalanceFaders';
import styles from './Monitor.module.css';
import MonitorNotice from './MonitorNotice';
import SavedMixes from './SavedMixes';
import useCanAdjust from './useCanAdjust';
import useLazySheet from './useLazySheet';
import useScreenHint from './useScreenHint';

/** The musician's mix: Me and Band, trims and saved mixes. `bus` is the claim's entry of `monitors.buses`. */
export default function Monitor({claim, bus}) {
  const {t} = useTranslation('musician');
  const canAdjust = useCanAdjust(bus);
  const screenHint = useScreenHint();
  const trims = useLazySheet(() => import('./TrimsSheet'));
  const options = useLazySheet(() => import('./OptionsSheet'));

  return (
    <div className={styles.monitor}>
      <header className={styles.header}>
        <div className={styles.identity}>
          <h1 className={classNames(styles.name, 'truncate')}>{claim.name}</h1>
          <p className={classNames(styles.bus, 'truncate')}>
            <StatusDot />
            {t('monitor.bus', {bus: formatBuses(bus.buses)})}
          </p>
        </div>
        <Button icon={tuneIcon} onClick={trims.open}>
          {t('trims.title')}
        </Button>
        <IconButton
          variant="plain"
          icon={moreIcon}
          label={t('monitor.options')}
          onClick={options.open}
        />
      </header>
      <div className={styles.faders}>
        <BalanceFaders claim={claim} bus={bus} canAdjust={canAdjust} />
        <div className={styles.notice}>
          <MonitorNotice
            claim={claim}
            bus={bus}
            canAdjust={canAdjust}
            screenHint={screenHint}
            onOpenTrims={trims.open}
          />
        </div>
      </div>
      <SavedMixes canRecall={canAdjust} />
      {trims.Sheet && (
        <trims.Sheet
          claim={claim}
          canAdjust={canAdjust}
          onClose={trims.close}
        />
      )}
      {options.Sheet && (
        <options.Sheet
          bus={bus}
          canAdjust={canAdjust}
          screenHint={screenHint}
          onClose={options.close}
        />
      )}
    </div>
  );
}

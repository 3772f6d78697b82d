import tuneIcon from '@material-design-icons/svg/filled/tune.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import StatusDot from '../../components/StatusDot';
import classNames from '../../utils/classNames';
import {formatBuses} from '../../utils/headphones';
import BalanceFaders from './BalanceFaders';
import styles from './Monitor.module.css';
import MonitorNotice from './MonitorNotice';
import OptionsButton from './OptionsButton';
import SavedMixes from './SavedMixes';
import TrimsSheet from './TrimsSheet';
import useCanAdjust from './useCanAdjust';
import useScreenHint from './useScreenHint';

/** The musician's mix: Me and Band, trims and saved mixes. `bus` is the claim's entry of `monitors.buses`. */
export default function Monitor({claim, bus}) {
  const {t} = useTranslation('musician');
  const canAdjust = useCanAdjust(bus);
  const screenHint = useScreenHint();
  const [isTrimsOpen, setIsTrimsOpen] = useState(false);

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
        <Button icon={tuneIcon} onClick={() => setIsTrimsOpen(true)}>
          {t('trims.title')}
        </Button>
        <OptionsButton
          bus={bus}
          canAdjust={canAdjust}
          screenHint={screenHint}
        />
      </header>
      <div className={styles.faders}>
        <BalanceFaders claim={claim} bus={bus} canAdjust={canAdjust} />
        <div className={styles.notice}>
          <MonitorNotice
            bus={bus}
            canAdjust={canAdjust}
            screenHint={screenHint}
            onOpenTrims={() => setIsTrimsOpen(true)}
          />
        </div>
      </div>
      <SavedMixes canRecall={canAdjust} />
      {isTrimsOpen && (
        <TrimsSheet
          claim={claim}
          canAdjust={canAdjust}
          onClose={() => setIsTrimsOpen(false)}
        />
      )}
    </div>
  );
}

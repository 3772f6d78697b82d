import headphonesIcon from '@material-design-icons/svg/filled/headphones.svg?raw';
import infoIcon from '@material-design-icons/svg/filled/info.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import locale from '../../assets/locales/monitors.json';
import Button from '../../components/Button';
import CapabilityGate from '../../components/CapabilityGate';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import ScreenFrame from '../../components/ScreenFrame';
import useCanWrite from '../../hooks/useCanWrite';
import {useCapability, useParameter} from '../../hooks/useProfile';
import useValue from '../../hooks/useValue';
import useView from '../../hooks/useView';
import {registerLocale} from '../../utils/i18n';
import BusCard from './BusCard';
import styles from './Monitors.module.css';
import ReservedBus from './ReservedBus';
import SetupSheet from './SetupSheet';
import SoloNotice from './SoloNotice';

registerLocale('monitors', locale);

function BusList() {
  const {t} = useTranslation('monitors');
  const buses = useValue('monitors.buses');
  const soloWarning = useValue('monitors.soloWarning');
  const canReadBack = useCapability('readBack');
  const reservedBuses = buses.filter(bus => bus.otherUse && !bus.musicianName);
  const headphoneBuses = buses.filter(bus => !reservedBuses.includes(bus));
  useView(useCapability('meters') ? 'aux' : '', ['master']);

  if (buses.length === 0) {
    return <LoadingState />;
  }
  return (
    <div className={styles.list}>
      {!canReadBack && <Notice icon={infoIcon}>{t('unknownSends')}</Notice>}
      {headphoneBuses.length === 0 && (
        <Notice icon={infoIcon}>{t('empty')}</Notice>
      )}
      <div className={styles.cards}>
        {headphoneBuses.map(bus => (
          <BusCard key={bus.id} bus={bus} />
        ))}
      </div>
      {/* Below the cards, because it appears when a musician joins and must not move them. */}
      {soloWarning === 'possible' && <SoloNotice isStanding />}
      {reservedBuses.length > 0 && (
        <section>
          <h2 className="caption">{t('groups.reserved')}</h2>
          <p className={styles.hint}>{t('groups.reservedHint')}</p>
          <ul className={styles.cards}>
            {reservedBuses.map(bus => (
              <ReservedBus key={bus.id} bus={bus} />
            ))}
          </ul>
        </section>
      )}
    </div>
  );
}

/** The engineer's view of every headphone mix. */
export default function Monitors() {
  const {t} = useTranslation('monitors');
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const canWrite = useCanWrite();
  const hasOutputSources = Boolean(useParameter('outputs.auxA.source'));
  const setupButton = hasOutputSources && (
    <Button
      variant="primary"
      icon={headphonesIcon}
      disabled={!canWrite}
      onClick={() => setIsSetupOpen(true)}>
      {t('setup.action')}
    </Button>
  );

  return (
    <ScreenFrame title={t('title')} toolbar={setupButton}>
      <CapabilityGate capability="monitors" feature={t('headphones:feature')}>
        <BusList />
        {isSetupOpen && <SetupSheet onClose={() => setIsSetupOpen(false)} />}
      </CapabilityGate>
    </ScreenFrame>
  );
}

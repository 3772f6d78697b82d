import hourglassIcon from '@material-design-icons/svg/filled/hourglass_top.svg?raw';
import {useTranslation} from 'react-i18next';
import {useRoute} from 'wouter';
import locale from '../../assets/locales/musician.json';
import Button from '../../components/Button';
import CapabilityGate from '../../components/CapabilityGate';
import ContourBackground from '../../components/ContourBackground';
import EmptyState from '../../components/EmptyState';
import useValue from '../../hooks/useValue';
import createLazyScreen from '../../utils/createLazyScreen';
import {requestMonitor} from '../../utils/headphones';
import {registerLocale} from '../../utils/i18n';
import {SELECT_PATH} from './paths';

registerLocale('musician', locale);

const Monitor = createLazyScreen(() => import('./Monitor'));
const MonitorSelect = createLazyScreen(() => import('./MonitorSelect'));

function ApprovalWait() {
  const {t} = useTranslation('musician');
  return (
    <EmptyState
      icon={hourglassIcon}
      title={t('approval.title')}
      message={t('approval.message')}>
      <Button isPill onClick={() => requestMonitor('leave')}>
        {t('actions.cancel')}
      </Button>
    </EmptyState>
  );
}

function CurrentScreen() {
  const [isEditing] = useRoute(SELECT_PATH);
  const claim = useValue('monitor.claim');
  const buses = useValue('monitors.buses');
  const isAwaitingApproval = useValue('monitor.isAwaitingApproval');
  const bus = buses.find(({id}) => id === claim?.auxBusId);

  if (isAwaitingApproval) {
    return <ApprovalWait />;
  }
  return bus && !isEditing ? (
    <Monitor claim={claim} bus={bus} />
  ) : (
    <MonitorSelect claim={claim} buses={buses} />
  );
}

/** The musician's screens: Monitor while this browser has a bus, and otherwise Monitor Select. */
export default function Musician() {
  const {t} = useTranslation('headphones');
  return (
    <ContourBackground>
      <CapabilityGate capability="monitors" feature={t('feature')}>
        <CurrentScreen />
      </CapabilityGate>
    </ContourBackground>
  );
}

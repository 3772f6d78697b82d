import effectsIcon from '@material-design-icons/svg/filled/auto_awesome.svg?raw';
import {useTranslation} from 'react-i18next';
import {useRoute} from 'wouter';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import useValue from '../../hooks/useValue';
import useSessionStore from '../../store/useSessionStore';
import {clamp, listNumbers} from '../../utils/numbers';
import styles from './EffectsWorkspace.module.css';
import ProcessorPage from './ProcessorPage';
import RackUnit from './RackUnit';
import useCatalog from './useCatalog';

/** The rack of processors beside the page of the one in the URL. */
export default function EffectsWorkspace() {
  const {t} = useTranslation('effects');
  const {catalog, hasFailed, retry} = useCatalog();
  const processorCount = useValue('fxCount');
  const isSyncing = useSessionStore(
    state => state.status?.consoleState === 'syncing',
  );
  const [, route] = useRoute('/effects/:number');

  if (hasFailed) {
    return (
      <EmptyState
        icon={effectsIcon}
        title={t('states.failedTitle')}
        message={t('states.failedMessage')}>
        <Button isPill variant="primary" onClick={retry}>
          {t('actions.retry')}
        </Button>
      </EmptyState>
    );
  }
  if (!catalog || (!processorCount && isSyncing)) {
    return <LoadingState />;
  }
  if (!processorCount) {
    return (
      <EmptyState
        icon={effectsIcon}
        title={t('states.noneTitle')}
        message={t('states.noneMessage')}
      />
    );
  }

  const selectedNumber = clamp(
    Number.parseInt(route?.number, 10) || 1,
    1,
    processorCount,
  );
  return (
    <div className={styles.workspace}>
      <ul aria-label={t('rack')} className={styles.rack}>
        {listNumbers(processorCount).map(number => (
          <RackUnit
            key={number}
            number={number}
            catalog={catalog}
            isSelected={number === selectedNumber}
          />
        ))}
      </ul>
      <ProcessorPage
        key={selectedNumber}
        number={selectedNumber}
        catalog={catalog}
      />
    </div>
  );
}

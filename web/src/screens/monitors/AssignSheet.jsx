import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useValue from '../../hooks/useValue';
import NamePromptSheet from '../../modals/NamePromptSheet';
import {formatBuses, requestMonitor} from '../../utils/headphones';
import styles from './Monitors.module.css';

/** Gives `bus` to a typed or a known name, which loses any bus that it had. */
export default function AssignSheet({bus, onClose}) {
  const {t} = useTranslation('monitors');
  const knownNames = useValue('monitors.musicianNames').filter(
    name => name !== bus.musicianName,
  );
  const assignBus = (name, options) =>
    requestMonitor('assign', {auxBusId: bus.id, name}, options);

  async function chooseName(name) {
    if (!(await assignBus(name)).error) {
      onClose();
    }
  }

  return (
    <NamePromptSheet
      title={t('assign.title', {bus: formatBuses(bus.buses)})}
      label={t('assign.name')}
      hint={t('assign.hint')}
      submitLabel={t('bus.assign')}
      onSubmit={name => assignBus(name, {isSilent: true})}
      onClose={onClose}>
      {knownNames.length > 0 && (
        <div className={styles.field}>
          <h3 className="caption">{t('assign.known')}</h3>
          {knownNames.map(name => (
            <Button
              key={name}
              className={styles.choice}
              onClick={() => chooseName(name)}>
              {name}
            </Button>
          ))}
        </div>
      )}
    </NamePromptSheet>
  );
}

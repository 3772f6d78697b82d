import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Slider from '../../components/Slider';
import useProfile from '../../hooks/useProfile';
import ConfirmSheet from '../../modals/ConfirmSheet';
import {formatDb} from '../../utils/format';
import {formatBuses, requestMonitor} from '../../utils/headphones';
import {createLinearScale} from '../../utils/scales';
import styles from './Monitors.module.css';

/** Sets the level above which the musician cannot raise a send. Nothing changes before Save. */
export default function MaximumSheet({bus, onClose}) {
  const {t} = useTranslation('monitors');
  const {levelTableDb} = useProfile();
  const [maxSend, setMaxSend] = useState(bus.maxSend);

  async function saveMaximum() {
    const result = await requestMonitor('configure', {
      auxBusId: bus.id,
      maxSend,
    });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t('maximum.title', {bus: formatBuses(bus.buses)})}
      message={t('maximum.message')}
      confirmLabel={t('actions.save')}
      onConfirm={saveMaximum}
      onClose={onClose}>
      <Slider
        label={t('maximum.label')}
        control={{value: maxSend, set: setMaxSend, begin() {}, end() {}}}
        scale={createLinearScale(0, levelTableDb.length - 1)}
        format={step => formatDb(levelTableDb[step])}
        hasKeypad={false}
        className={styles.field}
      />
    </ConfirmSheet>
  );
}

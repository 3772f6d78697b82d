import {useTranslation} from 'react-i18next';
import Tabs from '../../components/Tabs';
import useControl from '../../hooks/useControl';
import {formatBuses} from '../../utils/headphones';
import askAboutBus from './askAboutBus';

/** Shows and switches whether the bus's sends are taken before or after the faders. */
export default function SendPosition({bus}) {
  const {t} = useTranslation('monitors');
  const control = useControl(`aux.${bus.id}.preFader`);
  const selectedId = {true: 'pre', false: 'post'}[control.value];

  async function selectPosition(id) {
    if (id !== selectedId && (await askAboutBus(id, bus))) {
      control.set(id === 'pre');
    }
  }

  return (
    !control.isAbsent && (
      <Tabs
        label={t('bus.tap', {bus: formatBuses(bus.buses)})}
        tabs={['pre', 'post'].map(id => ({id, label: t(`bus.${id}`)}))}
        selectedId={selectedId}
        isDisabled={control.isDisabled}
        onSelect={selectPosition}
      />
    )
  );
}

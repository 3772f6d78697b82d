import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import useChannel from '../../hooks/useChannel';
import {formatBuses} from '../../utils/headphones';
import AssignButton from './AssignButton';
import styles from './Monitors.module.css';

/** A free bus that feeds an effect or a track, which only an engineer can give to a musician. */
export default function ReservedBus({bus}) {
  const {t} = useTranslation('monitors');
  const {name, isNamed} = useChannel(`aux.${bus.id}`);
  const label = formatBuses(bus.buses);
  return (
    <ListRow
      title={isNamed ? `${label} · ${name}` : label}
      subtitle={t(`bus.uses.${bus.otherUse}`)}
      className={styles.reserved}
      trailing={<AssignButton bus={bus} />}
    />
  );
}

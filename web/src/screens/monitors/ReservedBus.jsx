import {useTranslation} from 'react-i18next';
import useChannel from '../../hooks/useChannel';
import {formatBusTitle} from '../../utils/headphones';
import AssignButton from './AssignButton';
import styles from './Monitors.module.css';

/** A free bus that feeds an effect or a track, which only an engineer can give to a musician. */
export default function ReservedBus({bus}) {
  const {t} = useTranslation('monitors');
  useChannel(`aux.${bus.id}`);
  return (
    <li className={styles.reserved}>
      <div>
        <strong>{formatBusTitle(bus.buses)}</strong>
        <p className={styles.hint}>{t(`bus.uses.${bus.otherUse}`)}</p>
      </div>
      <AssignButton bus={bus} />
    </li>
  );
}

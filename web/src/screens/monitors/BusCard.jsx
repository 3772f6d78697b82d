import lockIcon from '@material-design-icons/svg/filled/lock.svg?raw';
import unlockedIcon from '@material-design-icons/svg/filled/lock_open.svg?raw';
import qrIcon from '@material-design-icons/svg/filled/qr_code_2.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'wouter';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Meter from '../../components/Meter';
import useChannel from '../../hooks/useChannel';
import {useCapability} from '../../hooks/useProfile';
import classNames from '../../utils/classNames';
import {
  formatBuses,
  formatBusTitle,
  formatOutputs,
  requestMonitor,
} from '../../utils/headphones';
import styles from './BusCard.module.css';
import BusLevel from './BusLevel';
import BusListener from './BusListener';
import BusMenuButton from './BusMenuButton';
import QrSheet from './QrSheet';
import SendPosition from './SendPosition';

/** One headphone mix: its output, its musician, its level and the engineer's actions. */
export default function BusCard({bus}) {
  const {t} = useTranslation('monitors');
  const {colour} = useChannel(`aux.${bus.id}`);
  const hasMeters = useCapability('meters');
  const [isQrOpen, setIsQrOpen] = useState(false);
  const label = formatBuses(bus.buses);

  return (
    <section
      aria-label={t('bus.label', {bus: label})}
      className={styles.card}
      style={{'--bus-colour': colour}}>
      <header className={styles.row}>
        <div className={styles.text}>
          <h2 className={classNames(styles.title, 'truncate')}>
            {formatBusTitle(bus.buses)}
          </h2>
          <p
            className={
              bus.outputs?.length === 0 ? styles.warning : styles.secondary
            }>
            {formatOutputs(bus.outputs)}
            {bus.otherUse && ` · ${t(`bus.uses.${bus.otherUse}`)}`}
          </p>
        </div>
        <SendPosition bus={bus} />
      </header>
      <BusListener bus={bus} />
      <BusLevel bus={bus} colour={colour} />
      <div className={styles.actions}>
        <Button
          as={Link}
          href={`/mixer/inputs/1?bus=${bus.id}`}
          aria-label={t('bus.sendsLabel', {bus: label})}>
          {t('bus.sends')}
        </Button>
        <IconButton
          icon={qrIcon}
          label={t('bus.qr', {bus: label})}
          onClick={() => setIsQrOpen(true)}
        />
        <IconButton
          icon={bus.isLocked ? lockIcon : unlockedIcon}
          label={t('bus.lock', {bus: label})}
          variant={bus.isLocked ? 'primary' : undefined}
          isPressed={bus.isLocked}
          onClick={() =>
            requestMonitor('configure', {
              auxBusId: bus.id,
              isLocked: !bus.isLocked,
            })
          }
        />
        <BusMenuButton bus={bus} />
      </div>
      {hasMeters && (
        <div className={styles.meters}>
          {bus.buses.map(number => (
            <Meter key={number} channelId={`aux.${number}`} />
          ))}
        </div>
      )}
      {isQrOpen && <QrSheet bus={bus} onClose={() => setIsQrOpen(false)} />}
    </section>
  );
}

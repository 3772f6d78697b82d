import mutedIcon from '@material-design-icons/svg/filled/volume_off.svg?raw';
import audibleIcon from '@material-design-icons/svg/filled/volume_up.svg?raw';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';
import Slider from '../../components/Slider';
import useControl from '../../hooks/useControl';
import useLevelControl from '../../hooks/useLevelControl';
import {formatDb} from '../../utils/format';
import {formatBuses} from '../../utils/headphones';
import styles from './BusCard.module.css';

/** A bus's master level and mute. */
export default function BusLevel({bus, colour}) {
  const {t} = useTranslation('monitors');
  const level = useLevelControl(`aux.${bus.id}`);
  const mute = useControl(`aux.${bus.id}.mute`);
  const label = formatBuses(bus.buses);
  return (
    <div className={styles.level}>
      <Slider
        label={t('bus.levelLabel', {bus: label})}
        caption={t(mute.value ? 'bus.muted' : 'bus.level')}
        control={level}
        format={formatDb}
        colour={colour}
      />
      <IconButton
        icon={mute.value ? mutedIcon : audibleIcon}
        label={t('bus.mute', {bus: label})}
        variant={mute.value ? 'danger' : undefined}
        isPressed={Boolean(mute.value)}
        disabled={mute.isDisabled}
        onClick={() => mute.set(!mute.value)}
      />
    </div>
  );
}

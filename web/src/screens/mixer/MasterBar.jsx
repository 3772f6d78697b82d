import Meter from '../../components/Meter';
import SliderTrack from '../../components/SliderTrack';
import useChannel from '../../hooks/useChannel';
import useLevelControl from '../../hooks/useLevelControl';
import {useCapability} from '../../hooks/useProfile';
import {formatDb} from '../../utils/format';
import BusPicker from './BusPicker';
import ClearSoloButton from './ClearSoloButton';
import LevelReadout from './LevelReadout';
import styles from './MasterBar.module.css';
import MuteGroupsButton from './MuteGroupsButton';
import NamePlate from './NamePlate';
import {t} from './text';

/** The master strip of a phone, laid on its side. In Sends on Fader its name is the bus picker. */
export default function MasterBar({channelId, busNumber}) {
  const {name} = useChannel(channelId);
  const control = useLevelControl(channelId);
  const hasMeter = useCapability('meters') && !busNumber;
  const label = t('strip.fader', {name});

  return (
    <div role="group" aria-label={name} className={styles.bar}>
      <div className={styles.level}>
        {busNumber ? (
          <BusPicker busNumber={busNumber} />
        ) : (
          <NamePlate channelId={channelId} />
        )}
        {!control.isAbsent && (
          <>
            <SliderTrack
              label={label}
              control={control}
              scale={control.scale}
              format={formatDb}
              colour={busNumber && 'var(--sends-light)'}
              className={styles.slider}
            />
            <LevelReadout channelId={channelId} label={label} />
          </>
        )}
        {hasMeter && <Meter channelId={channelId} className={styles.meter} />}
      </div>
      <MuteGroupsButton className={styles.button} />
      <ClearSoloButton className={styles.button} />
    </div>
  );
}

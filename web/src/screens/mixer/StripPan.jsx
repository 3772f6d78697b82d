import Digits from '../../components/Digits';
import SliderTrack from '../../components/SliderTrack';
import useControl from '../../hooks/useControl';
import useValue from '../../hooks/useValue';
import {formatPan, UNKNOWN_TEXT} from '../../utils/format';
import {createLinearScale} from '../../utils/scales';
import getBusLabel from './getBusLabel';
import styles from './StripPan.module.css';
import {t} from './text';

const PAN_SCALE = createLinearScale(-63, 63);

/**
 * A strip's pan. In Sends on Fader it is the send's pan on a stereo bus; a mono
 * bus has none, so the main pan shows but cannot be moved by mistake.
 */
export default function StripPan({channelId, busNumber, name, colour}) {
  const pairNumber = busNumber && Math.ceil(busNumber / 2);
  const isSendPan = Boolean(
    useValue(pairNumber && `auxPairs.${pairNumber}.linked`),
  );
  const control = useControl(
    isSendPan ? `${channelId}.sendPans.${pairNumber}` : `${channelId}.pan`,
  );

  if (control.isAbsent) {
    return null;
  }
  const missingText = control.isUnknown ? UNKNOWN_TEXT : '–';
  return (
    <SliderTrack
      label={t(isSendPan ? 'strip.sendPan' : 'strip.pan', {
        name,
        bus: getBusLabel(busNumber),
      })}
      control={
        busNumber && !isSendPan ? {...control, isDisabled: true} : control
      }
      scale={PAN_SCALE}
      format={formatPan}
      resetValue={0}
      colour={isSendPan ? 'var(--color-sends)' : colour}
      className={styles.pan}>
      <Digits className={styles.value}>
        {control.value === undefined ? missingText : formatPan(control.value)}
      </Digits>
    </SliderTrack>
  );
}

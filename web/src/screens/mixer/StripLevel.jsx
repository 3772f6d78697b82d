import {useMemo} from 'react';
import Fader from '../../components/Fader';
import Meter from '../../components/Meter';
import useLevelControl from '../../hooks/useLevelControl';
import {useCapability} from '../../hooks/useProfile';
import ClipIndicator from './ClipIndicator';
import getBusLabel from './getBusLabel';
import LevelReadout from './LevelReadout';
import styles from './StripLevel.module.css';
import {t} from './text';

/** A strip's readout, fader and meter: all that renders again during a drag. */
export default function StripLevel({
  channelId,
  busNumber,
  name,
  colour,
  capColour,
  hasMeter,
}) {
  const control = useLevelControl(channelId, busNumber);
  const isMetered = useCapability('meters') && hasMeter;
  const label = useMemo(
    () =>
      t(busNumber ? 'strip.send' : 'strip.fader', {
        name,
        bus: getBusLabel(busNumber),
      }),
    [name, busNumber],
  );
  const meter = useMemo(
    () =>
      isMetered && (
        <>
          <Meter channelId={channelId} />
          <ClipIndicator channelId={channelId} name={name} />
        </>
      ),
    [isMetered, channelId, name],
  );

  if (control.isAbsent) {
    return null;
  }
  return (
    <>
      <LevelReadout label={label} control={control} className={styles.value} />
      <Fader
        label={label}
        control={control}
        colour={colour}
        capColour={capColour}
        className={styles.fader}>
        {meter}
      </Fader>
    </>
  );
}

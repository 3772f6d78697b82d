import Deferred from '../../components/Deferred';
import Meter from '../../components/Meter';
import {useCapability} from '../../hooks/useProfile';
import ClipIndicator from './ClipIndicator';
import getBusLabel from './getBusLabel';
import LevelReadout from './LevelReadout';
import StripFader from './StripFader';
import styles from './StripLevel.module.css';
import {t} from './text';

/** A strip's readout, fader and meter. Each follows its own value, so a drag renders little. */
export default function StripLevel({
  channelId,
  busNumber,
  name,
  colour,
  capColour,
  hasMeter,
}) {
  const isMetered = useCapability('meters') && hasMeter;
  const label = t(busNumber ? 'strip.send' : 'strip.fader', {
    name,
    bus: getBusLabel(busNumber),
  });
  const level = {channelId, busNumber, label};

  return (
    <>
      <LevelReadout {...level} className={styles.value} />
      <StripFader
        {...level}
        colour={colour}
        capColour={capColour}
        className={styles.fader}>
        {isMetered && (
          <Deferred>
            <Meter channelId={channelId} />
            <ClipIndicator channelId={channelId} name={name} />
          </Deferred>
        )}
      </StripFader>
    </>
  );
}

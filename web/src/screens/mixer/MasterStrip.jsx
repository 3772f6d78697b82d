import useChannel from '../../hooks/useChannel';
import useValue from '../../hooks/useValue';
import ClearSoloButton from './ClearSoloButton';
import MuteGroupShortcuts from './MuteGroupShortcuts';
import NamePlate from './NamePlate';
import styles from './Strip.module.css';
import StripLevel from './StripLevel';

/** The master, or the bus master in Sends on Fader, with the mute groups and Clear Solo. */
export default function MasterStrip({channelId}) {
  const channel = useChannel(channelId);
  const name = useValue(`${channelId}.musicianName`) || channel.name;
  const isBus = channelId !== 'master';

  return (
    <div role="group" aria-label={name} className={styles.strip}>
      <MuteGroupShortcuts className={styles.head} />
      <StripLevel
        channelId={channelId}
        name={name}
        colour={isBus ? 'var(--color-sends)' : 'var(--color-accent)'}
        capColour={isBus ? 'var(--sends-light)' : 'var(--color-accent)'}
        // The console meters one section at a time, which here is the sends' source.
        hasMeter={!isBus}
      />
      <ClearSoloButton className={styles.mute} />
      <NamePlate
        channelId={channelId}
        name={name}
        colour={isBus ? 'var(--sends-light)' : undefined}
      />
    </div>
  );
}

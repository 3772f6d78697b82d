import {memo} from 'react';
import {Link} from 'wouter';
import Deferred from '../../components/Deferred';
import useChannel from '../../hooks/useChannel';
import {useParameter} from '../../hooks/useProfile';
import EqThumbnail from '../channel/EqThumbnail';
import DcaMembers from './DcaMembers';
import MuteButton from './MuteButton';
import NamePlate from './NamePlate';
import SendButton from './SendButton';
import SoloButton from './SoloButton';
import styles from './Strip.module.css';
import StripBadges from './StripBadges';
import StripLevel from './StripLevel';
import StripPan from './StripPan';
import {t} from './text';

/** A channel or a DCA. With `busNumber`, its fader, pan and switch are those of its send. */
export default memo(function ChannelStrip({channelId, busNumber, isCompact}) {
  const channel = useChannel(channelId);
  const {name, colour} = channel;
  const hasEq = Boolean(useParameter(`${channelId}.eq.bands.1.gainDb`));
  const isDca = channel.section === 'dcas';

  return (
    <div role="group" aria-label={name} className={styles.strip}>
      {isDca && (
        <DcaMembers
          number={channel.number}
          isCompact={isCompact}
          className={styles.head}
        />
      )}
      {hasEq && !isCompact && (
        <Link
          href={`/channel/${channelId}/eq`}
          aria-label={t('strip.eq', {name})}
          className={styles.thumbnail}>
          <Deferred>
            <EqThumbnail channelId={channelId} colour={colour} />
          </Deferred>
        </Link>
      )}
      <StripPan
        channelId={channelId}
        busNumber={busNumber}
        name={name}
        colour={colour}
      />
      <SoloButton channelId={channelId} name={name} className={styles.solo} />
      <Deferred>
        <StripBadges channelId={channelId} />
      </Deferred>
      <StripLevel
        channelId={channelId}
        busNumber={busNumber}
        name={name}
        colour={busNumber ? 'var(--color-sends)' : colour}
        capColour={busNumber && 'var(--sends-light)'}
        hasMeter={!isDca}
      />
      {busNumber ? (
        <SendButton
          channelId={channelId}
          busNumber={busNumber}
          name={name}
          className={styles.mute}
        />
      ) : (
        <MuteButton channelId={channelId} name={name} className={styles.mute} />
      )}
      <NamePlate channelId={channelId} />
    </div>
  );
});

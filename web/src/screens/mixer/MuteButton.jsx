import useControl from '../../hooks/useControl';
import useValue from '../../hooks/useValue';
import StripButton from './StripButton';
import {t} from './text';

/** A channel's mute. A mute by a group is darker and says so. */
export default function MuteButton({channelId, name, className}) {
  const control = useControl(`${channelId}.mute`);
  const isMutedByGroup = useValue(`${channelId}.isMutedByGroup`);
  const tone = isMutedByGroup && control.value ? 'groupMute' : 'mute';
  return (
    <StripButton
      label={t(`strip.${tone}Label`, {name})}
      control={control}
      tone={tone}
      className={className}>
      {t(`strip.${tone}`)}
    </StripButton>
  );
}

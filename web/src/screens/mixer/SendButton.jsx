import useControl from '../../hooks/useControl';
import getBusLabel from './getBusLabel';
import StripButton from './StripButton';
import {t} from './text';

/** The switch of a channel's send, which replaces its mute in Sends on Fader. */
export default function SendButton({channelId, busNumber, name, className}) {
  const control = useControl(`${channelId}.sendOn.${busNumber}`);
  return (
    <StripButton
      label={t('strip.sendOnLabel', {name, bus: getBusLabel(busNumber)})}
      control={control}
      tone="send"
      className={className}>
      {t(control.value === false ? 'strip.sendOff' : 'strip.sendOn')}
    </StripButton>
  );
}

import Fader from '../../components/Fader';
import useLevelControl from '../../hooks/useLevelControl';

/** The `Fader` of a channel, or of its send to `busNumber`; nothing if the console lacks it. */
export default function StripFader({channelId, busNumber, ...faderProps}) {
  const control = useLevelControl(channelId, busNumber, {isSampled: true});
  return control.isAbsent ? null : <Fader control={control} {...faderProps} />;
}

import StripButton from './StripButton';
import useMuteGroup from './useMuteGroup';
import {t} from './text';

/** Switches one mute group from the master strip. */
export default function MuteGroupToggle({number}) {
  const {control, name} = useMuteGroup(number);
  return (
    <StripButton
      label={t('muteGroups.toggle', {name})}
      control={control}
      tone="mute">
      {name}
    </StripButton>
  );
}

import {useTranslation} from 'react-i18next';
import StripButton from './StripButton';
import useMuteGroup from './useMuteGroup';

/** Switches one mute group from the master strip. */
export default function MuteGroupToggle({number}) {
  const {t} = useTranslation('mixer');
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

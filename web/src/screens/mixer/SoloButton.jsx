import useControl from '../../hooks/useControl';
import StripButton from './StripButton';
import {t} from './text';

/** A channel's solo. */
export default function SoloButton({channelId, name, className}) {
  const control = useControl(`${channelId}.solo`);
  return (
    <StripButton
      label={t('strip.soloLabel', {name})}
      control={control}
      tone="solo"
      className={className}>
      {t('strip.solo')}
    </StripButton>
  );
}

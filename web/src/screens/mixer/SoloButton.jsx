import {useTranslation} from 'react-i18next';
import useControl from '../../hooks/useControl';
import StripButton from './StripButton';

/** A channel's solo. */
export default function SoloButton({channelId, name, className}) {
  const {t} = useTranslation('mixer');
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

import {useTranslation} from 'react-i18next';
import locale from '../../assets/locales/mixer.json';
import CapabilityGate from '../../components/CapabilityGate';
import ScreenFrame from '../../components/ScreenFrame';
import {useCapability} from '../../hooks/useProfile';
import {registerLocale} from '../../utils/i18n';
import MixerSurface from './MixerSurface';

registerLocale('mixer', locale);

/** The Mixer, or the reason why there is none to show. */
export default function Mixer() {
  const {t} = useTranslation('mixer');
  if (useCapability('mixer')) {
    return <MixerSurface />;
  }
  return (
    <ScreenFrame title={t('title')}>
      <CapabilityGate capability="mixer" feature={t('feature')} />
    </ScreenFrame>
  );
}

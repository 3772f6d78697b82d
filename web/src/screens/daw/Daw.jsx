import {useTranslation} from 'react-i18next';
import locale from '../../assets/locales/daw.json';
import CapabilityGate from '../../components/CapabilityGate';
import ScreenFrame from '../../components/ScreenFrame';
import {useCapability} from '../../hooks/useProfile';
import {registerLocale} from '../../utils/i18n';
import Recorder from './Recorder';

registerLocale('daw', locale);

/** The DAW screen, or why this console has none. */
export default function Daw() {
  const {t} = useTranslation('daw');
  if (useCapability('transport')) {
    return <Recorder />;
  }
  return (
    <ScreenFrame title={t('title')}>
      <CapabilityGate capability="transport" feature={t('feature')} />
    </ScreenFrame>
  );
}

import {useTranslation} from 'react-i18next';
import locale from '../../assets/locales/effects.json';
import CapabilityGate from '../../components/CapabilityGate';
import ScreenFrame from '../../components/ScreenFrame';
import {registerLocale} from '../../utils/i18n';
import EffectsWorkspace from './EffectsWorkspace';

registerLocale('effects', locale);

/** The console's effect processors, with the parameters of the selected one. */
export default function Effects() {
  const {t} = useTranslation('effects');
  return (
    <ScreenFrame title={t('title')}>
      <CapabilityGate capability="effects" feature={t('feature')}>
        <EffectsWorkspace />
      </CapabilityGate>
    </ScreenFrame>
  );
}

import {useTranslation} from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

/** The Mixer screen. */
export default function Mixer() {
  const {t} = useTranslation('engineer');
  return <ScreenFrame title={t('navigation.mixer')} />;
}

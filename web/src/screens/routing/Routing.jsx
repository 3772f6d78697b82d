import {useTranslation} from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

/** The Routing screen. */
export default function Routing() {
  const {t} = useTranslation('engineer');
  return <ScreenFrame title={t('navigation.routing')} />;
}

import {useTranslation} from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

/** The Daw screen. */
export default function Daw() {
  const {t} = useTranslation('engineer');
  return <ScreenFrame title={t('navigation.daw')} />;
}

import {useTranslation} from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

/** The Effects screen. */
export default function Effects() {
  const {t} = useTranslation('engineer');
  return <ScreenFrame title={t('navigation.effects')} />;
}

import {useTranslation} from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

/** The Monitors screen. */
export default function Monitors() {
  const {t} = useTranslation('engineer');
  return <ScreenFrame title={t('navigation.monitors')} />;
}

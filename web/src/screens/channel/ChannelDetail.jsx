import {useTranslation} from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

/** The ChannelDetail screen. */
export default function ChannelDetail() {
  const {t} = useTranslation('engineer');
  return <ScreenFrame title={t('navigation.mixer')} />;
}

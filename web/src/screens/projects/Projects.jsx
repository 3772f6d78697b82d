import {useTranslation} from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

/** The Projects screen. */
export default function Projects() {
  const {t} = useTranslation('engineer');
  return <ScreenFrame title={t('navigation.projects')} />;
}

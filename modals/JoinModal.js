import {useTranslation} from 'react-i18next';
import JoinCard from '../components/JoinCard';
import Notice from '../components/Notice';
import Sheet from './Sheet';

/** The QR code, for the stages in which Setup shows something else. */
export default function JoinModal({host, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('join.title')} onClose={onClose}>
      <JoinCard host={host} />
      <Notice message={t('join.offlineAdvice')} />
    </Sheet>
  );
}

import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText';
import DigitForm from '../components/DigitForm';
import {useServices} from '../hooks/useServices';
import {parsePin} from '../utils/parseInput';
import Sheet from './Sheet';

/** Sets or changes the engineer PIN. */
export default function PinModal({isChange, onClose}) {
  const {t} = useTranslation();
  const {bridge} = useServices();
  return (
    <Sheet
      isLocked
      title={t(isChange ? 'pin.changeTitle' : 'pin.setTitle')}
      onClose={onClose}>
      <AppText tone="neutral">{t('pin.explanation')}</AppText>
      <DigitForm
        label={t('pin.field')}
        onSave={text => bridge.setPin(parsePin(text))}
        onClose={onClose}
      />
    </Sheet>
  );
}

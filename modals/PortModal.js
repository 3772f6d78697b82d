import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText';
import DigitForm from '../components/DigitForm';
import {useBridgeState, useServices} from '../hooks/useServices';
import {parsePort} from '../utils/parseInput';
import Sheet from './Sheet';

/** Changes the server's port. */
export default function PortModal({onClose}) {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const port = useBridgeState(state => state.settings.port);
  return (
    <Sheet isLocked title={t('port.title')} onClose={onClose}>
      <AppText tone="neutral">{t('port.explanation')}</AppText>
      <DigitForm
        selectTextOnFocus
        label={t('port.field')}
        initialText={String(port)}
        onSave={text => bridge.setPort(parsePort(text))}
        onClose={onClose}
      />
    </Sheet>
  );
}

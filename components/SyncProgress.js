import {useTranslation} from 'react-i18next';
import {useConsoleStatus} from '../hooks/useServices';
import AppText from './AppText';
import Card from './Card';
import ProgressBar from './ProgressBar';

/** The progress of reading the console; nothing at other times. */
export default function SyncProgress() {
  const {t} = useTranslation();
  const consoleStatus = useConsoleStatus();
  if (consoleStatus?.linkState !== 'syncing') {
    return null;
  }
  return (
    <Card>
      <AppText variant="strong">{t('setup.syncing')}</AppText>
      <ProgressBar
        label={t('setup.syncing')}
        progress={consoleStatus.syncProgress}
      />
    </Card>
  );
}

import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText';
import List from '../components/List';
import ListRow from '../components/ListRow';
import {useBridgeState, useServices} from '../hooks/useServices';
import Sheet from './Sheet';

/** Versions, privacy, and where the console addresses come from. */
export default function AboutModal({onClose}) {
  const {t} = useTranslation();
  const {device} = useServices();
  const serverVersion = useBridgeState(state => state.status?.version);
  return (
    <Sheet title={t('about.title')} onClose={onClose}>
      <AppText>{t('about.summary')}</AppText>
      <List>
        <ListRow
          icon="smartphone"
          title={t('about.appVersion', {version: device.appVersion})}
          detail={
            serverVersion && t('about.serverVersion', {version: serverVersion})
          }
        />
        <ListRow
          icon="shield"
          title={t('about.privacy')}
          detail={t('about.privacyDetail')}
        />
        <ListRow
          icon="description"
          title={t('about.evidence')}
          detail={t('about.evidenceDetail')}
        />
      </List>
      <AppText variant="caption">{t('about.trademarks')}</AppText>
    </Sheet>
  );
}

import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText';
import ErrorNotice from '../components/ErrorNotice';
import List from '../components/List';
import ListRow from '../components/ListRow';
import {useAction} from '../hooks/useAction';
import {useServices} from '../hooks/useServices';
import {formatDateTime} from '../utils/format';
import Sheet from './Sheet';

/** What can be done with a stored backup. */
export default function BackupMenuModal({file, onRestore, onDelete, onClose}) {
  const {t} = useTranslation();
  const {files} = useServices();
  const share = useAction(() => files.share(file.uri));
  return (
    <Sheet title={formatDateTime(file.modifiedAt)} onClose={onClose}>
      <AppText variant="caption">{file.name}</AppText>
      <ErrorNotice error={share.error} />
      <List>
        <ListRow
          icon="share"
          title={t('backups.share')}
          detail={t('backups.shareDetail')}
          onPress={share.run}
        />
        <ListRow
          icon="restore"
          title={t('backups.restore')}
          detail={t('backups.restoreDetail')}
          onPress={onRestore}
        />
        <ListRow
          icon="delete"
          iconTone="danger"
          title={t('backups.delete')}
          onPress={onDelete}
        />
      </List>
    </Sheet>
  );
}

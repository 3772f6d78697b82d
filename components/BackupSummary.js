import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../utils/format';
import List from './List';
import ListRow from './ListRow';

const MAX_LISTED_NAMES = 5;

/** @param {{summary: import('../api/ownerApi').Schemas['BackupSummary']}} props */
export default function BackupSummary({summary}) {
  const {t} = useTranslation();
  const names = summary.projectNames.slice(0, MAX_LISTED_NAMES).join(', ');
  const unlistedCount = summary.projectNames.length - MAX_LISTED_NAMES;
  return (
    <List
      label={t('restore.createdAt', {time: formatDateTime(summary.createdAt)})}>
      <ListRow
        icon="folder"
        title={t('restore.projects', {count: summary.projectCount})}
        detail={
          unlistedCount > 0
            ? t('restore.moreNames', {names, count: unlistedCount})
            : names
        }
      />
      <ListRow
        icon="bookmarks"
        title={t('restore.scenes', {count: summary.sceneCount})}
        detail={[
          t('restore.routingProfiles', {count: summary.routingProfileCount}),
          t('restore.monitorMixes', {count: summary.monitorMixCount}),
        ].join(', ')}
      />
      <ListRow
        icon="dns"
        title={t('restore.port', {port: summary.settings.port})}
        detail={t(
          summary.settings.keepAwake ? 'restore.screenOn' : 'restore.screenOff',
        )}
      />
    </List>
  );
}

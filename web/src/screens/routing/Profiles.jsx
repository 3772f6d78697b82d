import treeIcon from '@material-design-icons/svg/filled/account_tree.svg?raw';
import addIcon from '@material-design-icons/svg/filled/add.svg?raw';
import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import useProfile from '../../hooks/useProfile';
import useValue from '../../hooks/useValue';
import NamePromptSheet from '../../modals/NamePromptSheet';
import request from '../../store/request';
import {askConfirmation} from '../../store/useNoticeStore';
import formatDateTime from '../../utils/formatDateTime';
import LoadSheet from './LoadSheet';
import styles from './Profiles.module.css';
import {useIsSynced} from './useRoutingQuery';

/** The open project's routing profiles: save, load, rename and delete. */
export default function Profiles({graph}) {
  const {t} = useTranslation('routing');
  const modelId = useProfile().id;
  const isSynced = useIsSynced();
  const summaries = useValue('routing.profiles') ?? [];
  const [sheet, setSheet] = useState({});
  const closeSheet = () => setSheet({});

  async function deleteProfile({id, name}) {
    const question = {
      title: t('profiles.deleteTitle', {name}),
      message: t('profiles.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    };
    if (await askConfirmation(question)) {
      request('routing', {action: 'delete', id});
    }
  }

  function submitName(name) {
    const payload = {action: sheet.action, id: sheet.summary?.id, name};
    return request('routing', payload, {isSilent: true});
  }

  function renderProfile(summary) {
    const isForThisModel = summary.modelId === modelId;
    const date = formatDateTime(summary.createdAt);
    const openLoadSheet = () => setSheet({action: 'load', summary});
    const renameItem = {
      label: t('actions.rename'),
      icon: editIcon,
      onClick: () => setSheet({action: 'rename', summary}),
    };
    return (
      <ListRow
        key={summary.id}
        title={summary.name}
        subtitle={
          isForThisModel
            ? t('profiles.savedAt', {date})
            : t('profiles.otherModel', {model: summary.modelId.toUpperCase()})
        }
        trailing={
          <Button
            aria-label={t('profiles.loadNamed', {name: summary.name})}
            disabled={!isSynced || !isForThisModel}
            onClick={openLoadSheet}>
            {t('load.confirm')}
          </Button>
        }
        menuItems={[renameItem]}
        onDelete={() => deleteProfile(summary)}
      />
    );
  }

  const saveButton = (
    <Button
      variant="primary"
      icon={addIcon}
      disabled={!isSynced}
      onClick={() => setSheet({action: 'save'})}>
      {t('profiles.save')}
    </Button>
  );

  return (
    <>
      {summaries.length === 0 ? (
        <EmptyState
          icon={treeIcon}
          title={t('profiles.emptyTitle')}
          message={t('profiles.emptyMessage')}>
          {saveButton}
        </EmptyState>
      ) : (
        <Card
          title={t('views.profiles')}
          action={saveButton}
          className={styles.card}>
          <ul>{summaries.map(renderProfile)}</ul>
        </Card>
      )}
      {sheet.action === 'load' && (
        <LoadSheet summary={sheet.summary} graph={graph} onClose={closeSheet} />
      )}
      {['save', 'rename'].includes(sheet.action) && (
        <NamePromptSheet
          title={t(`profiles.${sheet.action}Title`)}
          initialName={sheet.summary?.name}
          onSubmit={submitName}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

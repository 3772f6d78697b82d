import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BackupRow from '../components/BackupRow';
import ErrorNotice from '../components/ErrorNotice';
import List from '../components/List';
import MessageCard from '../components/MessageCard';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import QueryFallback from '../components/QueryFallback';
import Screen from '../components/Screen';
import {useAction} from '../hooks/useAction';
import {useQuery} from '../hooks/useQuery';
import {useServerStage} from '../hooks/useServerStage';
import {useServices} from '../hooks/useServices';
import BackupMenuModal from '../modals/BackupMenuModal';
import ConfirmModal from '../modals/ConfirmModal';
import PinModal from '../modals/PinModal';
import RestoreModal from '../modals/RestoreModal';
import {formatDateTime} from '../utils/format';

/** Makes, shares, deletes and restores backups. Stored ones can be shared while the server is down. */
export default function Backups() {
  const {t} = useTranslation();
  const {backups, files} = useServices();
  const isRunning = useServerStage() === 'running';
  const list = useQuery(backups.list);
  const [modal, setModal] = useState(null);
  const openModal = (name, file) => setModal({name, file});
  const closeModal = () => setModal(null);

  const create = useAction(async () => {
    const file = await backups.create();
    await list.reload();
    openModal('menu', file);
  });
  const pick = useAction(async () => {
    const file = await files.pick();
    if (file) {
      openModal('restore', file);
    }
  });

  async function deleteFile(file) {
    await files.remove(file.uri);
    await list.reload();
  }

  const footer = (
    <>
      <ErrorNotice error={create.error ?? pick.error} />
      <PillButton
        label={t('backups.create')}
        icon="save"
        isDisabled={!isRunning}
        isPending={create.isPending}
        onPress={create.run}
      />
      <PillButton
        label={t('backups.pick')}
        variant="secondary"
        isDisabled={!isRunning}
        isPending={pick.isPending}
        onPress={pick.run}
      />
    </>
  );

  return (
    <Screen hasBackButton title={t('backups.title')} footer={footer}>
      {!isRunning && (
        <Notice tone="warning" message={t('errors.server_unavailable')} />
      )}
      <QueryFallback query={list} />
      {list.data?.length === 0 && (
        <MessageCard
          icon="inventory-2"
          title={t('backups.emptyTitle')}
          message={t('backups.emptyMessage')}
        />
      )}
      {list.data?.length > 0 && (
        <List label={t('backups.stored')}>
          {list.data.map(file => (
            <BackupRow
              key={file.uri}
              file={file}
              onPress={() => openModal('menu', file)}
              onDelete={() => openModal('delete', file)}
            />
          ))}
        </List>
      )}
      <Notice message={t('backups.advice')} />
      {modal?.name === 'menu' && (
        <BackupMenuModal
          file={modal.file}
          onRestore={() => openModal('restore', modal.file)}
          onDelete={() => openModal('delete', modal.file)}
          onClose={closeModal}
        />
      )}
      {modal?.name === 'delete' && (
        <ConfirmModal
          isDestructive
          textKey="deleteBackup"
          textValues={{time: formatDateTime(modal.file.modifiedAt)}}
          onConfirm={() => deleteFile(modal.file)}
          onClose={closeModal}
        />
      )}
      {modal?.name === 'restore' && (
        <RestoreModal
          file={modal.file}
          onRestored={list.reload}
          onSetPin={() => openModal('pin')}
          onClose={closeModal}
        />
      )}
      {modal?.name === 'pin' && <PinModal onClose={closeModal} />}
    </Screen>
  );
}

import duplicateIcon from '@material-design-icons/svg/filled/content_copy.svg?raw';
import renameIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';
import ListRow from '../../components/ListRow';
import NamePromptSheet from '../../modals/NamePromptSheet';
import request from '../../store/request';
import {askConfirmation, showToast} from '../../store/useNoticeStore';
import formatDateTime from '../../utils/formatDateTime';

/** One project: a tap opens it, and its menu renames, duplicates or deletes it. */
export default function ProjectRow({project, isOpen, hasOthers}) {
  const {t} = useTranslation('projects');
  const [, navigate] = useLocation();
  const {id, name, songName, updatedAt} = project;
  // 'rename' or 'duplicate': the action that is waiting for a name.
  const [action, setAction] = useState();

  async function openProject() {
    const result = await request('project', {action: 'open', id});
    if (!result.error && !isOpen) {
      showToast(t('list.opened', {name}));
      navigate('/projects');
    }
  }

  async function deleteProject() {
    const sentences = [t('list.deleteMessage')];
    if (isOpen && hasOthers) {
      sentences.push(t('list.deleteOpenMessage'));
    }
    const isConfirmed = await askConfirmation({
      title: t('list.deleteTitle', {name}),
      message: sentences.join(' '),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      request('project', {action: 'delete', id});
    }
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={[
          isOpen ? t('list.isOpen') : formatDateTime(updatedAt),
          songName,
        ]
          .filter(Boolean)
          .join(' · ')}
        isSelected={isOpen}
        onClick={openProject}
        onDelete={deleteProject}
        menuItems={[
          {
            label: t('actions.rename'),
            icon: renameIcon,
            onClick: () => setAction('rename'),
          },
          {
            label: t('list.duplicate'),
            icon: duplicateIcon,
            onClick: () => setAction('duplicate'),
          },
        ]}
      />
      {action && (
        <NamePromptSheet
          title={t(`list.${action}Title`)}
          initialName={action === 'rename' ? name : t('list.copyName', {name})}
          onSubmit={newName =>
            request('project', {action, id, name: newName}, {isSilent: true})
          }
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}

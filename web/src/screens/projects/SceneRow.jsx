import downIcon from '@material-design-icons/svg/filled/arrow_downward.svg?raw';
import upIcon from '@material-design-icons/svg/filled/arrow_upward.svg?raw';
import renameIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import historyIcon from '@material-design-icons/svg/filled/history.svg?raw';
import keepIcon from '@material-design-icons/svg/filled/push_pin.svg?raw';
import overwriteIcon from '@material-design-icons/svg/filled/save.svg?raw';
import topIcon from '@material-design-icons/svg/filled/vertical_align_top.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import useCanWrite from '../../hooks/useCanWrite';
import useProfile from '../../hooks/useProfile';
import NamePromptSheet from '../../modals/NamePromptSheet';
import request from '../../store/request';
import {askConfirmation} from '../../store/useNoticeStore';
import formatDateTime from '../../utils/formatDateTime';
import RecallSheet from './RecallSheet';
import styles from './Scenes.module.css';

/** One scene. `index` and `isLast` give its position; an automatic scene has none. */
export default function SceneRow({scene, index, isLast}) {
  const {t} = useTranslation('projects');
  const {id, name, createdAt, modelId, automaticReason} = scene;
  const profile = useProfile();
  const canWrite = useCanWrite();
  const [openSheet, setOpenSheet] = useState();
  const closeSheet = () => setOpenSheet(undefined);

  async function confirmAction(action, confirmLabel) {
    const isConfirmed = await askConfirmation({
      title: t(`scenes.${action}Title`, {name}),
      message: t(`scenes.${action}Message`),
      confirmLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      request('scene', {action, id});
    }
  }

  function buildMoveItem(key, icon, newIndex, isDisabled) {
    const payload = {action: 'move', id, index: newIndex};
    const onClick = () => request('scene', payload);
    return {label: t(`scenes.${key}`), icon, isDisabled, onClick};
  }

  const renameItem = {
    label: t(automaticReason ? 'scenes.keep' : 'actions.rename'),
    icon: automaticReason ? keepIcon : renameIcon,
    onClick: () => setOpenSheet('rename'),
  };
  const ownItems = [
    {
      label: t('scenes.overwrite'),
      icon: overwriteIcon,
      isDisabled: !canWrite,
      onClick: () => confirmAction('overwrite', t('scenes.overwriteConfirm')),
    },
    renameItem,
    buildMoveItem('moveUp', upIcon, index - 1, index === 0),
    buildMoveItem('moveDown', downIcon, index + 1, isLast),
    buildMoveItem('moveToTop', topIcon, 0, index === 0),
  ];
  const details = [formatDateTime(createdAt)];
  if (!modelId) {
    details.push(t('scenes.noValues'));
  } else if (profile && modelId !== profile.id) {
    details.push(t('scenes.otherModel', {model: modelId.toUpperCase()}));
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={details.join(' · ')}
        leading={
          <span className={styles.number}>
            {automaticReason ? <Icon svg={historyIcon} size={20} /> : index + 1}
          </span>
        }
        trailing={
          <Button
            aria-label={t('scenes.recallNamed', {name})}
            disabled={!canWrite}
            onClick={() => setOpenSheet('recall')}>
            {t('scenes.recall')}
          </Button>
        }
        menuItems={automaticReason ? [renameItem] : ownItems}
        onDelete={() => confirmAction('delete', t('actions.delete'))}
      />
      {openSheet === 'recall' && (
        <RecallSheet
          title={t('scenes.recallNamed', {name})}
          sceneId={id}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <NamePromptSheet
          title={t(automaticReason ? 'scenes.keep' : 'scenes.renameTitle')}
          initialName={name}
          onSubmit={newName =>
            request(
              'scene',
              {action: 'rename', id, name: newName},
              {isSilent: true},
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

import saveIcon from '@material-design-icons/svg/filled/bookmark_add.svg?raw';
import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../modals/BottomSheet';
import NamePromptSheet from '../../modals/NamePromptSheet';
import {askConfirmation} from '../../store/useNoticeStore';
import {requestMonitor} from '../../utils/headphones';
import saveMix from './saveMix';

/** Renames, replaces and deletes saved mixes. It closes when the last one is deleted. */
export default function MixListSheet({mixes, onClose}) {
  const {t} = useTranslation('musician');
  const [renamedMix, setRenamedMix] = useState(null);

  async function deleteMix({id, name}) {
    const isConfirmed = await askConfirmation({
      title: t('mixes.deleteTitle', {name}),
      message: t('mixes.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    const result = isConfirmed && (await requestMonitor('delete', {id}));
    if (result && !result.error && mixes.length === 1) {
      onClose();
    }
  }

  return (
    <BottomSheet title={t('mixes.title')} onClose={onClose}>
      <ul>
        {mixes.map(mix => (
          <ListRow
            key={mix.id}
            title={mix.name}
            menuItems={[
              {
                label: t('actions.rename'),
                icon: editIcon,
                onClick: () => setRenamedMix(mix),
              },
              {
                label: t('mixes.update'),
                icon: saveIcon,
                onClick: () => saveMix(mix.name, {id: mix.id}),
              },
            ]}
            onDelete={() => deleteMix(mix)}
          />
        ))}
      </ul>
      {renamedMix && (
        <NamePromptSheet
          title={t('mixes.renameTitle')}
          label={t('mixes.name')}
          initialName={renamedMix.name}
          onSubmit={name =>
            requestMonitor(
              'rename',
              {id: renamedMix.id, name},
              {isSilent: true},
            )
          }
          onClose={() => setRenamedMix(null)}
        />
      )}
    </BottomSheet>
  );
}

import {useTranslation} from 'react-i18next';
import NamePromptSheet from '../../modals/NamePromptSheet';
import saveMix from './saveMix';

/** Asks for a name, and saves the current mix under it. */
export default function SaveMixSheet({onClose}) {
  const {t} = useTranslation('musician');
  return (
    <NamePromptSheet
      title={t('mixes.save')}
      label={t('mixes.name')}
      onSubmit={name => saveMix(name, {isSilent: true})}
      onClose={onClose}
    />
  );
}

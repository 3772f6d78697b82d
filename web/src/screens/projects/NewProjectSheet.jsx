import {useTranslation} from 'react-i18next';
import NamePromptSheet from '../../modals/NamePromptSheet';
import request from '../../store/request';

/** Creates a project and opens it. */
export default function NewProjectSheet({onClose}) {
  const {t} = useTranslation('projects');
  return (
    <NamePromptSheet
      title={t('list.new')}
      hint={t('list.newHint')}
      submitLabel={t('list.create')}
      onSubmit={name =>
        request('project', {action: 'create', name}, {isSilent: true})
      }
      onClose={onClose}
    />
  );
}

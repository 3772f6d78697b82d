import {useTranslation} from 'react-i18next';
import NamePromptSheet from '../../../modals/NamePromptSheet';

const MAX_CONSOLE_NAME_LENGTH = 12;

/** A `NamePromptSheet` for a name that the console stores. */
export default function ConsoleNameSheet(props) {
  const {t} = useTranslation('daw');
  return (
    <NamePromptSheet
      isOptional
      maxLength={MAX_CONSOLE_NAME_LENGTH}
      hint={t('nameHint')}
      {...props}
    />
  );
}

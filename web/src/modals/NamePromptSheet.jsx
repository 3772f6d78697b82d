import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '../components/TextField';
import {CANCELLED} from '../store/request';
import {describeError} from '../utils/messages';
import FormSheet from './FormSheet';

const MAX_NAME_LENGTH = 60;

/**
 * Asks for a name. `onSubmit(name)` returns the result of a silent `request`:
 * a failure shows beside the field, and a success closes the sheet.
 */
export default function NamePromptSheet({
  title,
  label,
  hint,
  initialName = '',
  submitLabel,
  maxLength = MAX_NAME_LENGTH,
  isOptional,
  onSubmit,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const name = text.trim();

  async function submitName() {
    if (!name && !isOptional) {
      setError(t('name.empty'));
    } else if ([...name].length > maxLength) {
      setError(t('name.tooLong', {maxLength}));
    } else if (!isSaving) {
      setIsSaving(true);
      const result = await onSubmit(name);
      setIsSaving(false);
      if (!result?.error) {
        onClose();
      } else if (result !== CANCELLED) {
        setError(describeError(result));
      }
    }
  }

  function changeText(newText) {
    setText(newText);
    setError('');
  }

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      isEdited={text !== initialName}
      onSubmit={submitName}
      onClose={onClose}>
      <TextField
        autoFocus
        enterKeyHint="done"
        label={label ?? t('name.label')}
        hint={hint}
        error={error}
        value={text}
        onChange={changeText}
        onFocus={event => event.target.select()}
      />
      {children}
    </FormSheet>
  );
}

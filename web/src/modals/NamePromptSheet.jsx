import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import TextField from '../components/TextField';
import {CANCELLED} from '../store/request';
import {askConfirmation} from '../store/useNoticeStore';
import {describeError} from '../utils/messages';
import BottomSheet from './BottomSheet';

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
  const formId = useId();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const name = text.trim();

  async function submitName(event) {
    event.preventDefault();
    event.stopPropagation();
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

  async function dismissSheet() {
    const question = {
      title: t('name.discardTitle'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('actions.keepEditing'),
      isDestructive: true,
    };
    if (text === initialName || (await askConfirmation(question))) {
      onClose();
    }
  }

  function changeText(newText) {
    setText(newText);
    setError('');
  }

  return (
    <BottomSheet
      title={title}
      onClose={dismissSheet}
      footer={
        <>
          <Button isPill onClick={() => onClose()}>
            {t('actions.cancel')}
          </Button>
          <Button isPill variant="primary" type="submit" form={formId}>
            {submitLabel ?? t('actions.save')}
          </Button>
        </>
      }>
      <form id={formId} noValidate onSubmit={submitName}>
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
      </form>
    </BottomSheet>
  );
}

import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import {askConfirmation} from '../store/useNoticeStore';
import BottomSheet from './BottomSheet';

/** A sheet of fields with Cancel and Save. While `isEdited`, dismissing it asks first. */
export default function FormSheet({
  title,
  submitLabel,
  isWide,
  isEdited,
  onSubmit,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const formId = useId();

  // React bubbles events through a portal, so an enclosing form would submit too.
  function submitForm(event) {
    event.preventDefault();
    event.stopPropagation();
    onSubmit();
  }

  async function dismissSheet() {
    const question = {
      title: t('name.discardTitle'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('actions.keepEditing'),
      isDestructive: true,
    };
    if (!isEdited || (await askConfirmation(question))) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      isWide={isWide}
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
      <form id={formId} noValidate onSubmit={submitForm}>
        {children}
      </form>
    </BottomSheet>
  );
}

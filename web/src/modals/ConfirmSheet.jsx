import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import BottomSheet from './BottomSheet';
import styles from './ConfirmSheet.module.css';

/** Asks before an action. `message` and `children` say what will change. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isDisabled,
  onConfirm,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      role="alertdialog"
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button isPill onClick={() => onClose()}>
            {cancelLabel ?? t('actions.cancel')}
          </Button>
          <Button
            isPill
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={isDisabled}
            onClick={() => onConfirm()}>
            {confirmLabel ?? t('actions.continue')}
          </Button>
        </>
      }>
      {message && <p className={styles.message}>{message}</p>}
      {children}
    </BottomSheet>
  );
}

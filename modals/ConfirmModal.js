import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText';
import ErrorNotice from '../components/ErrorNotice';
import PillButton from '../components/PillButton';
import {useAction} from '../hooks/useAction';
import Sheet from './Sheet';

/**
 * Asks before `onConfirm` runs, and stays open to show its failure. `textKey`
 * names translations with a `title`, a `message` and a `confirm` label.
 */
export default function ConfirmModal({
  textKey,
  textValues,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const {t} = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={t(`${textKey}.title`, textValues)} onClose={onClose}>
      <AppText>{t(`${textKey}.message`, textValues)}</AppText>
      <ErrorNotice error={confirm.error} />
      <PillButton
        label={t(`${textKey}.confirm`)}
        variant={isDestructive ? 'danger' : 'primary'}
        isPending={confirm.isPending}
        onPress={confirm.run}
      />
      <PillButton
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}

import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText';
import BackupSummary from '../components/BackupSummary';
import ErrorNotice from '../components/ErrorNotice';
import MessageCard from '../components/MessageCard';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import {useAction} from '../hooks/useAction';
import {useQuery} from '../hooks/useQuery';
import {useBridgeState, useServices} from '../hooks/useServices';
import {selectPinState} from '../store/selectors';
import {describeError} from '../utils/describeError';
import Sheet from './Sheet';

function RestoreResult({result, onSetPin, onClose}) {
  const {t} = useTranslation();
  const hasPin = useBridgeState(selectPinState) === 'on';
  const offerKey = result.summary.settings.hadPin ? 'hadPin' : 'noPin';
  return (
    <>
      <Notice tone="success" message={t('restore.done')} />
      {result.settingsError && (
        <Notice
          tone="warning"
          message={t('restore.settingsFailed', {
            reason: describeError(result.settingsError),
          })}
        />
      )}
      <AppText>{t(`restore.${hasPin ? 'pinKept' : offerKey}`)}</AppText>
      {!hasPin && <PillButton label={t('pin.setTitle')} onPress={onSetPin} />}
      <PillButton
        label={t('common.done')}
        variant={hasPin ? 'primary' : 'secondary'}
        onPress={onClose}
      />
    </>
  );
}

/** Previews `file`, asks, restores it, and offers a PIN if none is set. */
export default function RestoreModal({file, onRestored, onSetPin, onClose}) {
  const {t} = useTranslation();
  const {backups} = useServices();
  const [result, setResult] = useState(null);
  const preview = useQuery(
    useCallback(() => backups.preview(file), [backups, file]),
  );
  const restore = useAction(async () => {
    setResult(await backups.restore(file));
    onRestored();
  });

  function closeWhenIdle() {
    if (!restore.isPending) {
      onClose();
    }
  }

  if (result) {
    return (
      <Sheet title={t('restore.doneTitle')} onClose={onClose}>
        <RestoreResult result={result} onSetPin={onSetPin} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(preview.error ? 'restore.refusedTitle' : 'restore.title')}
      isLocked={restore.isPending}
      onClose={closeWhenIdle}>
      {!preview.data && <AppText variant="caption">{file.name}</AppText>}
      {!preview.data && !preview.error && (
        <MessageCard message={t('restore.reading')} />
      )}
      {preview.data && (
        <>
          <BackupSummary summary={preview.data} />
          <AppText>{t('restore.consequences')}</AppText>
        </>
      )}
      <ErrorNotice error={preview.error ?? restore.error} />
      {preview.data && (
        <PillButton
          label={t('restore.confirm')}
          isPending={restore.isPending}
          onPress={restore.run}
        />
      )}
      <PillButton
        label={t(preview.error ? 'common.close' : 'common.cancel')}
        variant="secondary"
        isDisabled={restore.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}

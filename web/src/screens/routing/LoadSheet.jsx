import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import LoadingState from '../../components/LoadingState';
import ProgressBar from '../../components/ProgressBar';
import useValue from '../../hooks/useValue';
import BottomSheet from '../../modals/BottomSheet';
import ConfirmSheet from '../../modals/ConfirmSheet';
import request from '../../store/request';
import {showToast} from '../../store/useNoticeStore';
import {describeError} from '../../utils/messages';
import ChangeList from './ChangeList';
import styles from './Sheets.module.css';
import useRoutingQuery from './useRoutingQuery';

function PreviewContent({preview}) {
  const {t} = useTranslation('routing');
  if (!preview) {
    return <LoadingState />;
  }
  if (preview.error) {
    return <p className={styles.warning}>{describeError(preview)}</p>;
  }
  const {changes, skipped, musicianNames} = preview;
  return (
    <>
      {musicianNames.length > 0 && (
        <p className={styles.warning}>
          {t('load.musicians', {names: musicianNames.join(', ')})}
        </p>
      )}
      {changes.length + skipped.length === 0 && (
        <p className={styles.note}>{t('load.noChanges')}</p>
      )}
      <ChangeList
        title={t('load.skipped', {count: skipped.length})}
        changes={skipped}
      />
      <ChangeList
        title={t('load.changes', {count: changes.length})}
        changes={changes}
      />
    </>
  );
}

/** Shows what the profile `summary` would change, following `graph`, and loads it once confirmed. */
export default function LoadSheet({summary, graph, onClose}) {
  const {t} = useTranslation('routing');
  const [isLoading, setIsLoading] = useState(false);
  const progress = useValue('routing.loadProgress') ?? 0;
  const {id, name} = summary;
  const preview = useRoutingQuery({action: 'preview', id}, graph);

  async function loadProfile() {
    setIsLoading(true);
    // The preview has named the musicians, so the bridge need not ask again.
    const isConfirmed = preview.musicianNames.length > 0;
    const result = await request('routing', {action: 'load', id, isConfirmed});
    setIsLoading(false);
    if (!result.error) {
      showToast(t('load.done', {name}));
      onClose();
    }
  }

  if (isLoading) {
    const title = t('load.loading', {name});
    return (
      <BottomSheet title={title} onClose={onClose}>
        <p className={styles.note}>{t('load.loadingMessage')}</p>
        <ProgressBar label={title} fraction={progress} />
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('load.title', {name})}
      confirmLabel={t('load.confirm')}
      isDisabled={!preview?.changes?.length}
      onConfirm={loadProfile}
      onClose={onClose}>
      <PreviewContent preview={preview} />
    </ConfirmSheet>
  );
}

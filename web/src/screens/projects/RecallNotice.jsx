import sceneIcon from '@material-design-icons/svg/filled/tune.svg?raw';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import useValue from '../../hooks/useValue';
import request from '../../store/request';
import styles from './RecallNotice.module.css';

const RESULT_DURATION_MS = 10_000;

/** The running recall with Cancel, then for a while its result with Undo. A failure stays until dismissed. */
export default function RecallNotice() {
  const {t} = useTranslation('projectActivity');
  const recall = useValue('recall');
  const {id, kind, name, state, progress, canUndo, failedEffectCount} =
    recall ?? {};
  const isRunning = state === 'running';
  const hasFailed = state === 'interrupted' || failedEffectCount > 0;
  // A recall that ended before this page loaded is no news.
  const [dismissedId, setDismissedId] = useState(isRunning ? undefined : id);

  useEffect(() => {
    if (!isRunning && !hasFailed) {
      const timer = setTimeout(() => setDismissedId(id), RESULT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [id, isRunning, hasFailed]);

  if (!recall || id === dismissedId) {
    return null;
  }
  const text = t([`recall.${state}.${kind}`, `recall.${state}`], {name});
  const cancelButton = (
    <Button onClick={() => request('scene', {action: 'cancelRecall'})}>
      {t('actions.cancel')}
    </Button>
  );
  const undoButton = canUndo && (
    <Button
      aria-label={t('recall.undoNamed', {name})}
      onClick={() => request('scene', {action: 'undoRecall'})}>
      {t('recall.undo')}
    </Button>
  );
  return (
    <Notice
      icon={sceneIcon}
      tone={hasFailed ? 'warning' : undefined}
      actions={isRunning ? cancelButton : undoButton}
      onDismiss={isRunning ? undefined : () => setDismissedId(id)}>
      <p>{text}</p>
      {failedEffectCount > 0 && (
        <p>{t('recall.failedEffects', {count: failedEffectCount})}</p>
      )}
      {isRunning && (
        <ProgressBar label={text} fraction={progress} className={styles.bar} />
      )}
    </Notice>
  );
}

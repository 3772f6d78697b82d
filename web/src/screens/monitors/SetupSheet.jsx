import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Tabs from '../../components/Tabs';
import useProfile from '../../hooks/useProfile';
import useValue from '../../hooks/useValue';
import BottomSheet from '../../modals/BottomSheet';
import {showToast} from '../../store/useNoticeStore';
import useSessionStore from '../../store/useSessionStore';
import {requestMonitor} from '../../utils/headphones';
import {describeError} from '../../utils/messages';
import {clamp, listNumbers} from '../../utils/numbers';
import SetupPlan from './SetupPlan';
import styles from './SetupSheet.module.css';

const DEFAULT_MUSICIAN_COUNT = 4;

/** Returns the plan, or its failure, for the latest answered choice, and whether that is the current one. */
function usePreview(musicianCount, isStereo) {
  const [preview, setPreview] = useState({});
  const buses = useValue('monitors.buses');
  const consoleState = useSessionStore(state => state.status.consoleState);

  useEffect(() => {
    let isCurrent = true;
    const choice = {musicianCount, isStereo};
    requestMonitor('previewSetup', choice, {isSilent: true}).then(
      plan => isCurrent && setPreview({plan, ...choice}),
    );
    return () => {
      isCurrent = false;
    };
  }, [musicianCount, isStereo, buses, consoleState]);

  return {
    plan: preview.plan,
    isCurrent:
      preview.musicianCount === musicianCount && preview.isStereo === isStereo,
  };
}

/** Asks how many mixes are needed, shows what that changes on the console, and writes it. */
export default function SetupSheet({onClose}) {
  const {t} = useTranslation('monitors');
  const capacity = useValue('monitors.capacity');
  const busCount = useProfile().sections.aux;
  const [mode, setMode] = useState('mono');
  const [chosenCount, setChosenCount] = useState(DEFAULT_MUSICIAN_COUNT);
  const maxCount = Math.max(capacity[mode], 1);
  const musicianCount = clamp(chosenCount, 1, maxCount);
  const isStereo = mode === 'stereo';
  const {plan, isCurrent} = usePreview(musicianCount, isStereo);

  async function applySetup() {
    const result = await requestMonitor('applySetup', {
      musicianCount,
      isStereo,
    });
    if (!result.error) {
      showToast(t('setup.done'));
      onClose();
    }
  }

  return (
    <BottomSheet
      isWide
      title={t('setup.action')}
      onClose={onClose}
      footer={
        <>
          <Button isPill onClick={() => onClose()}>
            {t('actions.cancel')}
          </Button>
          <Button
            isPill
            variant="primary"
            disabled={!isCurrent || !plan.changes?.length}
            onClick={applySetup}>
            {t('setup.apply')}
          </Button>
        </>
      }>
      <div className={styles.columns}>
        <div className={styles.section}>
          <h3 className="caption">{t('setup.count')}</h3>
          <Tabs
            label={t('setup.count')}
            tabs={listNumbers(maxCount).map(id => ({id, label: id}))}
            selectedId={musicianCount}
            onSelect={setChosenCount}
          />
        </div>
        <div className={styles.section}>
          <h3 className="caption">{t('setup.mode')}</h3>
          <Tabs
            label={t('setup.mode')}
            tabs={['mono', 'stereo'].map(id => ({id, label: t(`setup.${id}`)}))}
            selectedId={mode}
            onSelect={setMode}
          />
        </div>
      </div>
      <p className={styles.capacity}>
        {t(
          capacity.mono < busCount ? 'setup.capacity' : 'setup.capacityAll',
          capacity,
        )}
      </p>
      <div aria-live="polite" className={styles.plan}>
        {plan?.error && <p className={styles.error}>{describeError(plan)}</p>}
        {plan?.mixes && <SetupPlan plan={plan} />}
      </div>
    </BottomSheet>
  );
}

import {useRouter} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {useAction} from '../hooks/useAction';
import {
  useBridgeState,
  useConsoleStatus,
  useServices,
} from '../hooks/useServices';
import {countConsoleSettings, selectHost} from '../store/selectors';
import AppText from './AppText';
import BridgeWarnings from './BridgeWarnings';
import Card from './Card';
import ErrorNotice from './ErrorNotice';
import JoinCard from './JoinCard';
import Notice from './Notice';
import PillButton from './PillButton';
import Screen from './Screen';
import SetupChecklist from './SetupChecklist';
import SyncProgress from './SyncProgress';

function EffectCountQuestion({count, onChooseCount}) {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const confirm = useAction(() =>
    bridge.update(api => api.setEffectCount(count)),
  );
  return (
    <Card>
      <AppText variant="strong">{t('effects.question', {count})}</AppText>
      <AppText variant="caption">{t('effects.questionDetail')}</AppText>
      <ErrorNotice error={confirm.error} />
      <PillButton
        label={t('effects.confirm', {count})}
        variant="secondary"
        isPending={confirm.isPending}
        onPress={confirm.run}
      />
      <PillButton
        label={t('effects.fewer')}
        variant="secondary"
        onPress={onChooseCount}
      />
    </Card>
  );
}

/** Setup once browsers can join: the QR code, and whatever is left to settle. */
export default function SetupReady({onOpenModal}) {
  const {t} = useTranslation();
  const router = useRouter();
  const consoleStatus = useConsoleStatus();
  const host = useBridgeState(selectHost);
  const wrongCount = useBridgeState(state =>
    countConsoleSettings(state, 'wrong'),
  );
  const isSettled =
    wrongCount === 0 &&
    consoleStatus.linkState === 'connected' &&
    !consoleStatus.needsEffectCountConfirmation;

  const footer = wrongCount > 0 && (
    <PillButton
      label={t('setup.reviewSettings', {count: wrongCount})}
      onPress={() => router.push('/console-settings')}
    />
  );

  return (
    <Screen
      title={t(isSettled ? 'setup.ready' : 'setup.almostReady')}
      footer={footer}>
      <BridgeWarnings />
      <JoinCard host={host} />
      <SyncProgress />
      {consoleStatus.needsEffectCountConfirmation && (
        <EffectCountQuestion
          count={consoleStatus.effectCount}
          onChooseCount={() => onOpenModal('effectCount')}
        />
      )}
      <SetupChecklist onChangeModel={() => onOpenModal('model')} />
      <Notice message={t('join.offlineAdvice')} />
    </Screen>
  );
}

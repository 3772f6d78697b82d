import {useRouter} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ErrorNotice from '../components/ErrorNotice';
import List from '../components/List';
import ListRow from '../components/ListRow';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import SwitchRow from '../components/SwitchRow';
import {useAction} from '../hooks/useAction';
import {useServerStage} from '../hooks/useServerStage';
import {
  useBridgeState,
  useConsoleStatus,
  useServices,
} from '../hooks/useServices';
import AboutModal from '../modals/AboutModal';
import ConfirmModal from '../modals/ConfirmModal';
import EffectCountModal from '../modals/EffectCountModal';
import ModelModal from '../modals/ModelModal';
import PinModal from '../modals/PinModal';
import PortModal from '../modals/PortModal';
import {selectPinState} from '../store/selectors';

function PinSection({isRunning, onOpenModal}) {
  const {t} = useTranslation();
  const pinState = useBridgeState(selectPinState);
  return (
    <List label={t('settings.access')}>
      <ListRow
        icon={pinState === 'off' ? 'lock-open' : 'lock'}
        iconTone={pinState === 'lost' ? 'warning' : 'neutral'}
        title={t(pinState === 'on' ? 'pin.changeTitle' : 'pin.setTitle')}
        detail={isRunning && t(`settings.pin.${pinState}`)}
        isDisabled={!isRunning}
        onPress={() => onOpenModal('pin')}
      />
      {pinState !== 'off' && (
        <ListRow
          icon="lock-open"
          title={t('settings.clearPin')}
          isDisabled={!isRunning}
          onPress={() => onOpenModal('clearPin')}
        />
      )}
    </List>
  );
}

function BridgeSection({onOpenModal}) {
  const {t} = useTranslation();
  const router = useRouter();
  const {bridge} = useServices();
  const {port, keepAwake} = useBridgeState(state => state.settings);
  const setKeepAwake = useAction(bridge.setKeepAwake);
  return (
    <>
      <List label={t('settings.bridge')}>
        <ListRow
          icon="inventory-2"
          title={t('backups.title')}
          detail={t('settings.backupsDetail')}
          onPress={() => router.push('/backups')}
        />
        <ListRow
          icon="dns"
          title={t('port.title')}
          detail={String(port)}
          onPress={() => onOpenModal('port')}
        />
        <SwitchRow
          icon="light-mode"
          title={t('settings.keepAwake')}
          detail={t('settings.keepAwakeDetail')}
          isOn={keepAwake}
          onChange={setKeepAwake.run}
        />
      </List>
      <ErrorNotice error={setKeepAwake.error} />
    </>
  );
}

function ConsoleSection({isRunning, onOpenModal}) {
  const {t} = useTranslation();
  const router = useRouter();
  const consoleStatus = useConsoleStatus();
  const effectCount = consoleStatus?.effectCountOverride ?? null;
  const hasModel = Boolean(consoleStatus?.modelId);
  return (
    <List label={t('checklist.console')}>
      <ListRow
        icon="tune"
        title={t('model.title')}
        detail={
          consoleStatus?.modelOverride
            ? consoleStatus.modelName
            : isRunning && t('common.detect')
        }
        isDisabled={!isRunning}
        onPress={() => onOpenModal('model')}
      />
      <ListRow
        icon="auto-awesome"
        title={t('effects.title')}
        detail={
          effectCount === null
            ? t(hasModel ? 'common.detect' : 'settings.needsModel')
            : t('effects.count', {count: effectCount})
        }
        isDisabled={!isRunning || !hasModel}
        onPress={() => onOpenModal('effectCount')}
      />
      <ListRow
        icon="checklist"
        title={t('consoleSettings.title')}
        onPress={() => router.push('/console-settings')}
      />
      <ListRow
        icon="fact-check"
        title={t('check.title')}
        detail={t('settings.checkDetail')}
        onPress={() => router.push('/console-check')}
      />
    </List>
  );
}

/** The PIN, the bridge's own settings, console overrides, and about. */
export default function Settings() {
  const {t} = useTranslation();
  const router = useRouter();
  const {bridge} = useServices();
  const stage = useServerStage();
  const pinState = useBridgeState(selectPinState);
  const [modal, setModal] = useState(null);
  const closeModal = () => setModal(null);
  const isRunning = stage === 'running';

  return (
    <Screen title={t('tabs.settings')}>
      {!isRunning && (
        <Notice tone="warning" message={t('settings.needsServer')} />
      )}
      <PinSection isRunning={isRunning} onOpenModal={setModal} />
      <BridgeSection onOpenModal={setModal} />
      <ConsoleSection isRunning={isRunning} onOpenModal={setModal} />
      <List label={t('settings.app')}>
        <ListRow
          icon="menu-book"
          title={t('settings.guide')}
          onPress={() => router.push('/guide')}
        />
        <ListRow
          icon="info"
          title={t('about.title')}
          onPress={() => setModal('about')}
        />
        <ListRow
          icon="power-settings-new"
          title={t('settings.stop')}
          isDisabled={stage === 'stopped'}
          onPress={() => setModal('stop')}
        />
      </List>
      {modal === 'pin' && (
        <PinModal isChange={pinState === 'on'} onClose={closeModal} />
      )}
      {modal === 'clearPin' && (
        <ConfirmModal
          isDestructive
          textKey="clearPin"
          onConfirm={bridge.clearPin}
          onClose={closeModal}
        />
      )}
      {modal === 'port' && <PortModal onClose={closeModal} />}
      {modal === 'model' && <ModelModal onClose={closeModal} />}
      {modal === 'effectCount' && <EffectCountModal onClose={closeModal} />}
      {modal === 'about' && <AboutModal onClose={closeModal} />}
      {modal === 'stop' && (
        <ConfirmModal
          isDestructive
          textKey="stop"
          onConfirm={bridge.stopServer}
          onClose={closeModal}
        />
      )}
    </Screen>
  );
}

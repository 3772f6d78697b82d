import {useRouter} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {useBridgeState} from '../hooks/useServices';
import {
  countConsoleSettings,
  selectHost,
  selectIsConsoleLinked,
  selectUsbStage,
} from '../store/selectors';
import AppText from './AppText';
import List from './List';
import ListRow from './ListRow';
import StateMark from './StateMark';

const NETWORK_ICONS = {
  wifi: 'wifi',
  hotspot: 'wifi-tethering',
  ethernet: 'lan',
};

function RowAction({label}) {
  return (
    <AppText variant="strong" tone="accent">
      {label}
    </AppText>
  );
}

function InterfaceRow() {
  const {t} = useTranslation();
  const usbStage = useBridgeState(selectUsbStage);
  const name = useBridgeState(state => state.usb.deviceName);
  const problemMark = usbStage === 'usbFound' ? 'pending' : 'attention';
  return (
    <ListRow
      icon="usb"
      title={t('checklist.interface')}
      detail={t(`checklist.usb.${usbStage ?? 'connected'}`, {name})}
      accessory={<StateMark state={usbStage ? problemMark : 'passed'} />}
    />
  );
}

function ConsoleRow({onPress}) {
  const {t} = useTranslation();
  const consoleStatus = useBridgeState(state => state.status.console);
  const isLinked = useBridgeState(selectIsConsoleLinked);
  const detectedKey = isLinked ? 'detected' : 'notDetected';
  const sourceKey = consoleStatus.modelOverride ? 'chosen' : detectedKey;
  const name = consoleStatus.modelName || consoleStatus.modelOverride;
  return (
    <ListRow
      icon="tune"
      title={t('checklist.console')}
      detail={t(`checklist.model.${sourceKey}`, {name})}
      accessory={<RowAction label={t('checklist.change')} />}
      onPress={onPress}
    />
  );
}

function ConsoleSettingsRow() {
  const {t} = useTranslation();
  const router = useRouter();
  const state = useBridgeState(bridgeState => bridgeState);
  const wrongCount = countConsoleSettings(state, 'wrong');
  const correctCount = countConsoleSettings(state, 'correct');
  const isComplete =
    correctCount > 0 && countConsoleSettings(state, 'unknown') === 0;
  let summary = {detail: t('checklist.settingsUnread')};
  if (wrongCount > 0) {
    summary = {
      detail: t('checklist.settingsWrong', {count: wrongCount}),
      accessory: <StateMark state="attention" />,
    };
  } else if (isComplete) {
    summary = {
      detail: t('checklist.settingsCorrect', {count: correctCount}),
      accessory: <StateMark state="passed" />,
    };
  }
  return (
    <ListRow
      icon="checklist"
      title={t('consoleSettings.title')}
      onPress={() => router.push('/console-settings')}
      {...summary}
    />
  );
}

function NetworkRow({onShowCode}) {
  const {t} = useTranslation();
  const kind = useBridgeState(state => state.network?.kind);
  const host = useBridgeState(selectHost);
  const title = t(`checklist.network.${kind ?? 'wifi'}`);
  const icon = NETWORK_ICONS[kind] ?? 'wifi-off';
  const problemKey = kind ? 'checklist.unreachable' : 'checklist.offline';
  if (host && onShowCode) {
    return (
      <ListRow
        icon={icon}
        title={title}
        detail={host}
        accessory={<RowAction label={t('checklist.showCode')} />}
        onPress={onShowCode}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={t(host ? 'checklist.localOnly' : problemKey)}
      accessory={<StateMark state={host ? 'passed' : 'attention'} />}
    />
  );
}

/** Interface, console, its settings and the network, at a glance. It needs a running server. */
export default function SetupChecklist({onChangeModel, onShowCode}) {
  const isLinked = useBridgeState(selectIsConsoleLinked);
  return (
    <List>
      <InterfaceRow />
      <ConsoleRow onPress={onChangeModel} />
      {isLinked && <ConsoleSettingsRow />}
      <NetworkRow onShowCode={onShowCode} />
    </List>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import BridgeWarnings from '../components/BridgeWarnings';
import Card from '../components/Card';
import ClientList from '../components/ClientList';
import ErrorList from '../components/ErrorList';
import ErrorNotice from '../components/ErrorNotice';
import Figure from '../components/Figure';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import RateGraph from '../components/RateGraph';
import Screen from '../components/Screen';
import ServerBadge from '../components/ServerBadge';
import ServerProblem from '../components/ServerProblem';
import SyncProgress from '../components/SyncProgress';
import {useAction} from '../hooks/useAction';
import {useServerStage} from '../hooks/useServerStage';
import {useBridgeState, useServices} from '../hooks/useServices';
import ConfirmModal from '../modals/ConfirmModal';
import {selectIsConsoleLinked} from '../store/selectors';
import {formatTimeAgo} from '../utils/format';

function TrafficCard({consoleStatus}) {
  const {t} = useTranslation();
  const {messageRates, lastContactAt} = consoleStatus;
  return (
    <Card>
      <View style={styles.figures}>
        <Figure
          label={t('status.messages')}
          value={messageRates.at(-1) ?? 0}
          unit={t('status.perSecond')}
        />
        <Figure
          isAlignedRight
          label={t('status.lastContact')}
          value={formatTimeAgo(lastContactAt)}
        />
      </View>
      <RateGraph label={t('status.graph')} rates={messageRates} />
    </Card>
  );
}

/** Traffic, clients and errors, with resync and restart. */
export default function Status() {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const stage = useServerStage();
  const {status, crashRecord} = useBridgeState(state => state);
  const isLinked = useBridgeState(selectIsConsoleLinked);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const resync = useAction(() => bridge.update(api => api.resyncConsole()));
  const header = {
    title: t('tabs.status'),
    titleAccessory: <ServerBadge stage={stage} />,
  };

  if (stage !== 'running') {
    return <ServerProblem stage={stage} {...header} />;
  }

  const footer = (
    <>
      <ErrorNotice error={resync.error} />
      <PillButton
        label={t('status.resync')}
        icon="sync"
        isDisabled={!isLinked}
        isPending={resync.isPending}
        onPress={resync.run}
      />
      <PillButton
        label={t('status.restart')}
        variant="secondary"
        onPress={() => setIsConfirmingRestart(true)}
      />
    </>
  );

  return (
    <Screen footer={footer} {...header}>
      <BridgeWarnings />
      {!isLinked && (
        <Notice tone="warning" message={t('errors.console_disconnected')} />
      )}
      <SyncProgress />
      <TrafficCard consoleStatus={status.console} />
      <ClientList clients={status.clients} />
      <ErrorList errors={[crashRecord, ...status.errors].filter(Boolean)} />
      {isConfirmingRestart && (
        <ConfirmModal
          textKey="restart"
          onConfirm={bridge.restartServer}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: {
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

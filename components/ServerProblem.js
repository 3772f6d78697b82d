import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../hooks/useAction';
import {useBridgeState, useServices} from '../hooks/useServices';
import ConfirmModal from '../modals/ConfirmModal';
import PortModal from '../modals/PortModal';
import ErrorNotice from './ErrorNotice';
import MessageCard from './MessageCard';
import PillButton from './PillButton';
import Screen from './Screen';

const STAGE_ICONS = {
  stopped: 'power-settings-new',
  crashed: 'error',
  unreachable: 'hourglass-empty',
  portInUse: 'dns',
  storageFailed: 'sd-card-alert',
  secretsUnavailable: 'lock',
  serviceRefused: 'block',
  versionMismatch: 'system-update',
};

/** Replaces a screen's content while the server is in `stage`, which is not `running`. */
export default function ServerProblem({stage, ...screenProps}) {
  const {t} = useTranslation();
  const {bridge, device} = useServices();
  const {server, settings, status} = useBridgeState(state => state);
  const [modal, setModal] = useState(null);
  const closeModal = () => setModal(null);
  const restart = useAction(bridge.restartServer);
  const openAppSettings = useAction(device.openAppSettings);
  const remedies = {
    portInUse: () => setModal('port'),
    secretsUnavailable: () => setModal('resetSecrets'),
    serviceRefused: openAppSettings.run,
  };

  const footer = stage !== 'starting' && (
    <>
      <ErrorNotice error={openAppSettings.error} />
      <PillButton
        label={t(`server.${stage}.restart`)}
        isPending={restart.isPending}
        onPress={restart.run}
      />
      {remedies[stage] && (
        <PillButton
          label={t(`server.${stage}.remedy`)}
          variant="secondary"
          onPress={remedies[stage]}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer} {...screenProps}>
      <MessageCard
        icon={STAGE_ICONS[stage]}
        tone={stage === 'stopped' ? 'neutral' : 'danger'}
        title={t(`server.${stage}.title`, {port: settings.port})}
        message={t(`server.${stage}.message`, {
          appVersion: device.appVersion,
          serverVersion: status?.version,
        })}
        detail={server.errorMessage}
      />
      {modal === 'port' && <PortModal onClose={closeModal} />}
      {modal === 'resetSecrets' && (
        <ConfirmModal
          isDestructive
          textKey="resetSecrets"
          onConfirm={bridge.resetSecrets}
          onClose={closeModal}
        />
      )}
    </Screen>
  );
}

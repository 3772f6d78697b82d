import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ServerProblem from '../components/ServerProblem';
import SetupObstacle from '../components/SetupObstacle';
import SetupReady from '../components/SetupReady';
import {useServerStage} from '../hooks/useServerStage';
import {useBridgeState} from '../hooks/useServices';
import EffectCountModal from '../modals/EffectCountModal';
import JoinModal from '../modals/JoinModal';
import ModelModal from '../modals/ModelModal';
import {selectHost, selectSetupStage} from '../store/selectors';

/** Leads the owner from the first thing that is wrong to a working QR code. */
export default function Setup() {
  const {t} = useTranslation();
  const serverStage = useServerStage();
  const stage = useBridgeState(selectSetupStage);
  const host = useBridgeState(selectHost);
  const [modal, setModal] = useState(null);
  const closeModal = () => setModal(null);

  if (serverStage !== 'running') {
    return <ServerProblem title={t('tabs.setup')} stage={serverStage} />;
  }
  return (
    <>
      {stage === 'ready' ? (
        <SetupReady onOpenModal={setModal} />
      ) : (
        <SetupObstacle key={stage} stage={stage} onOpenModal={setModal} />
      )}
      {modal === 'model' && <ModelModal onClose={closeModal} />}
      {modal === 'effectCount' && <EffectCountModal onClose={closeModal} />}
      {modal === 'join' && host && (
        <JoinModal host={host} onClose={closeModal} />
      )}
    </>
  );
}

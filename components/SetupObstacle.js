import {useTranslation} from 'react-i18next';
import {useAction} from '../hooks/useAction';
import {useBridgeState, useServices} from '../hooks/useServices';
import AppText from './AppText';
import Card from './Card';
import CablingDrawing from './drawings/CablingDrawing';
import NetworkDrawing from './drawings/NetworkDrawing';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';
import PillButton from './PillButton';
import Screen from './Screen';
import SetupChecklist from './SetupChecklist';
import StepList from './StepList';

const USB_SUSPECT = <CablingDrawing usb="suspect" midi="unknown" />;
const USB_FAULTY = <CablingDrawing usb="faulty" midi="unknown" />;
const MIDI_SUSPECT = <CablingDrawing midi="suspect" />;
const NO_NETWORK = <NetworkDrawing isConnected={false} />;

const retryUsb = ({bridge}) => bridge.retryUsb();

/** Each stage's drawing and main action. Its texts are under `obstacles.<stage>`. */
const STAGES = {
  usbNone: {drawing: USB_SUSPECT},
  usbPermissionNeeded: {drawing: USB_SUSPECT, action: retryUsb},
  usbDenied: {drawing: USB_FAULTY, action: retryUsb},
  usbFailed: {drawing: USB_FAULTY, action: retryUsb},
  usbFound: {drawing: USB_SUSPECT},
  searching: {drawing: MIDI_SUSPECT},
  unresponsive: {
    drawing: MIDI_SUSPECT,
    action: ({bridge}) => bridge.update(api => api.setUpConsole()),
    offersModelChoice: true,
  },
  thru: {drawing: MIDI_SUSPECT},
  damaged: {drawing: <CablingDrawing midi="faulty" />},
  unknownModel: {drawing: <CablingDrawing />, offersModelChoice: true},
  noNetwork: {
    drawing: NO_NETWORK,
    action: ({device}) => device.openWifiSettings(),
  },
  addressPending: {drawing: NO_NETWORK},
  addressFailed: {
    drawing: NO_NETWORK,
    action: ({bridge}) => bridge.retryAddress(),
  },
};

/** Setup while `stage` blocks the way: what is wrong, and the steps that fix it. */
export default function SetupObstacle({stage, onOpenModal}) {
  const {t, i18n} = useTranslation();
  const services = useServices();
  const {usb, status, addressError} = useBridgeState(state => state);
  const {drawing, action, offersModelChoice} = STAGES[stage];
  const mainAction = useAction(() => action(services));
  const textKey = `obstacles.${stage}`;
  const textValues = {
    name: usb.deviceName,
    count: status.console.corruptMessageCount,
  };
  const hasText = name => i18n.exists(`${textKey}.${name}`, textValues);
  const isSetupSent =
    stage === 'unresponsive' && status.console.consents.includes('transmit');

  const footer = (action || offersModelChoice) && (
    <>
      <ErrorNotice error={mainAction.error} />
      {action && (
        <PillButton
          label={t(`${textKey}.action`)}
          isPending={mainAction.isPending}
          onPress={mainAction.run}
        />
      )}
      {offersModelChoice && (
        <PillButton
          label={t('setup.chooseModel')}
          variant={action ? 'secondary' : 'primary'}
          onPress={() => onOpenModal('model')}
        />
      )}
    </>
  );

  return (
    <Screen title={t(`${textKey}.title`)} footer={footer}>
      {isSetupSent && <Notice tone="warning" message={t('setup.setupSent')} />}
      <Card>
        {drawing}
        {hasText('message') && (
          <AppText isCentered>{t(`${textKey}.message`, textValues)}</AppText>
        )}
        {stage === 'usbFailed' && usb.errorMessage && (
          <AppText variant="caption" isCentered selectable>
            {usb.errorMessage}
          </AppText>
        )}
      </Card>
      {stage === 'addressFailed' && <ErrorNotice error={addressError} />}
      {hasText('steps') && <StepList stepsKey={`${textKey}.steps`} />}
      {hasText('note') && <Notice message={t(`${textKey}.note`)} />}
      <SetupChecklist
        onChangeModel={() => onOpenModal('model')}
        onShowCode={() => onOpenModal('join')}
      />
    </Screen>
  );
}

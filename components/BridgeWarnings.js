import {useTranslation} from 'react-i18next';
import {useBridgeState} from '../hooks/useServices';
import {selectIsBatteryLow, selectPinState} from '../store/selectors';
import Notice from './Notice';

/** What would interrupt a session although the bridge runs: a low battery, a lost PIN. */
export default function BridgeWarnings() {
  const {t} = useTranslation();
  const isBatteryLow = useBridgeState(selectIsBatteryLow);
  const level = useBridgeState(state => state.battery?.level);
  const pinState = useBridgeState(selectPinState);
  return (
    <>
      {isBatteryLow && (
        <Notice
          tone="warning"
          icon="battery-alert"
          message={t('warnings.lowBattery', {level})}
        />
      )}
      {pinState === 'lost' && (
        <Notice tone="warning" icon="lock" message={t('warnings.pinLost')} />
      )}
    </>
  );
}

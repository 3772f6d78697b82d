import batteryIcon from '@material-design-icons/svg/filled/battery_alert.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import useSessionStore from '../../store/useSessionStore';
import {findWarningLevel} from './lowBattery';

/** Warns of a low bridge battery. Once dismissed, it returns at the next warning level. */
export default function BatteryNotice() {
  const {t} = useTranslation('engineer');
  const battery = useSessionStore(state => state.status?.battery);
  const [dismissedLevel, setDismissedLevel] = useState();
  const warningLevel = findWarningLevel(battery);

  if (!warningLevel && dismissedLevel) {
    setDismissedLevel(undefined);
  }
  if (!warningLevel || warningLevel === dismissedLevel) {
    return null;
  }
  return (
    <Notice
      icon={batteryIcon}
      tone="warning"
      onDismiss={() => setDismissedLevel(warningLevel)}>
      {t('battery.low', {level: battery.level})}
    </Notice>
  );
}

import usbOffIcon from '@material-design-icons/svg/filled/usb_off.svg?raw';
import wifiOffIcon from '@material-design-icons/svg/filled/wifi_off.svg?raw';
import {useTranslation} from 'react-i18next';
import useSessionStore from '../store/useSessionStore';
import classNames from '../utils/classNames';
import styles from './ConnectionBanner.module.css';
import Icon from './Icon';

function selectProblem({isBridgeFull, isReconnecting, status}) {
  if (isBridgeFull) {
    return 'bridgeFull';
  }
  if (isReconnecting) {
    return 'reconnecting';
  }
  return status?.consoleState === 'disconnected' ? 'consoleDisconnected' : null;
}

/** Says that the link to the bridge or the console is lost. It floats, so it moves no control. */
export default function ConnectionBanner() {
  const {t} = useTranslation();
  const problem = useSessionStore(selectProblem);
  const isMusician = useSessionStore(state => state.role === 'musician');
  if (!problem) {
    return null;
  }
  return (
    <div
      role="alert"
      className={classNames(
        styles.banner,
        styles[problem],
        isMusician && styles.musician,
      )}>
      <Icon
        svg={problem === 'consoleDisconnected' ? usbOffIcon : wifiOffIcon}
        size={22}
      />
      <p>
        <strong>{t(`connection.${problem}`)}</strong>
        <span className={styles.hint}>{t(`connection.${problem}Hint`)}</span>
      </p>
    </div>
  );
}

import batteryIcon from '@material-design-icons/svg/filled/battery_alert.svg?raw';
import {useTranslation} from 'react-i18next';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import StatusDot from '../../components/StatusDot';
import useValue from '../../hooks/useValue';
import useSessionStore from '../../store/useSessionStore';
import classNames from '../../utils/classNames';
import styles from './ConsoleSummary.module.css';
import {findWarningLevel} from './lowBattery';

/** The console's name and link state, the project or song, and a low bridge battery. */
export default function ConsoleSummary() {
  const {t} = useTranslation('engineer');
  const {model, songName, consoleState, syncProgress, battery} =
    useSessionStore(state => state.status) ?? {};
  const projectName = useValue('project.name');

  return (
    <div className={styles.summary}>
      <StatusDot />
      <p className={styles.names}>
        <strong className="truncate">{model || t('header.noConsole')}</strong>
        <span className={classNames(styles.project, 'truncate')}>
          {projectName || songName}
        </span>
      </p>
      {findWarningLevel(battery) && (
        <span
          role="img"
          aria-label={t('battery.level', {level: battery.level})}
          className={styles.battery}>
          <Icon svg={batteryIcon} size={16} />
          {battery.level}%
        </span>
      )}
      {consoleState === 'syncing' && (
        <ProgressBar
          label={t('header.syncing')}
          fraction={syncProgress}
          className={styles.progress}
        />
      )}
    </div>
  );
}

import {Route} from 'wouter';
import useCanWrite from '../../hooks/useCanWrite';
import classNames from '../../utils/classNames';
import UnknownValuesNotice from '../mixer/UnknownValuesNotice';
import MonitorNotices from '../monitors/MonitorNotices';
import ProjectActivity from '../projects/ProjectActivity';
import BatteryNotice from './BatteryNotice';
import styles from './Notices.module.css';

/** The notices of every engineer's screen. They float over the header, away from whatever changes the sound. */
export default function Notices() {
  const hasBanner = !useCanWrite();
  return (
    <div
      className={classNames(styles.notices, hasBanner && styles.belowBanner)}>
      <MonitorNotices />
      <ProjectActivity />
      <BatteryNotice />
      <Route path="/mixer/*?" component={UnknownValuesNotice} />
    </div>
  );
}

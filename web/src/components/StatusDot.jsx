import useSessionStore from '../store/useSessionStore';
import {colors} from '../utils/theme';
import styles from './StatusDot.module.css';

const STATE_COLOURS = {connected: colors.success, syncing: colors.warning};

/** A dot in the colour of the link to the console. Text beside it must say the same. */
export default function StatusDot() {
  const consoleState = useSessionStore(
    state => !state.isReconnecting && state.status?.consoleState,
  );
  return (
    <span
      className={styles.dot}
      style={{background: STATE_COLOURS[consoleState] ?? colors.danger}}
    />
  );
}

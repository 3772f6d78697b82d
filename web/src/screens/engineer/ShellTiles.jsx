import TransportStatus from '../daw/TransportStatus';
import HeadphoneMute from '../monitors/HeadphoneMute';
import styles from './ShellTiles.module.css';

/** The actions that are one tap from every engineer screen. */
export default function ShellTiles() {
  return (
    <div className={styles.tiles}>
      <TransportStatus />
      <HeadphoneMute />
    </div>
  );
}

import classNames from '../utils/classNames';
import styles from './ProgressBar.module.css';

/** Shows `fraction` (0 to 1) of the task named `label`. */
export default function ProgressBar({label, fraction, className}) {
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(fraction * 100)}
      className={classNames(styles.bar, className)}>
      <div className={styles.fill} style={{transform: `scaleX(${fraction})`}} />
    </div>
  );
}

import classNames from '../utils/classNames';
import styles from './Switch.module.css';

/** An on/off switch named `label`. `children`, if any, show beside it and toggle it too. */
export default function Switch({
  label,
  isOn,
  onChange,
  isDisabled,
  className,
  children,
}) {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={Boolean(isOn)}
      disabled={isDisabled}
      className={classNames(styles.switch, className)}
      onClick={() => onChange(!isOn)}>
      {children && <span className={styles.text}>{children}</span>}
      <span className={styles.track} />
    </button>
  );
}

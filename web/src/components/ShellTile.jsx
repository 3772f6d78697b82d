import classNames from '../utils/classNames';
import Icon from './Icon';
import styles from './ShellTile.module.css';

/** A button of the engineer's shell: an icon over a short caption. `variant` is 'primary' or 'danger'. */
export default function ShellTile({
  icon,
  label,
  variant,
  isPressed,
  children,
  ...props
}) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      aria-pressed={isPressed}
      className={classNames(styles.tile, styles[variant])}
      {...props}>
      <Icon svg={icon} />
      <span className={styles.caption}>{children}</span>
    </button>
  );
}

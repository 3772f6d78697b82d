import classNames from '../utils/classNames';
import styles from './Button.module.css';
import Icon from './Icon';

/**
 * A button, or with `as` another element that looks like one. `variant` is
 * 'primary', 'danger', 'sends' or 'plain'; `isPressed` makes it a toggle.
 */
export default function Button({
  as: Element = 'button',
  variant,
  icon,
  isPill,
  isPressed,
  className,
  children,
  ...props
}) {
  return (
    <Element
      type={Element === 'button' ? 'button' : undefined}
      aria-pressed={isPressed}
      className={classNames(
        styles.button,
        styles[variant],
        isPill && styles.pill,
        !children && styles.square,
        className,
      )}
      {...props}>
      {icon && <Icon svg={icon} size={children ? 20 : 22} />}
      {children && <span className={styles.label}>{children}</span>}
    </Element>
  );
}

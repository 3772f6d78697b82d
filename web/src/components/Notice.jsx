import classNames from '../utils/classNames';
import Icon from './Icon';
import styles from './Notice.module.css';

/** A floating message, with its buttons in `actions`. `tone` ('error', 'warning') colours its icon. */
export default function Notice({icon, tone, actions, children}) {
  return (
    <div role={tone ? 'alert' : 'status'} className={styles.notice}>
      {icon && (
        <Icon
          svg={icon}
          size={22}
          className={classNames(styles.icon, styles[tone])}
        />
      )}
      <div className={styles.text}>{children}</div>
      {actions}
    </div>
  );
}

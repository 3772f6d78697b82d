import styles from './EmptyState.module.css';
import Icon from './Icon';

/** Fills its parent with why there is nothing to show; `children` are the buttons for what to do next. */
export default function EmptyState({icon, title, message, children}) {
  return (
    <div className={styles.state}>
      {icon && (
        <span className={styles.badge}>
          <Icon svg={icon} size={32} />
        </span>
      )}
      <h2 className={styles.title}>{title}</h2>
      {message && <p className={styles.message}>{message}</p>}
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}

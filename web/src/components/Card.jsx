import classNames from '../utils/classNames';
import styles from './Card.module.css';

/** A surface with an optional `title`, and an `action` beside it. */
export default function Card({title, action, className, children, ...props}) {
  return (
    <section className={classNames(styles.card, className)} {...props}>
      {title && (
        <div className={styles.header}>
          <h2 className={classNames(styles.title, 'truncate')}>{title}</h2>
          {action}
        </div>
      )}
      {children}
    </section>
  );
}

import styles from './Hint.module.css';

/** A sentence that explains the controls beside it. */
export default function Hint({children}) {
  return <p className={styles.hint}>{children}</p>;
}

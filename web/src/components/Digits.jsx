import classNames from '../utils/classNames';
import styles from './Digits.module.css';

/** Shows a changing number with each digit in a fixed-width cell, which Raleway lacks. */
export default function Digits({children, className}) {
  const parts = String(children).split(/(\d)/);
  return (
    <span className={classNames(styles.digits, className)}>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          <span key={index} className={styles.digit}>
            {part}
          </span>
        ) : (
          part
        ),
      )}
    </span>
  );
}

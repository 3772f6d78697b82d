import {useId} from 'react';
import classNames from '../utils/classNames';
import styles from './TextField.module.css';

/** A labelled input with its `error` or `hint` below. `onChange` gets the text. */
export default function TextField({
  label,
  error,
  hint,
  onChange,
  className,
  ...inputProps
}) {
  const id = useId();
  return (
    <div className={classNames(styles.field, className)}>
      <label htmlFor={id} className="caption">
        {label}
      </label>
      <input
        id={id}
        autoComplete="off"
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-message`}
        className={styles.input}
        onChange={event => onChange(event.target.value)}
        {...inputProps}
      />
      <p
        id={`${id}-message`}
        aria-live="polite"
        className={classNames(styles.message, error && styles.error)}>
        {error || hint}
      </p>
    </div>
  );
}

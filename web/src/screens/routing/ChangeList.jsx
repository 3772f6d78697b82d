import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import ValueChange from '../../components/ValueChange';
import {describeChange} from './describeNode';
import styles from './Sheets.module.css';

/** Lists a profile's `changes`, each with its old and new value, or with the reason why it is skipped. */
function ChangeList({title, changes}) {
  const {t} = useTranslation('routing');

  function renderChange(change) {
    const {subject, from, to} = describeChange(change);
    return (
      <li key={change.path}>
        <span>{subject}</span>
        {change.reason ? (
          <span className={styles.reason}>{t(`skipped.${change.reason}`)}</span>
        ) : (
          <ValueChange from={from} to={to} />
        )}
      </li>
    );
  }

  return (
    changes.length > 0 && (
      <section className={styles.section}>
        <h3 className="caption">{title}</h3>
        {/* A focusable list lets the keyboard scroll a long one. */}
        <ul tabIndex={0} aria-label={title} className={styles.changes}>
          {changes.map(renderChange)}
        </ul>
      </section>
    )
  );
}

export default memo(ChangeList);

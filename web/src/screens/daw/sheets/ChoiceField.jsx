import Tabs from '../../../components/Tabs';
import styles from './sheets.module.css';

/** `Tabs` under their visible `label`, with an optional `hint`. */
export default function ChoiceField({label, hint, ...tabsProps}) {
  return (
    <div>
      <p className="caption">{label}</p>
      <Tabs label={label} className={styles.tabs} {...tabsProps} />
      {hint && <p className={styles.hint}>{hint}</p>}
    </div>
  );
}

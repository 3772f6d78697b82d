import collapseIcon from '@material-design-icons/svg/filled/expand_less.svg?raw';
import expandIcon from '@material-design-icons/svg/filled/expand_more.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';
import Switch from '../../components/Switch';
import ValueChange from '../../components/ValueChange';
import describeChange from './describeChange';
import styles from './ChoiceRow.module.css';
import shared from './Projects.module.css';

/** One switch of a recall. `changes`, the first of `changeCount`, unfold below it. */
export default function ChoiceRow({
  label,
  detail,
  changes,
  changeCount,
  isOn,
  onChange,
}) {
  const {t} = useTranslation('projects');
  const [isExpanded, setIsExpanded] = useState(false);

  function renderChange(change) {
    const {name, from, to} = describeChange(change);
    return (
      <li key={change.path} className={styles.change}>
        <span>{name}</span>
        <ValueChange from={from} to={to} />
      </li>
    );
  }

  return (
    <div className={styles.row}>
      <div className={styles.header}>
        <div className={styles.text}>
          <strong>{label}</strong>
          <span className={shared.hint}>{detail}</span>
        </div>
        {changes && (
          <IconButton
            variant="plain"
            icon={isExpanded ? collapseIcon : expandIcon}
            label={t('recall.showChanges', {scope: label})}
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          />
        )}
        <Switch label={label} isOn={isOn} onChange={onChange} />
      </div>
      {changes && isExpanded && (
        <ul className={styles.changes}>
          {changes.map(renderChange)}
          {changeCount > changes.length && (
            <li className={styles.change}>
              {t('recall.moreChanges', {count: changeCount - changes.length})}
            </li>
          )}
        </ul>
      )}
    </div>
  );
}

import arrowIcon from '@material-design-icons/svg/filled/arrow_forward.svg?raw';
import {useTranslation} from 'react-i18next';
import Icon from './Icon';
import styles from './ValueChange.module.css';

/** A value as it is now, and as a recall or a load will leave it. */
export default function ValueChange({from, to}) {
  const {t} = useTranslation();
  return (
    <span className={styles.change}>
      {from}
      <Icon svg={arrowIcon} size={14} className={styles.arrow} />
      <span className="visually-hidden"> {t('changesTo')} </span>
      <strong>{to}</strong>
    </span>
  );
}

import closeIcon from '@material-design-icons/svg/filled/close.svg?raw';
import {useTranslation} from 'react-i18next';
import classNames from '../utils/classNames';
import Icon from './Icon';
import IconButton from './IconButton';
import styles from './Notice.module.css';

/**
 * A message with its buttons in `actions`, and a Dismiss button if it has
 * `onDismiss`. `tone` ('error', 'warning') colours its icon. It takes every
 * touch, so that a control hidden under it is never pressed.
 */
export default function Notice({icon, tone, actions, onDismiss, children}) {
  const {t} = useTranslation();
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
      {onDismiss && (
        <IconButton
          variant="plain"
          icon={closeIcon}
          label={t('actions.dismiss')}
          onClick={() => onDismiss()}
        />
      )}
    </div>
  );
}

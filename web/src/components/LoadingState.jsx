import {useTranslation} from 'react-i18next';
import styles from './LoadingState.module.css';

/** Fills its parent with a spinner and `label`. It fades in late, so a quick load shows nothing. */
export default function LoadingState({label}) {
  const {t} = useTranslation();
  return (
    <div role="status" className={styles.state}>
      <span className={styles.spinner} />
      {label ?? t('states.loading')}
    </div>
  );
}

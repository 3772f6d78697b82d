import backspaceIcon from '@material-design-icons/svg/filled/backspace.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from './Button';
import IconButton from './IconButton';
import styles from './KeyGrid.module.css';

/** The keys of a number pad. `onKey` gets a digit, '.' or 'Backspace'. */
export default function KeyGrid({onKey}) {
  const {t} = useTranslation();
  return (
    <div className={styles.keys}>
      {[...'123456789.0'].map(key => (
        <Button
          key={key}
          aria-label={key === '.' ? t('keypad.point') : undefined}
          onClick={() => onKey(key)}>
          {key}
        </Button>
      ))}
      <IconButton
        icon={backspaceIcon}
        label={t('keypad.backspace')}
        onClick={() => onKey('Backspace')}
      />
    </div>
  );
}

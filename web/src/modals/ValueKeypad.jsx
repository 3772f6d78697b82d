import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import Digits from '../components/Digits';
import KeyGrid from '../components/KeyGrid';
import classNames from '../utils/classNames';
import {SILENT_DB} from '../utils/format';
import {applyKey, createEntry, parseEntry} from '../utils/keypadEntry';
import BottomSheet from './BottomSheet';
import styles from './ValueKeypad.module.css';

/** Takes a typed number, from its own keys or a keyboard, and refuses one outside `min` to `max`. */
export default function ValueKeypad({
  title,
  valueText,
  min,
  max,
  format = String,
  onSubmit,
  onClose,
}) {
  const {t} = useTranslation();
  const [entry, setEntry] = useState(() => createEntry(min));
  const [error, setError] = useState(null);
  const isSigned = min < 0;

  function pressKey(key) {
    setEntry(applyKey(entry, key));
    setError(null);
  }

  function submitValue(value) {
    onSubmit(value);
    onClose();
  }

  function submitEntry() {
    const result = parseEntry(entry, min, max);
    if (result.error) {
      setError(result.error);
    } else {
      submitValue(result.value);
    }
  }

  function handleKeyDown(event) {
    if (event.key === 'Enter' && event.target === event.currentTarget) {
      event.preventDefault();
      submitEntry();
    } else if (applyKey(entry, event.key) !== entry) {
      event.preventDefault();
      event.currentTarget.focus();
      pressKey(event.key);
    }
  }

  const positiveSign = isSigned ? '+' : '';
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      onKeyDown={handleKeyDown}
      footer={
        <>
          {min === SILENT_DB && (
            <Button isPill onClick={() => submitValue(SILENT_DB)}>
              {t('keypad.silence')}
            </Button>
          )}
          <Button isPill variant="primary" onClick={submitEntry}>
            {t('keypad.set')}
          </Button>
        </>
      }>
      <div className={styles.display}>
        {isSigned && (
          <Button
            aria-label={t('keypad.sign')}
            className={styles.sign}
            onClick={() => pressKey('sign')}>
            +/−
          </Button>
        )}
        <span className={styles.current}>
          {t('keypad.current', {value: valueText})}
        </span>
        <output className={styles.entry}>
          <Digits>
            {(entry.isNegative ? '−' : positiveSign) + entry.digits}
          </Digits>
        </output>
      </div>
      <p
        aria-live="polite"
        className={classNames(styles.message, error && styles.error)}>
        {t(`keypad.${error ?? 'range'}`, {min: format(min), max: format(max)})}
      </p>
      <KeyGrid onKey={pressKey} />
    </BottomSheet>
  );
}

import lockIcon from '@material-design-icons/svg/filled/lock.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'wouter';
import Button from '../../components/Button';
import ContourBackground from '../../components/ContourBackground';
import Digits from '../../components/Digits';
import Icon from '../../components/Icon';
import TextField from '../../components/TextField';
import useCountdown from '../../hooks/useCountdown';
import {authenticate} from '../../store/session';
import {describeError} from '../../utils/messages';
import styles from './PinEntry.module.css';

const PIN_PATTERN = /^\d{4,8}$/;

/** Asks for the engineer's PIN, and counts down while entry is locked. */
export default function PinEntry() {
  const {t} = useTranslation('engineer');
  const [pin, setPin] = useState('');
  const [error, setError] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [lockSeconds, startLock] = useCountdown();
  const isLocked = lockSeconds > 0;

  async function submitPin(event) {
    event.preventDefault();
    if (!PIN_PATTERN.test(pin)) {
      setError(t('pin.malformed'));
      return;
    }
    setIsChecking(true);
    const result = await authenticate({pin});
    setIsChecking(false);
    setError('');
    if (result.retryAfterSeconds) {
      setPin('');
      startLock(result.retryAfterSeconds);
    } else if (result.error === 'invalid_pin') {
      setPin('');
      setError(t('pin.wrong', {count: result.remainingAttempts}));
    } else if (result.error) {
      setError(describeError(result));
    }
  }

  return (
    <ContourBackground>
      <form noValidate className={styles.form} onSubmit={submitPin}>
        <span className={styles.badge}>
          <Icon svg={lockIcon} size={32} />
        </span>
        <h1 className={styles.title}>{t('pin.title')}</h1>
        <TextField
          autoFocus
          type="password"
          inputMode="numeric"
          pattern="[0-9]*"
          enterKeyHint="go"
          label={t('pin.label')}
          hint={t('pin.hint')}
          error={isLocked ? t('pin.locked') : error}
          readOnly={isLocked}
          value={pin}
          onChange={setPin}
          className={styles.field}
        />
        <Button
          type="submit"
          variant={isLocked ? undefined : 'primary'}
          isPill
          disabled={isLocked || isChecking}
          className={styles.submit}>
          {isLocked ? (
            <Digits>{t('pin.retryIn', {count: lockSeconds})}</Digits>
          ) : (
            t('pin.submit')
          )}
        </Button>
        <Button as={Link} href="/" variant="plain" isPill>
          {t('actions.back')}
        </Button>
      </form>
    </ContourBackground>
  );
}

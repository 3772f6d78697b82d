import lockIcon from '@material-design-icons/svg/filled/lock.svg?raw';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'wouter';
import locale from '../../assets/locales/pin.json';
import Button from '../../components/Button';
import ContourBackground from '../../components/ContourBackground';
import Digits from '../../components/Digits';
import Icon from '../../components/Icon';
import TextField from '../../components/TextField';
import useCountdown from '../../hooks/useCountdown';
import {authenticate} from '../../store/session';
import useSessionStore from '../../store/useSessionStore';
import {registerLocale} from '../../utils/i18n';
import {describeError} from '../../utils/messages';
import styles from './PinEntry.module.css';

registerLocale('pin', locale);

const PIN_PATTERN = /^\d{4,8}$/;

/** Asks for the engineer's PIN, and counts down while entry is locked. */
export default function PinEntry() {
  const {t} = useTranslation('pin');
  const [pin, setPin] = useState('');
  const [error, setError] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [lockSeconds, startLock] = useCountdown();
  const isLocked = lockSeconds > 0;
  const isPinCleared = useSessionStore(
    state => state.status?.pinRequired === false,
  );

  useEffect(() => {
    if (isPinCleared) {
      authenticate();
    }
  }, [isPinCleared]);

  async function submitPin(event) {
    event.preventDefault();
    if (!PIN_PATTERN.test(pin)) {
      setError(t('malformed'));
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
      setError(t('wrong', {count: result.remainingAttempts}));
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
        <h1 className={styles.title}>{t('title')}</h1>
        <TextField
          autoFocus
          type="password"
          inputMode="numeric"
          pattern="[0-9]*"
          enterKeyHint="go"
          label={t('label')}
          hint={t('hint')}
          error={isLocked ? t('locked') : error}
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
            <Digits>{t('retryIn', {count: lockSeconds})}</Digits>
          ) : (
            t('submit')
          )}
        </Button>
        <Button as={Link} href="/" variant="plain" isPill>
          {t('actions.back')}
        </Button>
      </form>
    </ContourBackground>
  );
}

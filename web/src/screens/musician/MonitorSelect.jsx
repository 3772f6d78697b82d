import backIcon from '@material-design-icons/svg/filled/arrow_back.svg?raw';
import infoIcon from '@material-design-icons/svg/filled/info.svg?raw';
import {useTranslation} from 'react-i18next';
import {Link} from 'wouter';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import useValue from '../../hooks/useValue';
import useSessionStore from '../../store/useSessionStore';
import {formatBuses} from '../../utils/headphones';
import BusChoice from './BusChoice';
import ChannelChoice from './ChannelChoice';
import styles from './MonitorSelect.module.css';
import {MONITOR_PATH} from './paths';
import useClaimForm from './useClaimForm';

/** Returns why the form cannot be sent, or what the musician should know before sending it. */
function describeStatus(t, form, consoleState) {
  if (consoleState !== 'connected') {
    return t(`select.${consoleState}`);
  }
  if (!form.bus) {
    return t('select.noBus');
  }
  return (
    form.takenBus &&
    t('select.takenBus', {
      bus: formatBuses(form.takenBus.buses),
      name: form.takenBus.musicianName,
    })
  );
}

/** Asks for a name, the "me" channels and a bus. `claim` is the musician's current one, or null. */
export default function MonitorSelect({claim, buses}) {
  const {t} = useTranslation('musician');
  const form = useClaimForm(claim, buses);
  const knownNames = useValue('monitors.musicianNames');
  const consoleState = useSessionStore(state =>
    state.isOnline ? state.status.consoleState : 'disconnected',
  );

  function submitForm(event) {
    event.preventDefault();
    const invalidField = form.submit();
    event.currentTarget.elements[invalidField]?.scrollIntoView();
    event.currentTarget.elements[invalidField]?.focus();
  }

  return (
    <form noValidate className={styles.form} onSubmit={submitForm}>
      <header className={styles.header}>
        <IconButton
          as={Link}
          href={claim ? MONITOR_PATH : '/'}
          variant="plain"
          icon={backIcon}
          label={t('actions.back')}
        />
        <h1 className={styles.title}>{t('select.title')}</h1>
      </header>
      <div className={styles.fields}>
        {form.departure && (
          <div className={styles.section}>
            <Notice icon={infoIcon} tone="warning">
              {t(`departures.${form.departure.reason}`, {
                name: form.departure.musicianName,
              })}
            </Notice>
          </div>
        )}
        <TextField
          name="name"
          className={styles.name}
          autoCapitalize="words"
          enterKeyHint="done"
          label={t('select.name')}
          value={form.nameText}
          error={form.errors.name}
          onChange={form.changeName}
        />
        {!claim && knownNames.length > 0 && (
          <fieldset className={styles.section}>
            <legend className="caption">{t('select.knownNames')}</legend>
            {knownNames.map(name => (
              <Button
                key={name}
                className={styles.knownName}
                onClick={() => form.pickName(name)}>
                {name}
              </Button>
            ))}
          </fieldset>
        )}
        <fieldset name="channels" className={styles.section}>
          <legend className="caption">{t('select.channels')}</legend>
          <p aria-live="polite" className={styles.error}>
            {form.errors.channels}
          </p>
          <ChannelChoice
            selectedIds={form.meChannelIds}
            onChange={form.changeMeChannels}
          />
        </fieldset>
      </div>
      <footer className={styles.footer}>
        {form.bus && (
          <BusChoice
            bus={form.bus}
            offeredBuses={form.offeredBuses}
            onChange={form.chooseBus}
          />
        )}
        <p
          role="status"
          className={form.errors.form ? styles.error : styles.status}>
          {form.errors.form ?? describeStatus(t, form, consoleState)}
        </p>
        <Button
          isPill
          variant="primary"
          type="submit"
          disabled={
            !form.bus || consoleState !== 'connected' || form.isSubmitting
          }>
          {t(claim ? 'select.done' : 'select.start')}
        </Button>
      </footer>
    </form>
  );
}

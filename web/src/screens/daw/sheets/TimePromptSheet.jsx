import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import TextField from '../../../components/TextField';
import useValue from '../../../hooks/useValue';
import FormSheet from '../../../modals/FormSheet';
import {CANCELLED} from '../../../store/request';
import {describeError} from '../../../utils/messages';
import {getPlayheadSeconds} from '../actions';
import {formatTime, MAX_SECONDS, parseTime} from '../time';
import styles from './sheets.module.css';

/** An entry keeps its exact `seconds` until its rounded `text` is edited. */
function createEntry(seconds) {
  return {seconds, text: seconds === undefined ? '' : formatTime(seconds)};
}

/**
 * Takes a time for each of `fields`, which are `{label, seconds?}`. `onSubmit`
 * gets them in seconds, and resolves with a request's result.
 */
export default function TimePromptSheet({
  title,
  fields,
  submitLabel,
  offersPlayhead = true,
  onSubmit,
  onClose,
}) {
  const {t} = useTranslation('daw');
  const isPositionKnown = useValue('transport.isPositionKnown');
  const [entries, setEntries] = useState(() =>
    fields.map(field => createEntry(field.seconds)),
  );
  const [isEdited, setIsEdited] = useState(false);
  const [error, setError] = useState(null);

  function changeEntry(index, entry) {
    setEntries(entries.map((old, other) => (other === index ? entry : old)));
    setIsEdited(true);
    setError(null);
  }

  async function submitTimes() {
    const times = entries.map(entry => entry.seconds);
    const index = times.findIndex(seconds => !(seconds <= MAX_SECONDS));
    if (index >= 0) {
      const key = times[index] ? 'errors.time_out_of_range' : 'time.invalid';
      setError({index, text: t(key)});
      return;
    }
    const result = await onSubmit(times);
    if (!result.error) {
      onClose();
    } else if (result !== CANCELLED) {
      setError({index: times.length - 1, text: describeError(result)});
    }
  }

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      isEdited={isEdited}
      onSubmit={submitTimes}
      onClose={onClose}>
      {fields.map(({label}, index) => (
        <div key={label} className={styles.timeField}>
          <TextField
            autoFocus={!offersPlayhead}
            label={label}
            hint={t('time.hint')}
            error={error?.index === index && error.text}
            value={entries[index].text}
            onChange={text =>
              changeEntry(index, {text, seconds: parseTime(text)})
            }
            onFocus={event => event.target.select()}
          />
          {offersPlayhead && (
            <Button
              aria-label={t('time.usePlayhead', {label})}
              disabled={!isPositionKnown}
              onClick={() =>
                changeEntry(index, createEntry(getPlayheadSeconds()))
              }>
              {t('time.playhead')}
            </Button>
          )}
        </div>
      ))}
    </FormSheet>
  );
}

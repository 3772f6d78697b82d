import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '../../../components/TextField';
import FormSheet from '../../../modals/FormSheet';
import {toSetRequest} from '../../../store/gesture';
import {getValue} from '../../../store/pathStore';
import request from '../../../store/request';
import {
  describeChannel,
  MAX_CHANNEL_NAME_LENGTH,
} from '../../../utils/channels';
import {describeError} from '../../../utils/messages';
import styles from './SectionNamesSheet.module.css';

/** Names every one of `channelIds` as one undo step. Enter moves to the next field, and saves in the last. */
export default function SectionNamesSheet({channelIds, initialId, onClose}) {
  const {t} = useTranslation('channel');
  // Only edited names are sent, so a colleague's rename of another channel survives.
  const [editedNames, setEditedNames] = useState({});
  const [failure, setFailure] = useState(null);

  function getField(channelId) {
    return document.getElementsByName(channelId)[0];
  }

  function showFailure(channelId, text) {
    setFailure({channelId, text});
    getField(channelId)?.focus();
  }

  async function saveNames() {
    const maxLength = MAX_CHANNEL_NAME_LENGTH;
    const entries = Object.entries(editedNames);
    const overlongEntry = entries.find(
      ([, name]) => [...name.trim()].length > maxLength,
    );
    if (overlongEntry) {
      showFailure(overlongEntry[0], t('name.tooLong', {maxLength}));
      return;
    }
    const gestureId = `names-${Date.now()}`;
    const results = await Promise.all(
      entries.map(([channelId, name]) =>
        request(...toSetRequest(`${channelId}.name`, name.trim(), gestureId), {
          isSilent: true,
        }),
      ),
    );
    const failedIndex = results.findIndex(result => result.error);
    if (failedIndex < 0) {
      onClose();
    } else {
      showFailure(entries[failedIndex][0], describeError(results[failedIndex]));
    }
  }

  function renderField(channelId, index) {
    const nextId = channelIds[index + 1];

    function focusNextOnEnter(event) {
      if (event.key === 'Enter' && nextId && !event.nativeEvent.isComposing) {
        event.preventDefault();
        getField(nextId).focus();
      }
    }

    function changeName(name) {
      setEditedNames({...editedNames, [channelId]: name});
      setFailure(null);
    }

    return (
      <TextField
        key={channelId}
        name={channelId}
        autoFocus={channelId === initialId}
        enterKeyHint={nextId ? 'next' : 'done'}
        label={describeChannel(channelId).label}
        error={failure?.channelId === channelId && failure.text}
        value={editedNames[channelId] ?? getValue(`${channelId}.name`) ?? ''}
        onChange={changeName}
        onFocus={event => event.target.select()}
        onKeyDown={focusNextOnEnter}
      />
    );
  }

  return (
    <FormSheet
      isWide
      title={t('label.namesTitle', {
        section: t(`sections.${describeChannel(initialId).section}`),
      })}
      isEdited={Object.keys(editedNames).length > 0}
      onSubmit={saveNames}
      onClose={onClose}>
      <div className={styles.fields}>{channelIds.map(renderField)}</div>
    </FormSheet>
  );
}

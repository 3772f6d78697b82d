import {useTranslation} from 'react-i18next';
import {formatTimeAgo} from '../utils/format';
import List from './List';
import ListRow from './ListRow';

/** @param {{errors: import('../api/ownerApi').Schemas['ErrorRecord'][]}} props */
export default function ErrorList({errors}) {
  const {t, i18n} = useTranslation();

  function describeRecord({code, message, count, lastAt}) {
    const key = `status.errorCodes.${code}`;
    const when = t('status.errorCount', {count, time: formatTimeAgo(lastAt)});
    return i18n.exists(`${key}.title`)
      ? {title: t(`${key}.title`), detail: `${when}\n${t(`${key}.advice`)}`}
      : {title: message, detail: when};
  }

  return (
    <List label={t('status.errors')}>
      {errors.length === 0 && (
        <ListRow
          icon="verified"
          title={t('status.noErrors')}
          detail={t('status.noErrorsDetail')}
        />
      )}
      {errors.map(record => (
        <ListRow
          key={record.code}
          icon="error"
          iconTone="danger"
          {...describeRecord(record)}
        />
      ))}
    </List>
  );
}

import {useTranslation} from 'react-i18next';
import {getPlayheadSeconds, locateTo} from '../actions';
import TimePromptSheet from './TimePromptSheet';

/** Moves the playhead to a typed time. */
export default function GoToSheet({onClose}) {
  const {t} = useTranslation('daw');
  return (
    <TimePromptSheet
      title={t('display.goTo')}
      fields={[{label: t('time.label'), seconds: getPlayheadSeconds()}]}
      submitLabel={t('time.go')}
      offersPlayhead={false}
      onSubmit={([seconds]) => locateTo(seconds, {isSilent: true})}
      onClose={onClose}
    />
  );
}

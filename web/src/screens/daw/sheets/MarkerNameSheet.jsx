import {useTranslation} from 'react-i18next';
import {sendAction} from '../actions';
import ConsoleNameSheet from './ConsoleNameSheet';

/** Renames `marker` on the console. */
export default function MarkerNameSheet({marker, onClose}) {
  const {t} = useTranslation('daw');
  return (
    <ConsoleNameSheet
      title={t('markers.renameTitle')}
      initialName={marker.name}
      onSubmit={name =>
        sendAction('renameMarker', {time: marker.time, name}, {isSilent: true})
      }
      onClose={onClose}
    />
  );
}

import {useTranslation} from 'react-i18next';
import MessageCard from '../components/MessageCard';
import PillButton from '../components/PillButton';
import Screen from '../components/Screen';

/** Catches a render error, which would otherwise end the process and the MIDI relay with it. */
export default function ScreenError({error, retry}) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('screenError.title')}
      footer={<PillButton label={t('common.retry')} onPress={retry} />}>
      <MessageCard
        icon="error"
        tone="danger"
        message={t('screenError.message')}
        detail={error.message}
      />
    </Screen>
  );
}
